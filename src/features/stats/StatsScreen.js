import {useEffect} from 'react';
import AfterDrawing from '../../components/ui/AfterDrawing';
import Bubble from '../../components/ui/Bubble';
import Button from '../../components/ui/Button';
import Columns from '../../components/ui/Columns';
import EmptyState from '../../components/ui/EmptyState';
import Labelled from '../../components/ui/Labelled';
import Panel from '../../components/ui/Panel';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {loadStats} from '../../db/overview';
import {streakOf} from '../../domain/activity';
import {countOf} from '../../domain/text';
import {useLiveQuery} from '../../store/useLiveQuery';
import ActivityPanel from './ActivityPanel';
import {preloadCharts} from './lazyCharts';
import LevelsPanel from './LevelsPanel';
import MissedPanel from './MissedPanel';
import StatusPanel from './StatusPanel';

const hasStudied = ({byStatus, reviewsByDate}) =>
  byStatus.learning + byStatus.mastered + Object.keys(reviewsByDate).length > 0;

const StatsScreen = ({navigation}) => {
  const stats = useLiveQuery(loadStats);
  const {data} = stats;
  useEffect(() => {
    preloadCharts();
  }, []);
  return (
    <Screen title="Stats" tab>
      <QueryFallback {...stats} />
      {data && !hasStudied(data) && (
        <EmptyState
          icon="bar-chart"
          title="Study to see charts"
          message="Your reviews, streak and words will show here.">
          <Button
            label="Choose a topic"
            onPress={() => navigation.navigate('Topics')}
          />
        </EmptyState>
      )}
      {data && hasStudied(data) && (
        <Columns
          first={
            <>
              <Panel row accessible testID="streak">
                <Bubble icon="flame" fill="coral" />
                <Labelled
                  variant="title"
                  title={countOf(streakOf(data.reviewsByDate, data.now), 'day')}
                  detail="Current streak"
                />
              </Panel>
              <ActivityPanel
                reviewsByDate={data.reviewsByDate}
                now={data.now}
              />
            </>
          }
          second={
            <>
              <StatusPanel byStatus={data.byStatus} />
              <AfterDrawing>
                <LevelsPanel byLevel={data.byLevel} />
                {data.missed.length > 0 && <MissedPanel words={data.missed} />}
              </AfterDrawing>
            </>
          }
        />
      )}
    </Screen>
  );
};

export default StatsScreen;
