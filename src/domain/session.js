// A session is its planned `cards`, as [wordId, kind, revision], and the `steps` taken since.
// Its `queue` and how many have `passed` follow from those, so undo only has to remove a step.
// A step is an answer, {action, wordId, kind, slot, before, after, logId}, or it brings the
// session up to date: {action: 'drop' | 'add', cards}.
import {allowancesOf, withinAllowance} from './allowance';

const CARDS_BEFORE_AGAIN = 3;
const CARDS_BETWEEN_BREAKS = 20;

export const keyOf = ([wordId, kind]) => `${wordId} ${kind}`;

export const isAnswer = step => !step.cards;

const passes = step => isAnswer(step) && step.action !== 'again';

/** Changes `queue` in place. */
const advance = (queue, {action, cards}) => {
  if (action === 'add') {
    return queue.concat(cards);
  }
  if (action === 'drop') {
    const dropped = new Set(cards.map(keyOf));
    return queue.filter(card => !dropped.has(keyOf(card)));
  }
  const card = queue.shift();
  if (action === 'again') {
    queue.splice(CARDS_BEFORE_AGAIN, 0, card);
  }
  return queue;
};

const withSteps = (session, steps) => ({
  ...session,
  steps: [...session.steps, ...steps],
  queue: steps.reduce(advance, [...session.queue]),
  passed: session.passed + steps.filter(passes).length,
});

export const withStep = (session, step) => withSteps(session, [step]);

/** A session from its plan and the steps that are stored. */
export const sessionOf = ({steps = [], ...plan}) =>
  withSteps(
    {
      ...plan,
      steps: [],
      savedSteps: steps.length,
      queue: plan.cards,
      passed: 0,
    },
    steps,
  );

/** The n and N of n/N. */
export const positionOf = ({passed, queue}) => ({
  passed,
  total: passed + queue.length,
});

const lastChange = steps => steps.findLast(step => step.action !== 'add');

/** Undo stops at a drop: steps before it could overwrite what happened elsewhere. */
export const canUndo = ({steps}) => Boolean(lastChange(steps)?.wordId);

/** The last `answer`, and the `session` as it was before. */
export const undone = session => {
  const answer = lastChange(session.steps);
  const steps = session.steps.slice(0, session.steps.lastIndexOf(answer));
  return {answer, session: sessionOf({...session, steps})};
};

/** True just after every 20th card, while at least half as many again remain. */
export const offersBreak = ({passed, queue, steps}) =>
  passed > 0 &&
  passed % CARDS_BETWEEN_BREAKS === 0 &&
  passes(steps.at(-1)) &&
  queue.length >= CARDS_BETWEEN_BREAKS / 2;

/** Every card that the session holds, passed or not, with the revision at which it left it. */
export const heldCards = ({cards, steps}) => {
  const held = new Map();
  const hold = card => held.set(keyOf(card), card);
  cards.forEach(hold);
  for (const step of steps) {
    if (isAnswer(step)) {
      hold([step.wordId, step.kind, step.after.revision]);
    } else {
      step.cards.forEach(
        step.action === 'add' ? hold : card => held.delete(keyOf(card)),
      );
    }
  }
  return [...held.values()];
};

const withCards = (session, action, cards) =>
  cards.length > 0 ? withStep(session, {action, cards}) : session;

/**
 * Drops the cards that were deleted, turned off or changed elsewhere, and the new ones that today's
 * allowances no longer cover. `states` holds [revision, isNew] or null for each of `held`.
 */
export const caughtUp = (session, held, {states, intake}) => {
  const isUntouched = (card, index) => states[index]?.[0] === card[2];
  const stillNew = new Set(
    held
      .filter((card, index) => isUntouched(card, index) && states[index][1])
      .map(keyOf),
  );
  const waiting = session.queue.filter(card => stillNew.has(keyOf(card)));
  const allowed = withinAllowance(waiting, allowancesOf(intake));
  return withCards(session, 'drop', [
    ...held.filter((card, index) => !isUntouched(card, index)),
    ...waiting.filter(card => !allowed.includes(card)),
  ]);
};

/**
 * Adds those of a fresh plan's `cards` that are not in the queue. Its `arriving` ones fill today's
 * allowance, so each new card that the queue holds besides them takes the place of one.
 */
export const toppedUp = (session, {cards, arriving}) => {
  const queued = new Set(session.queue.map(keyOf));
  const isMissing = card => !queued.has(keyOf(card));
  const accounted = new Set([
    ...cards.map(keyOf),
    ...session.steps
      .filter(isAnswer)
      .map(step => keyOf([step.wordId, step.kind])),
  ]);
  const others = [...queued].filter(key => !accounted.has(key));
  const displaced = arriving.filter(isMissing).slice(0, others.length);
  return withCards(
    session,
    'add',
    cards.filter(card => isMissing(card) && !displaced.includes(card)),
  );
};
