import {loadTopics} from '../../content';
import {
  ImportError,
  NO_WORDS,
  UNREADABLE,
} from '../../domain/import/ImportError';
import {layoutOf} from '../../domain/import/layoutOf';
import {
  MAX_BYTES,
  MAX_ROWS,
  tooManyBytes,
  tooManyRows,
} from '../../domain/import/limits';
import {filledColumns} from '../../domain/import/table';
import {vocabularyOf} from '../../domain/import/vocabulary';
import {decodeText} from './decodeText';

// The parsers load on demand. Nothing that they import may reach zod, which
// Metro would then move into the start-up bundle.
const loadCsvParser = async () => (await import('./parseCsv')).parseCsv;
const loadWorkbookParser = async () =>
  (await import('./parseWorkbook')).parseWorkbook;

let bundledVocabulary;
const loadVocabulary = async () =>
  (bundledVocabulary ??= vocabularyOf(await loadTopics()));

/** Gets ready what most files need. A failure comes up again when a file is read. */
export const prepareToRead = () =>
  Promise.allSettled([loadCsvParser(), loadVocabulary()]);

const readText = async bytes => (await loadCsvParser())(decodeText(bytes));

const readWorkbook = async bytes => {
  const {rows, sheetCount} = (await loadWorkbookParser())(bytes);
  const [column, ...otherColumns] = filledColumns(rows);
  if (otherColumns.length > 0) {
    return {rows, sheetCount};
  }
  // Excel leaves a CSV in one column when it expects another separator.
  const inSheet = table => ({
    ...table,
    sheetCount,
    rows: table.rows.map(row => ({...row, line: rows[row.line - 1].line})),
    splitBy: separator => inSheet(table.splitBy(separator)),
  });
  const lines = rows.map(row =>
    (row.cells[column] ?? '#N/A').replace(/[\r\n]/g, ' '),
  );
  return inSheet((await loadCsvParser())(lines.join('\n')));
};

const readerFor = name => {
  if (/\.(csv|tsv|txt)$/i.test(name)) {
    return readText;
  }
  if (/\.xlsx?$/i.test(name)) {
    return readWorkbook;
  }
  throw new ImportError(
    UNREADABLE,
    'Only .csv, .tsv, .txt, .xlsx and .xls files can be imported. Export your words in one of these formats.',
  );
};

const checkSize = size => {
  if (size > MAX_BYTES) {
    throw tooManyBytes();
  }
};

const noWords = (table, cause) =>
  new ImportError(
    NO_WORDS,
    table.sheetCount > 1
      ? 'The first sheet has no words with translations, and only the first sheet is read. Move the sheet with your words to the front.'
      : cause,
  );

const checkShape = (table, layout) => {
  const rowCount = table.rows.length - layout.headings.size;
  if (rowCount > MAX_ROWS) {
    throw tooManyRows();
  }
  if (rowCount === 0) {
    throw noWords(
      table,
      'The file has no rows of words. Put each word in the first column and its translation in the second.',
    );
  }
  if (
    layout.columns.filter(({index}) => !table.metadataColumns?.[index]).length <
    2
  ) {
    throw noWords(
      table,
      'The file has only one column. Put each translation in a second column, or after a comma, semicolon or tab.',
    );
  }
};

/** Reads a picked file into `{table, layout, vocabulary}`, or throws an ImportError. */
export const readTable = async file => {
  const read = readerFor(file.name);
  checkSize(file.size);
  try {
    const bytes = await file.readBytes();
    // Some Android file providers report no size.
    checkSize(bytes.length);
    const [table, vocabulary] = await Promise.all([
      read(bytes),
      loadVocabulary(),
    ]);
    const layout = layoutOf(table, vocabulary);
    checkShape(table, layout);
    return {table, layout, vocabulary};
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError(
          UNREADABLE,
          'It could not be opened. Save it on this device or check your connection, then try again.',
        );
  }
};
