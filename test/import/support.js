import {utils, write} from 'xlsx';
import {checkRows} from '../../src/domain/import';
import {readTable} from '../../src/services/files/readTable';

export const fileOf = (content, name = 'words.csv') => {
  const bytes = new Uint8Array(Buffer.from(content));
  return {name, size: bytes.length, readBytes: async () => bytes};
};

/** A workbook file. Each sheet is an array of rows. */
export const workbookOf = (sheets, bookType = 'xlsx', edit = () => {}) => {
  const book = utils.book_new();
  sheets.forEach(rows =>
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows)),
  );
  edit(book);
  return fileOf(
    write(book, {type: 'buffer', bookType, bookSST: true, compression: true}),
    `words.${bookType}`,
  );
};

export const preview = async (file, takenKeys = new Set()) => {
  const reading = await readTable(file);
  return {...reading, ...checkRows(reading.table, reading.layout, takenKeys)};
};

export const wordsIn = async file =>
  (await preview(file)).valid.map(word => [word.term, word.translation]);

export const problemsIn = async (file, takenKeys) =>
  (await preview(file, takenKeys)).rows
    .filter(row => row.problem)
    .map(row => [row.line, row.problem]);

export const expectOnly = async (file, words) => {
  expect(await wordsIn(file)).toEqual(words);
  expect(await problemsIn(file)).toEqual([]);
};

export const expectRefusal = (file, message, detail) =>
  expect(readTable(file)).rejects.toMatchObject({
    name: 'ImportError',
    message,
    detail: expect.stringMatching(detail),
  });

export const numberedRows = count =>
  Array.from({length: count}, (_, index) => [
    `città ${index}`,
    `city ${index}`,
  ]);
