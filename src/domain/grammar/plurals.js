import {listedStress} from './stress.js';

// The first match wins. A capital is a stress that the content lists: simpAtico, restIo.
const ENDINGS = [
  [/([AEIOU].*[^aeiou][aeiou]+c)o$/, '$1i'],
  [/([cg])o$/, '$1hi'],
  [/([cg])a$/, '$1he'],
  [/([^aeiouAEIOU][cg])ia$/, '$1e'],
  [/i?o$|e$/, 'i'],
  [/a$/, 'e'],
];

const pluralOfWord = (word, singular) => {
  const marked = listedStress(word, singular) ?? singular;
  const [ending, plural] =
    ENDINGS.find(([pattern]) => pattern.test(marked)) ?? [];
  return ending ? marked.replace(ending, plural).toLowerCase() : singular;
};

/** In a phrase, the words before a preposition change: "figlie uniche", "datrici di lavoro". */
const pluralOf = (word, singular) => {
  const [, changing, rest] = /^(.*?)((?: (?:di|a|da|in) | d').*)?$/.exec(
    singular,
  );
  return (
    changing
      .split(' ')
      .map(each => pluralOfWord(word, each))
      .join(' ') + (rest ?? '')
  );
};

const adjectivePlurals = word => {
  const {term, feminine} = word;
  if (term.endsWith('ista')) {
    return [`${term.slice(0, -1)}i`, pluralOf(word, term)];
  }
  return [pluralOf(word, term), feminine && pluralOf(word, feminine)];
};

/** The `plural` and `femininePlural` of a word that is not a verb, stored or by rule. Only a noun's `plural` has an article. */
export const pluralsOf = word => {
  const [plural, femininePlural] =
    word.pos === 'adjective' && !word.invariable
      ? adjectivePlurals(word)
      : [
          undefined,
          word.pos === 'noun' && word.feminine
            ? pluralOf(word, word.feminine)
            : undefined,
        ];
  return {
    plural: word.plural ?? (plural === word.term ? undefined : plural),
    femininePlural: word.femininePlural ?? femininePlural,
  };
};
