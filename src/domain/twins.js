// A learner's own word that clearly is a built-in one has that word as its twin, and shows its grammar.
import {formsOf, splitArticle} from './grammar';
import {formKeysOf} from './search';
import {plainOf} from './searchKeys';
import {termKey} from './text';

const FILLERS = new Set(
  'a an the to of be in on at for with up out or and s someone something'.split(
    ' ',
  ),
);

/** The words that carry a translation's sense. "to be" has only fillers, and keeps its last. */
const senseWordsOf = translation =>
  translation.split(/[,;(/]/).flatMap(sense => {
    const all = plainOf(sense).trim().split(' ');
    const telling = all.filter(word => !FILLERS.has(word));
    return telling.length > 0 ? telling : all.slice(-1);
  });

// A noun's example shows its first sense: `pesca` as "fishing" must not get the peach's.
const shownSenseOf = ({pos, translation}) =>
  pos === 'noun' ? translation.split(';')[0] : translation;

const keyOf = term => termKey(term).replace(/ ?[.?!…]+$/, '');

/** Returns `({term, translation}) => word`, which gives undefined where the match is doubtful. */
export const createTwinFinder = builtIn => {
  const byTerm = new Map();
  const spellingCounts = new Map();
  for (const word of builtIn) {
    const key = keyOf(word.term);
    byTerm.set(key, [...(byTerm.get(key) ?? []), word]);
    for (const form of formKeysOf(word)) {
      spellingCounts.set(form, (spellingCounts.get(form) ?? 0) + 1);
    }
  }
  const english = new Set(
    builtIn.flatMap(word => senseWordsOf(word.translation)),
  );

  const nounsOf = key => {
    const {text, agreement} = splitArticle(key) ?? {};
    return byTerm
      .get(text)
      ?.filter(word =>
        formsOf(word)[0].agreement?.some(kind => agreement.includes(kind)),
      );
  };

  // With nothing to go by but its spelling, a word must have one sense and be no other word's form.
  const isPlain = word =>
    !word.translation.includes(';') &&
    formKeysOf(word)
      .slice(0, 1)
      .every(form => spellingCounts.get(form) === 1);

  return ({term, translation}) => {
    const key = keyOf(term);
    const candidates = byTerm.get(key) ?? nounsOf(key);
    if (!candidates) {
      return undefined;
    }
    const meant = senseWordsOf(translation);
    const agreeing = candidates.filter(word =>
      senseWordsOf(shownSenseOf(word)).some(sense => meant.includes(sense)),
    );
    // English that we know, and that is not this word's, names another sense.
    const likely =
      agreeing.length > 0 || meant.some(sense => english.has(sense))
        ? agreeing
        : candidates.filter(isPlain);
    return likely.length === 1 ? likely[0] : undefined;
  };
};
