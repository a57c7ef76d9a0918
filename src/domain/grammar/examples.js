import {formsOf} from './forms.js';
import {partsOf} from './parts.js';

const PRONOUNS = '(?:[mtscv]i|(?:[mtscv]e|glie)?(?:l[oaie]|ne)|gli)';

const isLetter = character => /[a-zà-ÿ]/.test(character ?? '');

/** Where `text` stands in `sentence` as whole words. */
const spanOf = (sentence, text) => {
  for (
    let start = sentence.indexOf(text);
    start >= 0;
    start = sentence.indexOf(text, start + 1)
  ) {
    const end = start + text.length;
    if (
      !isLetter(sentence[start - 1]) &&
      !(isLetter(text.at(-1)) && isLetter(sentence[end]))
    ) {
      return [start, end];
    }
  }
  return null;
};

/** The words of `sentence` that are this word with pronouns on its end: aiutarmi, dimmi, eccolo. */
const withPronouns = (word, forms, sentence) => {
  let hosts = word.pos === 'adverb' && word.term === 'ecco' ? ['ecco'] : [];
  let tail = '';
  if (word.pos === 'verb') {
    const parts = partsOf(word);
    tail = parts.tail.toLowerCase();
    hosts = [
      parts.infinitive.toLowerCase().replace(/r+e$/, 'r'),
      ...forms
        .filter(form => form.tense === 'imperativo' || form.label === 'gerund')
        .map(({text}) =>
          text.slice(0, text.length - tail.length).replace(/'$/, '[mtclnv]?'),
        ),
    ];
  }
  return hosts.length
    ? (sentence.match(
        new RegExp(
          `(?:${hosts.join('|')})${PRONOUNS}?${tail}(?![a-zà-ÿ])`,
          'g',
        ),
      ) ?? [])
    : [];
};

/** A form short of its last vowel: dov'è, signor Rossi, aver fame. */
const clipped = text => [
  text.replace(/[aeio]$/, "'"),
  text.replace(/([aeiou][lnr])[eo]( |$)/, '$1$2'),
];

const longestIn = (sentence, texts) =>
  texts
    .map(text => spanOf(sentence, text))
    .filter(Boolean)
    .sort((a, b) => b[1] - b[0] - (a[1] - a[0]))[0];

/** `[start, end]` of the longest form of the word in its Italian example, or null. */
export const findInExample = word => {
  if (!word.example) {
    return null;
  }
  const sentence = word.example.it.toLowerCase();
  const forms = formsOf(word);
  const texts = forms.map(({text}) =>
    text.toLowerCase().replace(/[?!…]+$/, ''),
  );
  return (
    longestIn(sentence, [...texts, ...withPronouns(word, forms, sentence)]) ??
    longestIn(sentence, texts.flatMap(clipped)) ??
    null
  );
};
