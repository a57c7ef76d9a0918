import {perfectsOf, spokenForm} from './conjugation';
import {foldForSearch, searchKey} from './text';
import {formsOf} from './words';

// "sono andato/a" is typed as "sono andato" or "sono andata".
const typedPerfects = verb =>
  perfectsOf(verb)
    .flatMap(({rows}) => rows)
    .flatMap(({form}) => [spokenForm(form), form.replace(/.\//, '')]);

// Each form and sense has a line of its own, so that a whole one can be told from a part.
const linesOf = word => {
  const senses = word.translation.split(/[,;] /);
  const lines = [
    ...formsOf(word),
    ...(word.present ? typedPerfects(word) : []),
    ...senses,
    ...senses.map(sense => sense.replace(/^to /, '')),
    word.translation,
  ];
  return foldForSearch(`\n ${lines.join(' \n ')} \n`);
};

/**
 * Returns a search over `words` in both languages that ignores case and accents.
 * Whole forms and senses rank first, then whole words, starts of words and other matches.
 */
export const createSearch = words => {
  let index;
  return query => {
    const key = searchKey(query);
    if (!key) {
      return words;
    }
    index ??= words.map(linesOf);
    const patterns = [`\n ${key} \n`, ` ${key} `, ` ${key}`, key];
    const ranks = patterns.map(() => []);
    index.forEach((lines, position) => {
      if (lines.includes(key)) {
        const rank = patterns.findIndex(pattern => lines.includes(pattern));
        ranks[rank].push(words[position]);
      }
    });
    return ranks.flat();
  };
};
