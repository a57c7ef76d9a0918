import {frontOf} from '../words';

/** A word in Italian, as a card shows it. */
export const italianOf = (word, grammar) => {
  const text = frontOf(word);
  return {text, lang: 'it', stress: grammar.stressIn(word, text)};
};

export const englishOf = word => ({text: word.translation});
