import fc from 'fast-check';
import Papa from 'papaparse';
import {columnsNamedBy} from '../../src/domain/import/header';
import {cleanText, termKey} from '../../src/domain/text';
import {fileOf, wordsIn, workbookOf} from './support';

const SETTINGS = {seed: 20250, numRuns: 40};
const HEADER = ['word', 'translation'];

const piece = fc.oneof(
  fc.constantFrom(...'aeoèàÈ ,;|"\'’#=<>&\t\n0😀'),
  fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
);
const cell = fc
  .tuple(
    fc.string({unit: piece}),
    fc.constantFrom(...'aèZ7'),
    fc.string({unit: piece}),
  )
  .map(parts => parts.join(''));
const wordList = fc.uniqueArray(
  fc.tuple(cell, cell).filter(word => !columnsNamedBy(word)),
  {minLength: 1, maxLength: 12, selector: ([term]) => termKey(term)},
);

const readsBack = write =>
  fc.assert(
    fc.asyncProperty(wordList, fc.boolean(), async (words, hasHeader) => {
      const file = write(hasHeader ? [HEADER, ...words] : words, hasHeader);
      expect(await wordsIn(file)).toEqual(
        words.map(word => word.map(cleanText)),
      );
    }),
    SETTINGS,
  );

describe.each([',', ';', '\t'])('a list written with %j', delimiter => {
  test.each(['\n', '\r\n', '\r'])('and %j reads back the same', newline =>
    readsBack((rows, hasHeader) => {
      // With no header and no quotes, `a;b,c` has two readings.
      const quotes = text => !hasHeader && /[,;|\t#]/.test(text);
      return fileOf(Papa.unparse(rows, {delimiter, newline, quotes}));
    }),
  );
});

test.each(['xlsx', 'xls'])('a list written as .%s reads back the same', type =>
  readsBack(rows => workbookOf([rows], type)),
);
