import {loadCounts} from '../../db/overview';
import {loadPlan} from '../../db/plans';
import {loadWords} from '../../db/words';
import {describeDue} from '../../domain/days';
import {chosenScope} from '../../domain/scopes';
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

/** What the summary shows beyond its counts, and what there is to do next. */
export const loadEnding = async (session, now) => {
  const {scope, practice} = session;
  const {missed, mastered} = summaryOf(session);
  const counts = await loadCounts(now);
  const plan =
    !practice && scope.kind !== 'due' && (await loadPlan(scope, now));
  return {
    missed: await loadWords(chosenScope(missed)),
    mastered: await loadWords(chosenScope(mastered)),
    outlook: outlookOf(session, counts, now),
    due: counts.due,
    newCount: plan ? plan.newCount : 0,
    staleAt: counts.nextDueAt,
  };
};
