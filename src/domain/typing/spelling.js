// How typed text is compared.
import {cleanText, foldForSearch} from '../text';

/** Lower case, with one shape of apostrophe, no punctuation, and single spaces between words. */
export const tidy = text =>
  cleanText(text)
    .toLowerCase()
    .replace(/[’‘ʼ`´′]/g, "'")
    .replace(/[^\p{L}\p{N}']+/gu, ' ')
    .replace(/ ?' ?/g, "'")
    .trim();

const spelling = text => tidy(text).replace(/ /g, '');

const letters = text => foldForSearch(spelling(text)).replace(/'/g, '');

/** The first of `answers` that `typed` spells. Case, spaces and punctuation do not count. */
export const findSpelt = (answers, typed) => {
  const wanted = spelling(typed);
  return answers.find(answer => spelling(answer) === wanted);
};

/** The first of `answers` that `typed` would spell but for accents and apostrophes. */
export const findUnaccented = (answers, typed) => {
  const wanted = letters(typed);
  return answers.find(answer => letters(answer) === wanted);
};

const accentedIn = text => tidy(text).match(/[àèéìòóù]/g) ?? [];

/** Names what parts `typed` from an `answer` with the same letters. */
export const describeAccent = (answer, typed) => {
  const wanted = accentedIn(answer);
  if (wanted.join() === accentedIn(typed).join()) {
    return wanted.length > 0 && !(answer + typed).match(/['’]/)
      ? 'the accent is on another letter'
      : 'mind the apostrophe';
  }
  return wanted.length > 0
    ? `mind the accent on ${wanted.join(' and ')}`
    : 'it has no accent';
};
