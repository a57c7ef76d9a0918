// A session is its planned `words`, as [id, revision] pairs, and the `steps` taken since.
// The queue and the counts follow from those, so undo only has to remove the last step.
// A step is {action, wordId, before, after}, or {action: 'drop', wordIds}.
import {RATINGS, isRating} from './scheduler';

const CARDS_BEFORE_AGAIN = 3;
const CARDS_BETWEEN_BREAKS = 20;

/** The ids still to be shown, the current card first. */
export const queueOf = ({words, steps}) => {
  // Reversed, so that each step works at the cheap end of the array.
  let stack = words.map(([id]) => id).reverse();
  for (const step of steps) {
    if (step.action === 'drop') {
      const dropped = new Set(step.wordIds);
      stack = stack.filter(id => !dropped.has(id));
    } else {
      const id = stack.pop();
      if (step.action === 'again') {
        stack.splice(Math.max(0, stack.length - CARDS_BEFORE_AGAIN), 0, id);
      }
    }
  }
  return stack.reverse();
};

const passes = step => step.action !== 'again' && step.action !== 'drop';

/** The n and N of n/N. */
export const positionOf = session => {
  const passed = session.steps.filter(passes).length;
  return {passed, total: passed + queueOf(session).length};
};

export const withStep = (session, step) => ({
  ...session,
  steps: [...session.steps, step],
});

export const withoutLastStep = session => ({
  ...session,
  steps: session.steps.slice(0, -1),
});

/** Undo stops at a drop: steps before it could overwrite what happened elsewhere. */
export const canUndo = ({steps}) =>
  steps.length > 0 && steps.at(-1).action !== 'drop';

/** True just after every 20th word, while at least half as many again remain. */
export const offersBreak = (session, {passed, total}) =>
  passed > 0 &&
  passed % CARDS_BETWEEN_BREAKS === 0 &&
  passes(session.steps.at(-1)) &&
  total - passed >= CARDS_BETWEEN_BREAKS / 2;

/**
 * The step that brings a saved session up to date, or null. It drops words that were deleted
 * or changed elsewhere, and new words that today's allowance no longer covers.
 * `current` maps the id of each word that still exists to {revision, dueAt}.
 */
export const catchUpStep = (session, current, allowance) => {
  const expected = new Map(session.words);
  for (const step of session.steps) {
    if (step.action === 'drop') {
      step.wordIds.forEach(id => expected.delete(id));
    } else {
      expected.set(step.wordId, step.after.revision);
    }
  }
  const isUntouched = id => current.get(id)?.revision === expected.get(id);
  const overAllowance = queueOf(session)
    .filter(id => isUntouched(id) && current.get(id).dueAt === null)
    .slice(allowance);
  const wordIds = [...expected.keys()]
    .filter(id => !isUntouched(id))
    .concat(overAllowance);
  return wordIds.length > 0 ? {action: 'drop', wordIds} : null;
};

export const summaryOf = ({steps}) => {
  const counts = Object.fromEntries(RATINGS.map(rating => [rating, 0]));
  const missed = new Set();
  const statusAtStart = new Map();
  const statusAtEnd = new Map();
  for (const {action, wordId, before, after} of steps) {
    if (isRating(action)) {
      counts[action] += 1;
    }
    if (action === 'again') {
      missed.add(wordId);
    }
    if (after) {
      statusAtStart.set(wordId, statusAtStart.get(wordId) ?? before.status);
      statusAtEnd.set(wordId, after.status);
    }
  }
  const mastered = [...statusAtEnd.keys()].filter(
    id =>
      statusAtEnd.get(id) === 'mastered' &&
      statusAtStart.get(id) !== 'mastered',
  );
  return {counts, missed: [...missed], mastered};
};
