import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/ui/AppText';
import Bubble from '../../components/ui/Bubble';
import Button from '../../components/ui/Button';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import {useSessionStore} from '../../store/sessionStore';
import {useSettingsStore} from '../../store/settingsStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import {SIZE} from '../../theme';
import {loadEnding} from './loadEnding';
import NextSteps from './NextSteps';
import RatingCounts from './RatingCounts';
import SummaryWords from './SummaryWords';

const Summary = () => {
  const navigation = useNavigation();
  const session = useSessionStore(state => state.session);
  const stopped = useSessionStore(state => state.stopped);
  const waiting = useSessionStore(state => !state.settled);
  const level = useSettingsStore(state => state.levelFilter);
  const {data: ending} = useLiveQuery(
    useCallback(now => loadEnding(session, level, now), [session, level]),
  );
  const finished = session.practice ? 'Practice done' : 'Session done';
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
            {stopped ? 'A good place to stop' : finished}
          </AppText>
          <RatingCounts session={session} />
          <AppText tone="muted" center testID="next-review">
            {ending?.outlook}
          </AppText>
        </Panel>
        <SummaryWords title="Newly mastered" words={ending?.mastered} />
        <SummaryWords title="Missed" words={ending?.missed} />
      </ScrollView>
      <Row wrap style={styles.footer}>
        {ending && (
          <NextSteps ending={ending} waiting={waiting} style={styles.action} />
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
