import * as grammar from '../grammar';
import {NEW_PROGRESS} from '../scheduler';
import {shuffled} from '../shuffle';
import {KINDS} from '.';

/**
 * What a card asks and answers. `prompt` and `answer` are {text, lang, stress}; `label`, `person`
 * and `hint` go with the prompt, as does a `level` that is not the word's.
 * `spokenFirst` may be said before the flip, and `spoken` after it.
 * `typed` names the rules for a typed answer, where one is taken. A card that asks one of a
 * table's `rows` has its `slot`, chosen by `turn`: {slot} for that one, or {count} for the next.
 * A kind that the word has lost, by a correction, is asked as recall.
 */
export const questionOf = (word, kind, turn) => {
  const asked = KINDS[kind].appliesTo(word, grammar) ? kind : 'recall';
  return KINDS[asked].ask(word, grammar, turn);
};

/** A card ready to show. */
export const cardOf = (word, kind, turn) => {
  const progress = word.schedules[kind] ?? NEW_PROGRESS;
  return {
    word,
    kind,
    progress,
    question: questionOf(word, kind, {
      slot: progress.missedSlot,
      count: progress.reviewCount,
      ...turn,
    }),
  };
};

const isIrregular = (verb, tense) =>
  grammar.tablesOf(verb, tense)[0].rows.some(row => row.irregular);

/** The tenses of a drill, {tenses, irregularOnly}, that can be asked of a word. */
export const drilledTenses = (word, {tenses, irregularOnly}) =>
  tenses.filter(
    tense =>
      KINDS[tense].appliesTo(word, grammar) &&
      (!irregularOnly || isIrregular(word, tense)),
  );

/** The kind of card that practice in a direction makes of a word. */
export const practisedKind = (word, {direction, drill}, seed) => {
  if (direction === 'forward') {
    return 'meaning';
  }
  const tenses = direction === 'forms' ? drilledTenses(word, drill) : [];
  return shuffled(tenses, seed + word.id)[0] ?? 'recall';
};
