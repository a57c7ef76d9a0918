import {searchKey} from './text';
import {formsOf} from './words';

// Each form and sense stands between bars, so that a whole one can be told from a part.
const keysOf = word => {
  const senses = word.translation.split(/[,;] /);
  const bareVerbs = senses
    .filter(sense => sense.startsWith('to '))
    .map(sense => sense.slice(3));
  return searchKey(
    `| ${[...formsOf(word), ...senses, ...bareVerbs].join(' | ')} | ${word.translation}`,
  );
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
    index ??= words.map(keysOf);
    const patterns = [`| ${key} |`, ` ${key} `, ` ${key}`, key];
    const ranks = patterns.map(() => []);
    index.forEach((keys, position) => {
      if (keys.includes(key)) {
        const rank = patterns.findIndex(pattern => keys.includes(pattern));
        ranks[rank].push(words[position]);
      }
    });
    return ranks.flat();
  };
};
