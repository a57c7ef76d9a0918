import {useCallback, useState} from 'react';
import useLeave from '../../components/hooks/useLeave';
import useSingleFlight from '../../components/hooks/useSingleFlight';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import QueryFallback from '../../components/ui/QueryFallback';
import Rows from '../../components/ui/Rows';
import Screen from '../../components/ui/Screen';
import {markKnown} from '../../db/progress';
import {loadWords} from '../../db/words';
import {countOf} from '../../domain/text';
import {showToast, tryToSave} from '../../store/toastStore';
import {useLiveQuery} from '../../store/useLiveQuery';
import KnownRow from './KnownRow';
import useTopicScope from './useTopicScope';

const loadUnseen = async scope =>
  (await loadWords(scope)).filter(word => word.status === 'new');

/** A checklist of a topic's words that have not begun, all ticked. */
const KnownWordsScreen = ({route}) => {
  const scope = useTopicScope(route.params.topicId);
  const query = useLiveQuery(useCallback(() => loadUnseen(scope), [scope]));
  const [unticked, setUnticked] = useState({});
  const leave = useLeave();
  const words = query.data ?? [];
  const knownIds = words.map(word => word.id).filter(id => !unticked[id]);
  const known = countOf(knownIds.length, 'word');

  const handleToggle = useCallback(
    id => setUnticked(before => ({...before, [id]: !before[id]})),
    [],
  );
  const [handleConfirm] = useSingleFlight(() =>
    tryToSave(
      markKnown(knownIds, Date.now()).then(undo => {
        showToast(`${known} marked as known`, undo);
        leave();
      }),
    ),
  );

  return (
    <Screen
      title="Words I already know"
      fixed
      footer={
        words.length > 0 && (
          <Button
            label={`I know ${known}`}
            testID="known-confirm"
            disabled={knownIds.length === 0}
            onPress={handleConfirm}
          />
        )
      }>
      <QueryFallback {...query} />
      {query.data?.length === 0 && (
        <EmptyState
          icon="checkmark"
          fill="green"
          title="Nothing left to skip"
          message={`You have started every word in ${scope.title}.`}
        />
      )}
      {words.length > 0 && (
        <Rows
          data={words}
          header={
            <AppText tone="muted">
              {scope.title}: untick the words that you do not know. The rest
              count as learned, and come back for a check over the next six
              months.
            </AppText>
          }
          renderItem={({item}) => (
            <KnownRow
              word={item}
              isTicked={!unticked[item.id]}
              onToggle={handleToggle}
            />
          )}
        />
      )}
    </Screen>
  );
};

export default KnownWordsScreen;
