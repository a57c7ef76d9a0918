import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Button from '../../components/ui/Button';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {summaryOf} from '../../domain/summary';
import {modeOf} from '../../store/sessionModes';
import {useSession} from '../../store/sessionStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import {SIZE} from '../../theme';
import {loadEnding} from './loadEnding';
import NextSteps from './NextSteps';
import RatingCounts from './RatingCounts';
import RecallOffer from './RecallOffer';
import SummaryWords from './SummaryWords';

const LISTS = {
  mastered: 'Newly mastered',
  missed: 'Missed',
  firstSight: 'New, worth another look',
};

const Summary = () => {
  const navigation = useNavigation();
  const session = useSession(state => state.session);
  const stopped = useSession(state => state.stopped);
  const waiting = useSession(state => !state.settled);
  const summary = useMemo(() => summaryOf(session), [session]);
  const {data: ending} = useLiveQuery(
    useCallback(now => loadEnding(session, summary, now), [session, summary]),
  );
  const {doneTitle, labels} = modeOf(session);
  return (
    <View testID="summary" style={styles.summary}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Panel style={styles.result}>
          <Bubble
            icon={stopped ? 'cafe' : 'checkmark-done'}
            fill="green"
            size={60}
          />
          <AppText variant="title" center role="heading" aria-level={2}>
            {stopped ? 'A good place to stop' : doneTitle}
          </AppText>
          <RatingCounts counts={summary.counts} labels={labels} />
          <AppText tone="muted" center testID="next-review">
            {ending?.outlook}
          </AppText>
        </Panel>
        <RecallOffer isReady={ending?.offersRecall} />
        {ending &&
          Object.entries(LISTS).map(([list, title]) => (
            <SummaryWords
              key={list}
              title={title}
              answers={summary[list]}
              words={ending.words}
            />
          ))}
      </ScrollView>
      <Row wrap style={styles.footer}>
        {ending && (
          <NextSteps
            ending={ending}
            unknown={[...summary.missed, ...summary.firstSight]}
            waiting={waiting}
            style={styles.action}
          />
        )}
        <Button
          label="Done"
          testID="done"
          waiting={waiting}
          style={styles.action}
          onPress={navigation.goBack}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {flex: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    padding: SIZE.gutter,
    paddingBottom: 4,
  },
  result: {alignItems: 'center', paddingVertical: 24},
  footer: {
    alignItems: 'stretch',
    paddingHorizontal: SIZE.gutter,
    paddingVertical: 12,
  },
  action: {flexGrow: 1, flexBasis: 250},
});

export default Summary;
