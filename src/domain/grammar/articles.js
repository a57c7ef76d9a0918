// The genders and numbers that each article can stand before.
const AGREEMENT = {
  il: ['m'],
  lo: ['m'],
  un: ['m'],
  uno: ['m'],
  la: ['f'],
  una: ['f'],
  "un'": ['f'],
  "l'": ['m', 'f'],
  i: ['m plural'],
  gli: ['m plural'],
  le: ['f plural'],
};

const LEADING_ARTICLE = /^(?:(il|lo|la|i|gli|le|un[oa]?) |(l'|un') ?)(.+)$/;

/** "le uova" as `{text: 'uova', agreement: ['f plural']}`. Null when no lower-case article leads. */
export const splitArticle = phrase => {
  const [, whole, elided, text] = LEADING_ARTICLE.exec(phrase) ?? [];
  return text ? {text, agreement: AGREEMENT[whole ?? elided]} : null;
};

export const withFeminineArticle = noun =>
  /^[aeiou]/.test(noun) ? `l'${noun}` : `la ${noun}`;
