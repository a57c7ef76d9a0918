import {useMemo} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import Button from '../../components/ui/Button';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {planQueryOf} from '../../store/plans';
import {currentCardOf} from '../../store/sessionModes';
import {useLiveQuery} from '../../store/useLiveQuery';
import {SIZE} from '../../theme';
import LiveCard from './LiveCard';
import TopicWords from './TopicWords';
import useTopicScope from './useTopicScope';

const TWO_PANES_FROM = 560;

const TopicDetailScreen = ({navigation, route}) => {
  const {topicId} = route.params;
  const scope = useTopicScope(topicId);
  const loadTopicPlan = planQueryOf(scope);
  const plan = useLiveQuery(loadTopicPlan);
  const card = useMemo(
    () => plan.data && currentCardOf(plan.data),
    [plan.data],
  );
  const {width, height} = useWindowDimensions();
  const twoPanes = width >= TWO_PANES_FROM && width > height;

  const liveCard = card ? (
    <LiveCard plan={plan.data} card={card} loadLatest={loadTopicPlan} />
  ) : (
    <QueryFallback {...plan} />
  );
  return (
    <Screen
      title={scope.title}
      fixed
      wide={twoPanes}
      actions={
        topicId === 'verbs' && (
          <Button
            kind="outline"
            small
            icon="grid"
            label="Conjugate"
            testID="conjugate"
            style={styles.conjugate}
            onPress={() => navigation.navigate('Conjugate')}
          />
        )
      }>
      <View style={styles.panes}>
        {twoPanes && (
          <ScrollView
            style={styles.pane}
            contentContainerStyle={styles.cardPane}>
            {liveCard}
          </ScrollView>
        )}
        <View style={styles.pane}>
          <TopicWords
            scope={scope}
            card={card}
            header={!twoPanes && liveCard}
          />
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  pane: {flex: 1},
  conjugate: {marginRight: 10},
  cardPane: {padding: SIZE.gutter, paddingTop: 4},
});

export default TopicDetailScreen;
