// Chooses the words of a session. A candidate is {id, revision, dueAt, level}, and
// candidates come in file order. One with no dueAt is new.

export const LEVELS = ['A1', 'A2', 'B1'];

const NEW_PER_SESSION = 20;
const PRACTICE_ROUND = 20;

export const remainingAllowance = (dailyNewLimit, startedToday) =>
  Math.max(0, dailyNewLimit - startedToday);

const started = candidates => candidates.filter(({dueAt}) => dueAt !== null);

const newByLevel = candidates =>
  [...LEVELS, null].flatMap(level =>
    candidates.filter(word => word.dueAt === null && word.level === level),
  );

/** All due words, longest overdue first, then the new words that the allowance lets in. */
export const planStudy = (candidates, allowance, now) => {
  const scheduled = started(candidates).sort((a, b) => a.dueAt - b.dueAt);
  const due = scheduled.filter(({dueAt}) => dueAt <= now);
  const unseen = newByLevel(candidates);
  const fresh = unseen.slice(0, Math.min(NEW_PER_SESSION, allowance));
  return {
    words: [...due, ...fresh],
    dueCount: due.length,
    newCount: fresh.length,
    unseenCount: unseen.length,
    nextDueAt: scheduled[due.length]?.dueAt ?? null,
  };
};

/** A random draw of the words already met, filled up with the next new ones. */
export const planPractice = (candidates, random) => {
  const met = started(candidates)
    .map(word => ({word, order: random()}))
    .sort((a, b) => a.order - b.order)
    .map(({word}) => word);
  return [...met, ...newByLevel(candidates)].slice(0, PRACTICE_ROUND);
};
