import {describeDue, startOfDay} from './days';
import {positionOf} from './session';
import {countOf, formatCount} from './text';

/** When the next review is. Recall cards begin or wait day by day, so no date foretells them. */
export const describeNextReview = (nextDueAt, now, hasRecall) =>
  hasRecall && nextDueAt >= startOfDay(now, 2)
    ? `Next review ${describeDue(nextDueAt, now)}, or sooner for recall cards`
    : `Next review ${describeDue(nextDueAt, now)}`;

/** What is coming, from the counts on Home: "3 more in 10 min · 12 tomorrow". */
export const describeOutlook = (counts, now, hasRecall) => {
  const {due, laterToday, lastDueToday, tomorrow, nextDueAt} = counts;
  const nextDay = `${formatCount(tomorrow)} tomorrow`;
  const soon = [
    laterToday > 0 &&
      `${formatCount(laterToday)} more ${describeDue(lastDueToday, now)}`,
    tomorrow > 0 &&
      (hasRecall ? `About ${nextDay}, plus any new recall cards` : nextDay),
  ].filter(Boolean);
  if (soon.length > 0) {
    return soon.join(' · ');
  }
  return nextDueAt === null || due > 0
    ? null
    : describeNextReview(nextDueAt, now, hasRecall);
};

/** Why a scope has nothing to study, and when it next will. */
export const describeRest = ({scope, hasUnseen, nextDueAt}, now) => {
  const noun = scope.kind === 'deck' ? 'verb' : 'word';
  return [
    hasUnseen
      ? `Nothing is due here, and today’s new ${noun}s are used up.`
      : `Nothing is due here, and you have started every ${noun}.`,
    nextDueAt === null
      ? `More new ${noun}s tomorrow.`
      : `The next ${noun} is due ${describeDue(nextDueAt, now)}.`,
  ].join(' ');
};

/** What starting a plan gives: "This session: 3 due · 20 new". */
export const describePlan = ({session, dueCount, newCount, rest}) => {
  if (rest) {
    return rest.reason;
  }
  if (session.savedSteps > 0) {
    const {passed, total} = positionOf(session);
    return `You stopped at ${passed}/${total}`;
  }
  const recallCount = session.cards.length - dueCount - newCount;
  const parts = [
    dueCount > 0 && `${formatCount(dueCount)} due`,
    newCount > 0 && `${newCount} new`,
    recallCount > 0 && countOf(recallCount, 'new recall card'),
  ];
  return `This session: ${parts.filter(Boolean).join(' · ')}`;
};

/** How the button that studies differs from Practise. */
export const describeChoice = studyLabel =>
  `${studyLabel} schedules reviews. Practise schedules nothing.`;

/** "A2 · 24 words · 3 due". */
export const describeList = ({level, count, due}) =>
  [level, countOf(count, 'word'), due && `${formatCount(due)} due`]
    .filter(Boolean)
    .join(' · ');
