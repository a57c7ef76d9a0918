import {useCallback, useMemo} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import useHasDrawn from '../../components/hooks/useHasDrawn';
import Button from '../../components/ui/Button';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import WordList from '../../components/words/WordList';
import WordRow from '../../components/words/WordRow';
import {planQueryOf} from '../../store/plans';
import {loadWords} from '../../db/words';
import {currentCardOf} from '../../store/sessionModes';
import {useLiveQuery} from '../../store/useLiveQuery';
import {SIZE} from '../../theme';
import LiveCard from './LiveCard';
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
  const loadTopicWords = useCallback(() => loadWords(scope), [scope]);
  const hasCard = useHasDrawn(Boolean(plan.data || plan.error));
  const words = useLiveQuery(hasCard ? loadTopicWords : null);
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
          <WordList
            words={words.data}
            reachesOut
            header={
              <>
                {!twoPanes && liveCard}
                <Button
                  kind="quiet"
                  icon="checkmark-done"
                  label="Words I already know"
                  testID="known-words"
                  onPress={() => navigation.navigate('KnownWords', {topicId})}
                />
              </>
            }
            empty={<QueryFallback {...words} />}
            renderRow={row => (
              <WordRow
                {...row}
                asked={
                  !row.query && row.word.id === card?.word.id
                    ? card.question.prompt
                    : undefined
                }
              />
            )}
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
