// Chooses the cards of a session. A card is [wordId, kind, revision].
import {allowancesOf, withinAllowance} from './allowance';
import {KINDS} from './cards';
import {localDate, startOfDay} from './days';
import {shuffled} from './shuffle';
import {spaced} from './spacing';

const PRACTICE_ROUND = 20;

/** Longest overdue first, and shuffled within a day so that the order gives no answer away. */
const inReviewOrder = (due, seed) => {
  const dayAt = new Map();
  const days = new Map();
  for (const [wordId, kind, revision, dueAt] of due) {
    const day = dayAt.get(dueAt) ?? startOfDay(dueAt);
    dayAt.set(dueAt, day);
    if (!days.has(day)) {
      days.set(day, []);
    }
    days.get(day).push([wordId, kind, revision]);
  }
  return [...days]
    .sort(([a], [b]) => a - b)
    .flatMap(([, cards]) => shuffled(cards, seed));
};

/** All due cards, then the recall cards and the new cards that their allowances let in. */
export const planStudy = ({due, ready, unseen, intake}, now) => {
  const seed = localDate(now);
  const allowances = allowancesOf(intake);
  const arriving = withinAllowance(Object.values(ready).flat(), allowances);
  const fresh = withinAllowance(unseen, allowances).filter(
    ([, kind], index) => index < KINDS[kind].newPerSession,
  );
  return {
    cards: spaced([
      ...inReviewOrder(due, seed),
      ...shuffled(arriving, seed),
      ...fresh,
    ]),
    arriving,
    dueCount: due.length,
    newCount: fresh.length,
    hasUnseen: unseen.length > 0,
  };
};

/**
 * The next round of a lap through `words`, which are {id, isMet, isPractised} in teaching order:
 * a draw of those already met, filled up with the next new ones. Once all are done a new lap starts.
 */
export const planPractice = (words, seed) => {
  const startsLap = words.every(word => word.isPractised);
  const left = words.filter(word => startsLap || !word.isPractised);
  const met = left.filter(word => word.isMet);
  const round = [
    ...shuffled(met, seed),
    ...left.filter(word => !word.isMet),
  ].slice(0, PRACTICE_ROUND);
  return {
    round: shuffled(round, seed),
    startsLap,
    doneBefore: words.length - left.length,
    total: words.length,
  };
};
