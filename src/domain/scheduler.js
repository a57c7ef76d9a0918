import {MINUTE, startOfDay} from './days';
import {countOf} from './text';

export const RATINGS = ['again', 'hard', 'good', 'easy'];

export const isRating = action => RATINGS.includes(action);

const AGAIN_MINUTES = 10;
export const MASTERED_DAYS = 21;
const KNOWN_DAYS = 180;
const LONGEST_DAYS = 36500;
const LOWEST_EASE = 130;
const EASE_STEP = {again: 0, hard: -15, good: 0, easy: 15};

export const NEW_PROGRESS = {
  status: 'new',
  ease: 2.5,
  intervalDays: 0,
  reps: 0,
  lapses: 0,
  dueAt: null,
  lastReviewedAt: null,
  manualStatus: false,
  reviewCount: 0,
  // Names this state of the card, so that a saved session can tell when it has moved on.
  revision: 0,
  // On a card that asks one of several forms, the one to ask again.
  missedSlot: null,
};

/** A card is new until its first rating or mark, and again after a reset. */
export const isNew = ({dueAt}) => dueAt === null;

// Factors are whole hundredths, because in floats 30 × 2.05 rounds to 61.
const inHundredths = ease => Math.round(ease * 100);
const scale = (days, hundredths) => Math.floor((days * hundredths + 50) / 100);

const goodDays = ({reps, intervalDays, ease}) =>
  [1, 3][reps] ??
  Math.max(intervalDays + 1, scale(intervalDays, inHundredths(ease)));

const DAYS_AFTER = {
  again: () => 0,
  hard: progress => Math.max(1, scale(progress.intervalDays, 120)),
  good: goodDays,
  easy: progress => scale(goodDays(progress), 130),
};

const intervalAfter = (progress, rating) =>
  Math.min(LONGEST_DAYS, DAYS_AFTER[rating](progress));

/** What a rating's button promises: "10 min", "1 day", "25 days". */
export const intervalLabel = (progress, rating) =>
  rating === 'again'
    ? `${AGAIN_MINUTES} min`
    : countOf(intervalAfter(progress, rating), 'day');

// A missed form is asked until it has been right on a later day than it was missed.
const slotToAskAgain = ({reps, missedSlot}, rating, slot) => {
  if (rating === 'again' || rating === 'hard') {
    return slot;
  }
  return reps === 0 ? missedSlot : null;
};

const rate = (progress, rating, now, slot = null) => {
  const missed = rating === 'again';
  const intervalDays = intervalAfter(progress, rating);
  const ease = inHundredths(progress.ease) + EASE_STEP[rating];
  return {
    status: intervalDays >= MASTERED_DAYS ? 'mastered' : 'learning',
    ease: Math.max(LOWEST_EASE, ease) / 100,
    intervalDays,
    reps: missed ? 0 : progress.reps + 1,
    lapses: progress.lapses + (missed ? 1 : 0),
    dueAt: missed
      ? now + AGAIN_MINUTES * MINUTE
      : startOfDay(now, intervalDays),
    lastReviewedAt: now,
    manualStatus: false,
    reviewCount: progress.reviewCount + 1,
    missedSlot: slotToAskAgain(progress, rating, slot),
  };
};

const UNRATED_CHANGES = {
  markMastered: (progress, now) => {
    const intervalDays = Math.max(progress.intervalDays, MASTERED_DAYS);
    return {
      status: 'mastered',
      manualStatus: true,
      intervalDays,
      // With fewer reps, Good would fall back to 1 or 3 days and give less than Hard.
      reps: Math.max(progress.reps, 2),
      dueAt: startOfDay(now, intervalDays),
    };
  },
  markLearning: (progress, now) => ({
    status: 'learning',
    manualStatus: true,
    dueAt: startOfDay(now, 1),
    // With its long interval kept, tomorrow's Good would master the word again.
    ...(progress.status === 'mastered' && {intervalDays: 0, reps: 0}),
  }),
  reset: () => NEW_PROGRESS,
};

/** A card's progress after a rating of its `slot`, `markMastered`, `markLearning` or `reset`. */
export const progressAfter = (progress, action, now, slot) => ({
  ...progress,
  ...(isRating(action)
    ? rate(progress, action, now, slot)
    : UNRATED_CHANGES[action](progress, now)),
});

/**
 * The progress of one of `count` words that the learner says they know. Their returns are spread
 * evenly, and the first word, which is the commonest, waits longest.
 */
export const knownProgress = (index, count, now) => {
  const share = (count - 1 - index) / (count - 1 || 1);
  const intervalDays =
    MASTERED_DAYS + Math.round(share * (KNOWN_DAYS - MASTERED_DAYS));
  return progressAfter({...NEW_PROGRESS, intervalDays}, 'markMastered', now);
};
