import {cleanText} from '../text';
import {columnsNamedBy} from './header';
import {MAX_HEADING_ROWS} from './limits';
import {filledColumns, isFilled} from './table';

const headerOf = ({rows, metadataColumns = {}}) =>
  rows.slice(0, MAX_HEADING_ROWS).find(({cells}, index) => {
    const named = Object.values(columnsNamedBy(cells) ?? {});
    // Some exports name the languages on every row, beside the words.
    const repeats = column =>
      [rows[index - 1], rows[index + 1]].some(
        row => row?.cells[column] === cells[column],
      );
    return (
      named.length > 0 &&
      !named.some(column => metadataColumns[column]) &&
      !named.every(repeats)
    );
  });

/** The rows that should be words: all but the header, its repeats and the titles above it. */
export const wordRowsOf = table => {
  const {rows} = table;
  const header = headerOf(table);
  if (!header) {
    return rows;
  }
  const isHeader = ({cells}) =>
    header.cells.every((cell, index) => cell === cells[index]);
  // Two cells above the header may be a word, so they are listed and not dropped.
  const above = rows
    .filter(row => row.line < header.line)
    .filter(row => row.cells.filter(isFilled).length > 1)
    .map(row => ({...row, problem: 'Above the header'}));
  const below = rows.filter(row => row.line > header.line && !isHeader(row));
  return [...above, ...below];
};

/** The columns that the learner can choose from, and the two to start with. */
export const layoutOf = table => {
  const {rows, labels = [], metadataColumns = {}} = table;
  const header = headerOf(table);
  const names = header?.cells ?? labels;
  const body = header ? rows.filter(row => row.line > header.line) : rows;
  const indexes = filledColumns([{cells: names}, ...body]);
  const [termColumn, translationColumn] = indexes.filter(
    index => !metadataColumns[index],
  );
  return {
    columns: indexes.map(index => ({
      index,
      label:
        cleanText(names[index] ?? '') ||
        (metadataColumns[index] ?? `Column ${index + 1}`),
    })),
    termColumn,
    translationColumn,
    ...columnsNamedBy(names),
  };
};
