import {formsOf} from './grammar';
import {foldForSearch, searchKey} from './text';
import {frontOf} from './words';

// Each form and sense has a line of its own, so that a whole one can be told from a part.
const linesOf = word => {
  const senses = word.translation.split(/[,;] /);
  const lines = [
    frontOf(word),
    ...formsOf(word).map(form => form.text),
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
