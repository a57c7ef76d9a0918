import {languageIn, nameIn} from './columnNames';
import {MAX_HEADING_ROWS} from './limits';
import {holdsPair, isFilled, isNumber, mostly} from './table';

const ROWS_COMPARED = 10;

const differ = (names, key) => new Set(names.map(name => name[key])).size > 1;

/** The names in a row, less those that fill their column, like the languages of a phrasebook. */
const namesIn = ({cells}, others) => {
  const isWide = cells.filter(isFilled).length > 2;
  const isValue = (cell, column) =>
    mostly(others, row => row.cells[column] === cell) ||
    (isWide &&
      languageIn(cell) &&
      mostly(others, row => languageIn(row.cells[column])));
  return cells.flatMap((cell, column) =>
    isFilled(cell)
      ? [{cell, ...nameIn(isValue(cell, column) ? '' : cell)}]
      : [],
  );
};

// Two different things, so `parola,word` and `inglese,English` stay words.
const namesBothSides = ({names}) =>
  differ(
    names.filter(name => name.isKnown && name.subject),
    'subject',
  );

/** Signs that are good enough only in the first row. */
const looksLikeHeader = ({row: {cells}, names, others}) => {
  // A short code is also a word, as `it` and `de` are.
  const languages = names.filter(
    name => name.language && name.cell.trim().length > 3,
  );
  const isAllKnown =
    names.every(name => name.isKnown) && differ(names.slice(0, 2), 'sense');
  const namesOneLanguage =
    languages.length === 1 &&
    languages[0].isKnown &&
    (languages[0].language === 'italian' ||
      (names[0].isKnown && !names[0].language));
  const headsNumbers =
    names.length > 2 &&
    isFilled(cells[0]) &&
    !isNumber(cells[0]) &&
    mostly(others, row => isNumber(row.cells[0]));
  const isCounted = /^,?0,1(,\d+)*$/.test(cells.join());
  return (
    isAllKnown ||
    namesOneLanguage ||
    differ(languages, 'language') ||
    headsNumbers ||
    isCounted
  );
};

/** The row that names the columns, if the table has one. */
export const findHeader = ({rows, metadataColumns = {}}) => {
  const fieldsOf = row => ({
    cells: row.cells.map((cell, column) =>
      metadataColumns[column] ? '' : cell,
    ),
  });
  const pairs = rows
    .slice(0, MAX_HEADING_ROWS + ROWS_COMPARED)
    .filter(holdsPair);
  const candidates = pairs
    .filter(row => rows.indexOf(row) < MAX_HEADING_ROWS)
    .map(row => {
      const others = pairs.filter(other => other !== row);
      return {row, others, names: namesIn(fieldsOf(row), others)};
    });
  return (
    candidates.find(namesBothSides) ??
    candidates.slice(0, 1).find(looksLikeHeader)
  )?.row;
};
