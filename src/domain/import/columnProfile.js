import {cleanText} from '../text';
import {languageIn, nameIn} from './columnNames';
import {isNumber, meanOf, mostly} from './table';
import {italianness, wordsOf} from './vocabulary';

const GRAMMAR_LABEL =
  /^\(?([mfnv]|m\/f|[sn][mf]|masc(uline)?|fem(inine)?|noun|verb|adj(ective)?|adv(erb)?|phrase|nome|sostantivo|verbo|agg(ettivo)?|[abc][12]|il|l[oae'’]|i|gli)\.?\)?$/i;
const SOUND_OR_LINK =
  /^(\/.*\/|\[.*\]|https?:.*|.*\.(mp3|wav|ogg|jpe?g|png))$/i;
const SYLLABLE_IN_CAPITALS = /[A-Z]{2}/;

/** What a column's `name` and its cells in `rows` say that it holds. */
export const profileOf = (index, name, rows, vocabulary) => {
  const cells = rows
    .map(row => cleanText(row.cells[index] ?? ''))
    .filter(Boolean);
  const variety = new Set(cells).size;
  // A category repeats itself, or is written only where it changes.
  const repeats = variety <= rows.length / 3;
  return {
    index,
    name: nameIn(name),
    count: cells.length,
    isNumbers: mostly(cells, isNumber),
    isLanguages: (repeats || variety <= 3) && mostly(cells, languageIn),
    isLabels:
      repeats ||
      mostly(
        cells,
        cell => GRAMMAR_LABEL.test(cell) || SOUND_OR_LINK.test(cell),
      ),
    // A word of one syllable is often respelt without them.
    hasCapitals: meanOf(cells, cell => SYLLABLE_IN_CAPITALS.test(cell)) > 0.5,
    wordsPerCell: meanOf(cells, cell => wordsOf(cell).length),
    italianness: meanOf(cells, cell => italianness(cell, vocabulary)),
  };
};
