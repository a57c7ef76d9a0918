import Papa from 'papaparse';
import {EXPORT_HEADER, unguardFormulas} from '../../domain/import/listCsv';
import {MAX_COLUMNS} from '../../domain/import/limits';
import {addRow, holdsPair, mostly} from '../../domain/import/table';
import {cleanText} from '../../domain/text';
import {htmlToText, looksLikeHtml, shieldEntities} from './html';
import {readPreamble} from './preamble';
import {SEPARATORS, separatorsIn} from './separators';

const MAX_ROW_LENGTH = 20000;
const BARE_SEPARATORS = /^[\s,;|]*(?:"\s*"(?:[\s,;|]+|$))*$/;
const TABLE_RULE = /^(?=.*---)[|: -]+$/;
const LIST_MARK = /^\s*(?:\d+[.)]|[-*•–]) +(?=\S)/;

const isBlank = line =>
  !line || TABLE_RULE.test(line) || BARE_SEPARATORS.test(cleanText(line));

const hasOddQuotes = line =>
  line.includes('"') && line.split('"').length % 2 === 0;

/** Gives a function from the text of one row to its cells, or to null if its quotes are broken. */
const cellSplitter = separator => {
  const mark = separator.replace('|', '\\|');
  // papaparse takes the quotes of `a, "b, c"` for text, because of the space.
  const paddedCell = new RegExp(
    `(^|${mark}) *("[^"]*(?:""[^"]*)*") *(?=${mark}|$)`,
    'g',
  );
  return text => {
    if (!text.includes('"')) {
      return text.split(separator);
    }
    const {data, errors} = Papa.parse(text.replace(paddedCell, '$1$2'), {
      delimiter: separator,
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

const readRows = (lines, start, split, textOf) => {
  const rows = [];
  let index = start;
  while (index < lines.length) {
    if (isBlank(lines[index])) {
      index += 1;
      continue;
    }
    const {cells, problem, lineCount} = readRow(lines, index, split);
    addRow(rows, {line: index + 1, cells: cells.map(textOf), problem});
    index += lineCount;
  }
  return rows;
};

/** In a numbered or bulleted list, the marks are no part of the words. */
const withoutListMarks = rows =>
  mostly(rows.filter(holdsPair), ({cells}) => LIST_MARK.test(cells[0]))
    ? rows.map(({cells: [first, ...others], ...row}) => ({
        ...row,
        cells: [first.replace(LIST_MARK, ''), ...others],
      }))
    : rows;

export const parseCsv = text => {
  const lines = text.split(/\r\n|\r|\n/);
  const preamble = readPreamble(lines);
  const body = lines.slice(preamble.lineCount).join('\n');
  const isOwnExport = lines[0] === EXPORT_HEADER;
  const {likeliest, found} = separatorsIn(body);
  const first = isOwnExport ? ',' : (preamble.separator ?? likeliest);

  const splitBy = separator => {
    const split = cellSplitter(separator);
    const isHtml =
      !isOwnExport && (preamble.isHtml ?? looksLikeHtml(body, separator));
    // An entity's own semicolon parts no cells.
    const rowLines =
      isHtml && separator === ';' ? lines.map(shieldEntities) : lines;
    const rowsOf = textOf =>
      readRows(rowLines, preamble.lineCount, split, textOf);
    return {
      rows: isOwnExport
        ? rowsOf(unguardFormulas)
        : withoutListMarks(rowsOf(isHtml ? htmlToText : String)),
      separator,
      separators: SEPARATORS.filter(
        ({value, isUsual}) =>
          isUsual || value === first || found.includes(value),
      ),
      splitBy,
      isOwnExport,
      preamble: lines
        .slice(0, preamble.lineCount)
        .join(' ')
        .slice(0, MAX_ROW_LENGTH),
      labels: readRow([preamble.columnNames], 0, split).cells.slice(
        0,
        MAX_COLUMNS,
      ),
      metadataColumns: preamble.metadataColumns,
    };
  };
  return splitBy(first);
};
