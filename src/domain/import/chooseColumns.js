import {languageIn} from './columnNames';

// The kinds of name, from the best for each side to the worst.
const FOR_TERM = [
  'italian',
  'word',
  'unnamed',
  'translation',
  'foreign',
  'english',
];
const FOR_TRANSLATION = [
  'translation',
  'english',
  'foreign',
  'word',
  'unnamed',
  'italian',
];

/** A column of mostly rare words, or of a related language, stays within this of 0. */
const CLEAR_ITALIANNESS = 0.25;
/** More than one known word gives. */
const ENOUGH_WORDS = 1.5;

const kindOf = ({name: {subject = 'unnamed'}}) =>
  FOR_TERM.includes(subject) ? subject : 'foreign';

// An empty column that is headed as the word stays the word, so that its rows say what they lack.
const isAside = column =>
  column.name.isAside ||
  (column.count === 0
    ? !['italian', 'word'].includes(kindOf(column))
    : column.isLabels && ['word', 'unnamed'].includes(kindOf(column)));

/** The column with the lowest costs, of which each outweighs those after it. The first wins a tie. */
const cheapest = (columns, ...costs) =>
  [...columns].sort(
    (a, b) => costs.map(cost => cost(a) - cost(b)).find(Boolean) ?? 0,
  )[0];

// "Italian sentence" comes after both "Italian" and "Word".
const rankIn = kinds => column =>
  kinds.indexOf(kindOf(column)) +
  (column.name.subject && column.name.isSentence ? 1.5 : 0);

const isClearlyMoreItalian = (column, than) => {
  const lead = column.italianness - than.italianness;
  const isExamples =
    column.wordsPerCell >= 3 && column.wordsPerCell > 2.5 * than.wordsPerCell;
  // A column that is headed Italian loses only when it is plainly English.
  const ceiling =
    kindOf(than) === 'italian' ? -CLEAR_ITALIANNESS : column.italianness / 3;
  return (
    column.italianness > 0 &&
    than.italianness < ceiling &&
    lead >= CLEAR_ITALIANNESS &&
    lead * column.count >= ENOUGH_WORDS &&
    !isExamples
  );
};

const termAmong = columns => {
  const named = cheapest(columns, isAside, rankIn(FOR_TERM));
  return (
    columns.find(
      column => !isAside(column) && isClearlyMoreItalian(column, named),
    ) ?? named
  );
};

// `GRAH-tsee-eh` has its stress in capitals, which the word has not, and is no English.
const respells = (column, term) =>
  column.hasCapitals &&
  !term.hasCapitals &&
  column.italianness > -2 * CLEAR_ITALIANNESS;

// Of two unnamed columns, one in Italian holds forms or examples.
const translationAmong = (columns, term) =>
  cheapest(
    columns.filter(column => column !== term),
    isAside,
    rankIn(FOR_TRANSLATION),
    column => column.italianness > 2 * CLEAR_ITALIANNESS,
    column => respells(column, term),
  );

/** A phrasebook names two languages in each row, and has the Italian on either side. */
const phrasebookColumns = (languages, texts, rows) => {
  const counts = languages.map(
    ({index}) =>
      rows.filter(row => languageIn(row.cells[index]) === 'italian').length,
  );
  if (
    languages.length !== 2 ||
    texts.length < 2 ||
    counts[0] + counts[1] === 0
  ) {
    return null;
  }
  const [italian, other] = counts[0] >= counts[1] ? [0, 1] : [1, 0];
  return {
    termColumn: texts[italian].index,
    translationColumn: texts[other].index,
    languageColumns: [languages[italian].index, languages[other].index],
  };
};

/** The `termColumn` and `translationColumn` to start with. Either is undefined if no column will do. */
export const chooseColumns = (columns, rows) => {
  // Two columns of languages and nothing else are a lesson on nationalities.
  const languages =
    columns.length > 2 ? columns.filter(column => column.isLanguages) : [];
  const texts = columns.filter(
    column => !column.isNumbers && !languages.includes(column),
  );
  const term = termAmong(texts);
  // In a file of two columns, figures translate `uno,1`. Those of `1,cane` only count the rows.
  const translation =
    translationAmong(texts, term) ??
    columns.find(
      column =>
        column.isNumbers &&
        (column.name.subject ||
          (columns.length === 2 && column.index > term?.index)),
    );
  return (
    phrasebookColumns(languages, texts, rows) ?? {
      termColumn: term?.index,
      translationColumn: translation?.index,
    }
  );
};
