// Inside the grammar, as in the content's `stress` field, a capital is the stressed vowel: "pArlano".

const VOWEL_GROUPS = /[aeiouàèéìòóù]+/gi;
export const WORDS = /[a-zà-ÿ]+/gi;

export const markAt = (word, index) =>
  word.slice(0, index) +
  word.charAt(index).toUpperCase() +
  word.slice(index + 1);

export const markIn = marked => marked.search(/[AEIOU]/);

/** The entry of a word's `stress` field that spells `text`, if there is one. */
export const listedStress = (word, text) =>
  word.stress?.split(' ').find(entry => entry.toLowerCase() === text);

/** Where a stem's last syllable has its vowel. The i of studi- and the u of segu- only glide. */
export const lastVowelOf = stem => {
  const found = /([aeiou]+)[^aeiou]*$/.exec(stem.replace(/i$|([gq])u$/, '$1'));
  if (!found) {
    return stem.length;
  }
  const open = found[1].search(/[aeo]/);
  return found.index + (open < 0 ? found[1].length - 1 : open);
};

/** A reader expects the stress in the next-to-last group of vowels, and has no choice if there is one group. */
const surprises = (word, index) =>
  word.match(VOWEL_GROUPS).length > 1 &&
  word.slice(index).match(VOWEL_GROUPS).length !== 2;

/** The indexes of `text` worth marking, given where each of its words is stressed (-1 for "as expected"). */
export const marksOf = (text, stressOf = markIn) =>
  [...text.matchAll(WORDS)].flatMap(({0: word, index: start}) => {
    const index = stressOf(word);
    return index >= 0 && surprises(word, index) ? [start + index] : [];
  });
