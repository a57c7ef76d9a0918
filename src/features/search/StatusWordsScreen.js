import {useCallback} from 'react';
import AppText from '../../components/ui/AppText';
import EmptyState from '../../components/ui/EmptyState';
import QueryFallback from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import WordList from '../../components/words/WordList';
import {loadWords} from '../../db/words';
import {MASTERED_DAYS} from '../../domain/scheduler';
import {statusScope} from '../../domain/scopes';
import {useLiveQuery} from '../../store/useLiveQuery';
import {TOTAL_LOOKS} from '../../theme';

const MEANINGS = {
  mastered: `A word is learned once it can wait ${MASTERED_DAYS} days or more for its next review, which takes about a month of right answers. Marking it mastered counts too.`,
  learning: `These words are started, and still come back in under ${MASTERED_DAYS} days. Each right answer lengthens the wait.`,
};

/** The words behind Home's Learned and In progress. */
const StatusWordsScreen = ({route}) => {
  const status = route.params?.status === 'mastered' ? 'mastered' : 'learning';
  const words = useLiveQuery(
    useCallback(() => loadWords(statusScope(status)), [status]),
  );
  const {label, icon, fill} = TOTAL_LOOKS[status];
  return (
    <Screen title={label} fixed>
      {words.data?.length === 0 ? (
        <EmptyState
          icon={icon}
          fill={fill}
          title="No words here yet"
          message={MEANINGS[status]}
        />
      ) : (
        <WordList
          words={words.data}
          header={
            words.data && <AppText tone="muted">{MEANINGS[status]}</AppText>
          }
          empty={<QueryFallback {...words} />}
        />
      )}
    </Screen>
  );
};

export default StatusWordsScreen;
