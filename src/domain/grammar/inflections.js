import {withFeminineArticle} from './articles.js';
import {markedTermOf} from './parts.js';
import {pluralsOf} from './plurals.js';
import {WORDS, listedStress, markIn, marksOf} from './stress.js';

const wordsIn = text => text?.toLowerCase().match(WORDS) ?? [];

/** The singular of each word of a plural that the content's `stress` need not list. */
const singularsOf = word => {
  const {plural, femininePlural} = pluralsOf(word);
  const pairs = [
    [word.pos === 'noun' ? undefined : plural, word.term],
    [femininePlural, word.feminine ?? word.term],
  ];
  return new Map(
    pairs.flatMap(([many, one]) =>
      wordsIn(many).map((each, at) => [each, wordsIn(one)[at]]),
    ),
  );
};

/** The indexes of the vowels to mark in `text`: the word's front, or a form that is not conjugated. */
export const stressIn = (word, text) => {
  const source =
    word.pos === 'verb'
      ? {stress: markedTermOf(word).match(WORDS).join(' ')}
      : word;
  if (!source.stress) {
    return [];
  }
  const singulars = singularsOf(word);
  return marksOf(text, each => {
    const lower = each.toLowerCase();
    return markIn(
      listedStress(source, lower) ??
        listedStress(source, singulars.get(lower)) ??
        '',
    );
  });
};

/** The small table of a word that is not a verb, as `[{label, form, stress}]`. A noun's forms have their articles. */
export const inflectionsOf = word => {
  const {feminine, forms = []} = word;
  const {plural, femininePlural} = pluralsOf(word);
  const isNoun = word.pos === 'noun';
  return [
    ['plural', plural],
    ['feminine', isNoun && feminine ? withFeminineArticle(feminine) : feminine],
    [
      'feminine plural',
      isNoun && femininePlural ? `le ${femininePlural}` : femininePlural,
    ],
    ...forms,
  ]
    .filter(([, form]) => form)
    .map(([label, form]) => ({label, form, stress: stressIn(word, form)}));
};
