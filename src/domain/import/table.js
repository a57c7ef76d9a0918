// A table is `{rows: [{line, cells, problem?}]}`. It holds no blank rows, and `cells` may have holes.
// A workbook adds `sheetCount`. Text adds `separator`, `separators` to choose from, `splitBy(separator)`,
// `isOwnExport`, and what its first lines declare: `preamble`, `labels` and `metadataColumns`.

import {cleanText} from '../text';
import {
  MAX_COLUMNS,
  MAX_HEADING_ROWS,
  MAX_ROWS,
  tooManyColumns,
  tooManyRows,
} from './limits';

// Far past what a word may hold, so a clipped cell is still reported as too long.
const MAX_CELL_LENGTH = 1000;

export const isFilled = cell => Boolean(cell && cleanText(cell));

/** A count, an amount, a date or a time. */
export const isNumber = (cell = '') => /^\s*[#+-]?\d[\d\s.,:/%)-]*$/.test(cell);

/** Whether a row has cells enough for a word and a translation. */
export const holdsPair = ({cells}) => cells.filter(isFilled).length > 1;

/** Whether nearly all items pass, since a few odd cells do not change what a column is. */
export const mostly = (items, passes) =>
  items.length > 0 && items.filter(passes).length >= items.length * 0.8;

export const meanOf = (items, measure) =>
  items.reduce((sum, item) => sum + measure(item), 0) / (items.length || 1);

/** Adds a row, and stops a reader as soon as it passes a limit. */
export const addRow = (rows, row) => {
  const cells = row.cells
    .slice(0, MAX_COLUMNS)
    .map(cell =>
      cell.length > MAX_CELL_LENGTH
        ? cleanText(cell).slice(0, MAX_CELL_LENGTH)
        : cell,
    );
  if (row.cells.slice(MAX_COLUMNS).some(isFilled)) {
    throw tooManyColumns();
  }
  rows.push({...row, cells});
  if (rows.length > MAX_ROWS + MAX_HEADING_ROWS) {
    throw tooManyRows();
  }
};

/** The indexes of the columns that hold anything, in order. */
export const filledColumns = rows => {
  const indexes = new Set();
  for (const {cells} of rows) {
    cells.forEach(
      (cell, index) =>
        !indexes.has(index) && isFilled(cell) && indexes.add(index),
    );
  }
  return [...indexes].sort((a, b) => a - b);
};
