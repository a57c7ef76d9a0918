import {cleanText, termKey} from '../text';
import {wordSchema} from '../validation';
import {languageIn} from './columnNames';
import {fitRow} from './rowWidth';
import {filledColumns, isFilled} from './table';

/** A row's word and translation, and the `problem` that its place in the file gives it. */
const wordIn = ({line, cells, problem}, layout) => {
  const {header, termColumn, translationColumn, languageColumns = []} = layout;
  const pair = [termColumn, translationColumn].map(column =>
    cleanText(cells[column] ?? ''),
  );
  const languages = languageColumns.map(column => languageIn(cells[column]));
  const [term, translation] =
    languages.indexOf('italian') === 1 ? pair.reverse() : pair;
  const misplaced =
    (line < header?.line && 'Above the header') ||
    (languages.length > 0 &&
      !languages.includes('italian') &&
      'Neither language is Italian');
  return {term, translation, problem: problem || misplaced};
};

const headingOf = (kind, line, cells) => ({
  kind,
  line,
  text: cleanText(cells.filter(isFilled).map(cleanText).join(' · ')),
});

/**
 * Gives every row of a table a `kind`: valid, invalid, header or title. `takenKeys` holds the term
 * keys of the target list.
 */
export const checkRows = (table, layout, takenKeys) => {
  const {
    headings,
    termColumn,
    translationColumn,
    languageColumns = [],
  } = layout;
  const seenKeys = new Set(takenKeys);
  const schema = wordSchema(seenKeys);
  const valid = [];
  const validRows = [];

  const check = fitted => {
    const {problem: rowProblem, ...word} = wordIn(fitted, layout);
    const problem =
      rowProblem || schema.safeParse(word).error?.issues[0].message;
    if (!problem) {
      seenKeys.add(termKey(word.term));
      valid.push(word);
      validRows.push(fitted);
    }
    return {
      kind: problem ? 'invalid' : 'valid',
      line: fitted.line,
      ...word,
      problem,
    };
  };
  const rows = table.rows.map(row =>
    headings.has(row)
      ? headingOf(headings.get(row), row.line, row.cells)
      : check(fitRow(row, table.separator, layout)),
  );

  const used = [termColumn, translationColumn, ...languageColumns];
  return {
    rows: isFilled(table.preamble)
      ? [headingOf('title', 0, [table.preamble]), ...rows]
      : rows,
    valid,
    invalidCount: rows.length - headings.size - valid.length,
    ignoredColumns: filledColumns(validRows).filter(
      index => !used.includes(index),
    ).length,
  };
};
