import {useCallback, useEffect} from 'react';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import AddToList from '../../components/words/AddToList';
import {addWords, loadTermKeys} from '../../db/lists';
import {loadWord} from '../../db/progress';
import {termKey} from '../../domain/text';
import {frontOf, isVerb} from '../../domain/words';
import {stopSpeaking} from '../../services/speech';
import {showToast} from '../../store/toastStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import OwnWordActions from './OwnWordActions';
import ProgressPanel from './ProgressPanel';
import TensePanel from './TensePanel';
import WordCard from './WordCard';

const copyTo = async (list, word) => {
  const term = frontOf(word);
  const taken = await loadTermKeys(list.id);
  const spellings = [term, word.term, word.storedTerm];
  if (spellings.some(text => taken.has(termKey(text)))) {
    return showToast(`Already in ${list.name}`);
  }
  const copy = {term, translation: word.translation};
  await addWords(list.id, [copy], 'user', Date.now());
  showToast(`Added to ${list.name}`);
};

const WordDetailScreen = ({route}) => {
  const {wordId, tense} = route.params;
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
          <AddToList
            label="Add to list"
            testID="add-to-list"
            onChoose={list => copyTo(list, word)}
          />
          {isVerb(word) && <TensePanel verb={word} first={tense} />}
          <ProgressPanel word={word} />
        </>
      ) : (
        <QueryFallback {...query} />
      )}
    </Screen>
  );
};

export default WordDetailScreen;
