import {cleanText} from '../text';
import {chooseColumns} from './chooseColumns';
import {profileOf} from './columnProfile';
import {findHeader} from './header';
import {MAX_HEADING_ROWS} from './limits';
import {usualWidth} from './rowWidth';
import {filledColumns, holdsPair, isFilled} from './table';

const SAMPLE_ROWS = 200;

const sampleOf = rows => {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  return rows.filter((_, index) => index % step === 0);
};

/** Lone cells at the top. With no header after it, `vino,` is rather a word that lacks its translation. */
const titlesOf = (rows, header, {termColumn, translationColumn}) => {
  const start = header ? rows.indexOf(header) : rows.findIndex(holdsPair);
  const standsApart = ({cells}) =>
    cells.length === 1 ||
    rows[start].line > rows[start - 1].line + 1 ||
    ![cells[termColumn], cells[translationColumn]].some(isFilled);
  return rows
    .slice(0, start < MAX_HEADING_ROWS ? Math.max(start, 0) : 0)
    .filter(row => !row.problem && row.cells.filter(isFilled).length === 1)
    .filter(row => header || standsApart(row));
};

const repeatsOf = ({rows, isOwnExport}, header) =>
  isOwnExport
    ? [header]
    : rows.filter(({cells}) =>
        header.cells.every((cell, index) => cell === cells[index]),
      );

const layoutUnder = (header, table, choose) => {
  const {rows, labels = [], metadataColumns = {}} = table;
  const names = header?.cells ?? labels;
  const headers = new Set(header ? repeatsOf(table, header) : []);
  const body = rows.filter(
    row => row.line > (header?.line ?? 0) && !headers.has(row),
  );
  const pairs = body.filter(holdsPair);
  const indexes = filledColumns([{cells: names}, ...body]);
  const choice = choose(
    indexes.filter(index => !metadataColumns[index]),
    names,
    pairs.length > 0 ? pairs : body,
  );
  return {
    ...choice,
    header,
    headings: new Map([
      ...titlesOf(rows, header, choice).map(row => [row, 'title']),
      ...[...headers].map(row => [row, 'header']),
    ]),
    width: usualWidth(table, header, pairs),
    columns: indexes.map(index => ({
      index,
      label:
        cleanText(names[index] ?? '') ||
        (metadataColumns[index] ?? `Column ${index + 1}`),
    })),
  };
};

/**
 * How to read a table: its `header` row, the `headings` that are no words, the `columns` to choose
 * from, and the `termColumn` and `translationColumn` to start with.
 */
export const layoutOf = (table, vocabulary) => {
  const header = table.isOwnExport ? table.rows[0] : findHeader(table);
  const choose = (indexes, names, rows) => {
    if (table.isOwnExport) {
      return {termColumn: 0, translationColumn: 1};
    }
    const sample = sampleOf(rows);
    return chooseColumns(
      indexes.map(index => profileOf(index, names[index], sample, vocabulary)),
      sample,
    );
  };
  return {
    ...layoutUnder(header, table, choose),
    firstRow: header ?? table.rows.find(holdsPair),
  };
};

/** The same choice of columns, with the first row taken as a header or as a word. */
export const withHeader = (table, layout, hasHeader) =>
  layoutUnder(hasHeader ? layout.firstRow : undefined, table, () => layout);
