import {useCallback, useEffect} from 'react';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import {loadWord} from '../../db/progress';
import {isVerb} from '../../domain/words';
import {stopSpeaking} from '../../services/speech';
import {useLiveQuery} from '../../store/useLiveQuery';
import OwnWordActions from './OwnWordActions';
import ProgressPanel from './ProgressPanel';
import TensePanel from './TensePanel';
import WordCard from './WordCard';

const WordDetailScreen = ({route}) => {
  const {wordId} = route.params;
  const query = useLiveQuery(
    useCallback(now => loadWord(wordId, now), [wordId]),
  );
  const word = query.data;
  useEffect(() => () => stopSpeaking(), []);
  return (
    <Screen
      title="Word"
      actions={word?.listId && <OwnWordActions word={word} />}>
      {word ? (
        <>
          <WordCard word={word} />
          {isVerb(word) && <TensePanel verb={word} />}
          <ProgressPanel word={word} />
        </>
      ) : (
        <QueryFallback {...query} />
      )}
    </Screen>
  );
};

export default WordDetailScreen;
