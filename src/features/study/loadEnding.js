import {suggestedTopics} from '../../content';
import {loadHome} from '../../db/overview';
import {loadPlan} from '../../db/plans';
import {loadWords} from '../../db/words';
import {describeDue} from '../../domain/days';
import {chosenScope, topicScope} from '../../domain/scopes';
import {summaryOf} from '../../domain/session';
import {countOf} from '../../domain/text';

const outlookOf = (session, {due, nextDueAt}, now) => {
  if (session.practice) {
    return 'Practice changes no review dates.';
  }
  if (due > 0) {
    return `${countOf(due, 'word')} still due.`;
  }
  return nextDueAt === null
    ? null
    : `Next review ${describeDue(nextDueAt, now)}.`;
};

/** The first of `scopes` with new words to learn today, as {scope, count}. */
const findNewWords = async (scopes, now) => {
  for (const scope of scopes) {
    const {newCount} = await loadPlan(scope, now);
    if (newCount > 0) {
      return {scope, count: newCount};
    }
  }
  return null;
};

/** What the summary shows beyond its counts, and what there is to do next. */
export const loadEnding = async (session, level, now) => {
  const {missed, mastered} = summaryOf(session);
  const {counts, allowance, recentTopicIds, staleAt} = await loadHome(now);
  const scopes = [
    ...(['topic', 'list'].includes(session.scope.kind) ? [session.scope] : []),
    ...suggestedTopics(recentTopicIds).map(topic => topicScope(topic, level)),
  ];
  return {
    missed: await loadWords(chosenScope(missed)),
    mastered: await loadWords(chosenScope(mastered)),
    outlook: outlookOf(session, counts, now),
    due: counts.due,
    newWords: allowance > 0 && (await findNewWords(scopes, now)),
    staleAt,
  };
};
