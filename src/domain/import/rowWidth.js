// People who type a list seldom quote a comma or a dash in a translation, so such a row has too many cells.
import {isFilled} from './table';

const NEVER_IN_TEXT = ['\t', '|'];

const isSpaced = cell => cell.startsWith(' ');

// In `prego,please, welcome` the space shows the second comma to be punctuation.
const widthOf = ({cells}) =>
  isSpaced(cells[1])
    ? cells.length
    : cells.filter((cell, index) => index < 2 || !isSpaced(cell)).length;

/** How many cells a row should have: as many as most rows, and no fewer than the header. */
export const usualWidth = ({separator}, header, pairs) => {
  if (!separator || NEVER_IN_TEXT.includes(separator)) {
    return Infinity;
  }
  const counts = [0];
  for (const width of pairs.map(widthOf)) {
    counts[width] = (counts[width] ?? 0) + 1;
  }
  const commonest = counts.lastIndexOf(Math.max(...Object.values(counts)));
  return Math.max(commonest, header?.cells.length ?? 0);
};

const joinSpaced = (cells, separator) =>
  cells.reduce(
    (joined, cell, index) =>
      index > 0 && isSpaced(cell)
        ? [...joined.slice(0, -1), joined[joined.length - 1] + separator + cell]
        : [...joined, cell],
    [],
  );

/** A row with its surplus cells put back where they belong, or with a problem if that is unclear. */
export const fitRow = (
  row,
  separator,
  {width, termColumn, translationColumn},
) => {
  const {cells} = row;
  if (
    Math.max(termColumn, translationColumn) >= width ||
    !cells.slice(width).some(isFilled)
  ) {
    return row;
  }
  const joined = joinSpaced(cells, separator);
  if (joined.length === width) {
    return {...row, cells: joined};
  }
  if (translationColumn === width - 1) {
    const translation = cells
      .slice(translationColumn)
      .filter(isFilled)
      .join(separator);
    return {...row, cells: [...cells.slice(0, translationColumn), translation]};
  }
  return {...row, problem: row.problem ?? 'More cells than the other rows'};
};
