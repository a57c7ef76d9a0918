// A card is a word and a kind. A kind is defined by:
//   name, title      its key in the database, and what the learner reads
//   allowance        the daily allowance that its new cards spend
//   newPerSession    how many of its new cards a session of its scope adds
//   followsMeaning   for a kind that begins by itself: at what interval of the meaning card, in
//                    days. Such a card also waits for a day on which that card rests.
//   comesLast        whether it comes after its word's other cards in a session
//   appliesTo(word, grammar)
//   ask(word, grammar, turn)   its question: see `questionOf`
// The grammar is passed in, so that Home can count cards without loading it.
import {TENSES} from '../grammar/tenses';
import meaning from './meaning';
import recall from './recall';
import {tenseKind} from './tense';

const ALL = [meaning, recall, ...TENSES.map(tenseKind)];

export const KINDS = Object.fromEntries(ALL.map(kind => [kind.name, kind]));

/** The `followsMeaning` of each kind that has one. */
export const FOLLOWERS = Object.fromEntries(
  ALL.filter(kind => kind.followsMeaning).map(kind => [
    kind.name,
    kind.followsMeaning,
  ]),
);
