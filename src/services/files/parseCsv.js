import Papa from 'papaparse';
import {MAX_COLUMNS} from '../../domain/import/limits';
import {addRow} from '../../domain/import/table';
import {guessDelimiter} from './guessDelimiter';
import {htmlToText} from './htmlToText';
import {readPreamble} from './preamble';

const MAX_ROW_LENGTH = 20000;
const NO_CONTENT = /^[\s,;|"]*$/;

const hasOddQuotes = line =>
  line.includes('"') && line.split('"').length % 2 === 0;

/** Gives a function from the text of one row to its cells, or to null if its quotes are broken. */
const cellSplitter = delimiter => {
  // papaparse takes the quotes of `a, "b, c"` for text, because of the space.
  const paddedCell = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'g',
  );
  return text => {
    if (!text.includes('"')) {
      return text.split(delimiter);
    }
    const {data, errors} = Papa.parse(text.replace(paddedCell, '$1$2'), {
      delimiter,
      newline: '\n',
    });
    return errors.length === 0 && data.length === 1 ? data[0] : null;
  };
};

/** The lines from `start` to the one that would close its open quote. */
const quotedLines = (lines, start) => {
  let end = start + 1;
  while (end < lines.length && !hasOddQuotes(lines[end])) {
    end += 1;
  }
  return lines.slice(start, end + 1);
};

/** Reads one row. Parsing the whole text at once would let an open quote swallow the rows after it. */
const readRow = (lines, start, split) => {
  const line = lines[start];
  if (line.length > MAX_ROW_LENGTH) {
    return {cells: [line], problem: 'Row is too long', lineCount: 1};
  }
  const cells = split(line);
  if (cells) {
    return {cells, lineCount: 1};
  }
  const span = hasOddQuotes(line) ? quotedLines(lines, start) : [line];
  const text = span.join('\n');
  const spanCells = text.length <= MAX_ROW_LENGTH && split(text);
  return spanCells
    ? {cells: spanCells, lineCount: span.length}
    : {
        cells: split(line.replace(/"/g, '')),
        problem: 'Unclosed or stray quote',
        lineCount: 1,
      };
};

export const parseCsv = text => {
  const lines = text.split(/\r\n|\r|\n/);
  const preamble = readPreamble(lines);
  const split = cellSplitter(
    preamble.delimiter ??
      guessDelimiter(lines.slice(preamble.lineCount).join('\n')),
  );

  const rows = [];
  let index = preamble.lineCount;
  while (index < lines.length) {
    if (NO_CONTENT.test(lines[index]) && !hasOddQuotes(lines[index])) {
      index += 1;
      continue;
    }
    const {cells, problem, lineCount} = readRow(lines, index, split);
    addRow(rows, {
      line: index + 1,
      cells: preamble.isHtml ? cells.map(htmlToText) : cells,
      problem,
    });
    index += lineCount;
  }

  return {
    rows,
    labels: readRow([preamble.columnNames], 0, split).cells.slice(
      0,
      MAX_COLUMNS,
    ),
    metadataColumns: preamble.metadataColumns,
  };
};
