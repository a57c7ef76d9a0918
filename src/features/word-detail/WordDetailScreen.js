import {useCallback, useEffect} from 'react';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {loadCard} from '../../db/words';
import {stopSpeaking} from '../../services/speech';
import {useLiveQuery} from '../../store/useLiveQuery';
import OwnWordActions from './OwnWordActions';
import ProgressPanel from './ProgressPanel';
import WordCard from './WordCard';

const WordDetailScreen = ({route}) => {
  const {wordId} = route.params;
  const query = useLiveQuery(useCallback(() => loadCard(wordId), [wordId]));
  const word = query.data;
  useEffect(() => () => stopSpeaking(), []);
  return (
    <Screen
      title="Word"
      actions={word?.listId && <OwnWordActions word={word} />}>
      {word ? (
        <>
          <WordCard word={word} />
          <ProgressPanel word={word} onChange={query.reload} />
        </>
      ) : (
        <QueryFallback {...query} />
      )}
    </Screen>
  );
};

export default WordDetailScreen;
