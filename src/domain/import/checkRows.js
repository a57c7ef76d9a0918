import {cleanText, termKey} from '../text';
import {wordSchema} from '../validation';
import {wordRowsOf} from './layoutOf';

/** Sorts a table's rows into words and problems. `takenKeys` holds the term keys of the target list. */
export const checkRows = (table, layout, takenKeys) => {
  const {columns, termColumn, translationColumn} = layout;
  const seenKeys = new Set(takenKeys);
  const schema = wordSchema(seenKeys);
  const valid = [];

  const rows = wordRowsOf(table).map(row => {
    const word = {
      term: cleanText(row.cells[termColumn] ?? ''),
      translation: cleanText(row.cells[translationColumn] ?? ''),
    };
    const problem =
      row.problem ?? schema.safeParse(word).error?.issues[0].message ?? null;
    if (!problem) {
      seenKeys.add(termKey(word.term));
      valid.push(word);
    }
    return {line: row.line, ...word, problem};
  });

  return {
    rows,
    valid,
    invalidCount: rows.length - valid.length,
    ignoredColumns: columns.filter(
      ({index}) => index !== termColumn && index !== translationColumn,
    ).length,
  };
};
