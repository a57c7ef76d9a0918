// The two ways through a session's cards. Each says which card a queue entry is, what can be
// answered, and what an answer, an undo and a change made elsewhere do.
import {randomUUID} from 'expo-crypto';
import {savePractised} from '../db/practice';
import {revised} from '../db/progress';
import {saveSteps, saveUndo} from '../db/sessions';
import {KINDS} from '../domain/cards';
import {cardOf, practisedKind} from '../domain/cards/questions';
import {
  RATINGS,
  intervalLabel,
  isNew,
  isRating,
  progressAfter,
} from '../domain/scheduler';
import {withStep} from '../domain/session';
import {hashOf} from '../domain/shuffle';
import {useSettingsStore} from './settingsStore';
import {catchUp} from './unfinished';

const LABELS = {again: 'Again', hard: 'Hard', good: 'Good', easy: 'Easy'};

const stepOf = ({word, kind, question, progress}, action) => ({
  action,
  wordId: word.id,
  kind,
  slot: question.slot,
  before: progress,
});

const scheduled = {
  labels: LABELS,
  titleOf: scope => scope.title,
  doneTitle: 'Session done',

  cardFor: (word, [, kind]) => {
    const card = cardOf(word, kind);
    return {
      ...card,
      badge: isNew(card.progress) && 'New',
      takesMarks: KINDS[kind].takesMarks,
      ratings: RATINGS.map(rating => ({
        rating,
        label: LABELS[rating],
        interval: intervalLabel(card.progress, rating),
      })),
    };
  },

  answer: async (session, card, action, now) => {
    const step = stepOf(card, action);
    const next = withStep(session, {
      ...step,
      after: revised(progressAfter(step.before, action, now, step.slot)),
      logId: isRating(action) ? randomUUID() : null,
    });
    await saveSteps(next, now);
    return {...next, savedSteps: next.steps.length};
  },

  undo: saveUndo,
  catchUp,
};

// Practice sets no interval, so it only asks whether the learner knew the answer.
const PRACTICE_LABELS = {again: LABELS.again, good: 'Got it'};

const practice = {
  labels: PRACTICE_LABELS,
  titleOf: scope => `Practice · ${scope.title}`,
  doneTitle: 'Practice done',

  cardFor: (word, [, fixedKind, slot], {id, practice: {drill, hasVerbs}}) => {
    const {practiceDirection, drill: ownDrill} = useSettingsStore.getState();
    const directions = [
      ...(drill || fixedKind ? [] : ['forward', 'reverse']),
      ...(drill || (hasVerbs && !fixedKind) ? ['forms'] : []),
    ];
    const direction = directions.includes(practiceDirection)
      ? practiceDirection
      : directions[0];
    const asked = {
      direction,
      drill: drill ?? {tenses: ownDrill.tenses},
    };
    const kind = fixedKind ?? practisedKind(word, asked, id);
    return {
      ...cardOf(word, kind, {slot, count: hashOf(id + word.id)}),
      badge: 'Practice',
      ratings: Object.entries(PRACTICE_LABELS).map(([rating, label]) => ({
        rating,
        label,
      })),
      direction,
      directions,
    };
  },

  answer: async (session, card, action) => {
    if (session.scope.id) {
      await savePractised(session, card.word.id, action !== 'again');
    }
    return withStep(session, stepOf(card, action));
  },

  undo: async (session, {wordId}) =>
    session.scope.id && savePractised(session, wordId, false),
  catchUp: async session => session,
};

export const modeOf = session => (session.practice ? practice : scheduled);

/** The card that a plan opens on, or null where its session has none left. */
export const currentCardOf = ({session, word}) =>
  word && modeOf(session).cardFor(word, session.queue[0], session);
