// A table is `{rows: [{line, cells, problem?}], labels?, metadataColumns?, sheetCount?}`.
// It holds no blank rows, and `cells` may have holes.

import {
  MAX_COLUMNS,
  MAX_HEADING_ROWS,
  MAX_ROWS,
  tooManyColumns,
  tooManyRows,
} from './limits';

// Far past what a word may hold, so a clipped cell is still reported as too long.
const MAX_CELL_LENGTH = 1000;

export const isFilled = cell => Boolean(cell?.trim());

/** Adds a row, and stops a reader as soon as it passes a limit. */
export const addRow = (rows, row) => {
  const cells = row.cells
    .slice(0, MAX_COLUMNS)
    .map(cell => cell.slice(0, MAX_CELL_LENGTH));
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
    cells.forEach((cell, index) => isFilled(cell) && indexes.add(index));
  }
  return [...indexes].sort((a, b) => a - b);
};
