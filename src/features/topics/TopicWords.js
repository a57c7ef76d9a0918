import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import useHasDrawn from '../../components/hooks/useHasDrawn';
import Button from '../../components/ui/Button';
import QueryFallback from '../../components/ui/QueryFallback';
import WordList from '../../components/words/WordList';
import WordRow from '../../components/words/WordRow';
import {loadWords} from '../../db/words';
import {useLiveQuery} from '../../store/useLiveQuery';

/** A topic's words under a `header`. The row of the live `card` keeps its answer back. */
const TopicWords = ({scope, card, header}) => {
  const navigation = useNavigation();
  const loadTopicWords = useCallback(() => loadWords(scope), [scope]);
  // The card is drawn first, and the rows in a later frame.
  const words = useLiveQuery(useHasDrawn() ? loadTopicWords : null);
  return (
    <WordList
      words={words.data}
      reachesOut
      header={
        <>
          {header}
          <Button
            kind="quiet"
            icon="checkmark-done"
            label="Words I already know"
            testID="known-words"
            onPress={() =>
              navigation.navigate('KnownWords', {topicId: scope.ownerId})
            }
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
  );
};

export default TopicWords;
