import fc from 'fast-check';
import Papa from 'papaparse';
import {csvOf} from '../../src/domain/import/listCsv';
import {cleanText, termKey} from '../../src/domain/text';
import {holds} from '../support/seeded';
import {fileOf, preview, wordsIn, workbookOf} from './support';

const HEADER = ['word', 'translation'];
const FORMULA = /^\s*[=+\-@]/;

const piece = fc.oneof(
  fc.constantFrom(...'aeoèàÈ ,;|"\'’#=<>&\t\n0😀'),
  fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
);
const cell = fc
  .tuple(
    fc.string({unit: piece}),
    // In no language, so that no column looks more Italian than the other.
    fc.constantFrom('qèq', 'Zx7'),
    fc.string({unit: piece}),
  )
  .map(parts => parts.join(''));
const wordList = fc.uniqueArray(fc.tuple(cell, cell), {
  minLength: 1,
  maxLength: 12,
  selector: ([term]) => termKey(term),
});

const readsBack = write =>
  holds(
    fc.asyncProperty(wordList, fc.boolean(), async (words, hasHeader) => {
      const file = write(hasHeader ? [HEADER, ...words] : words, hasHeader);
      expect(await wordsIn(file)).toEqual(
        words.map(word => word.map(cleanText)),
      );
    }),
    40,
  );

describe.each([',', ';', '\t'])('a list written with %j', delimiter => {
  test.each(['\n', '\r\n', '\r'])('and %j reads back the same', newline =>
    readsBack((rows, hasHeader) => {
      // With no header and no quotes, `a;b,c` has two readings. A bare tab outweighs even a header.
      const quotes = text => (hasHeader ? /\t/ : /[,;|\t#]/).test(text);
      return fileOf(Papa.unparse(rows, {delimiter, newline, quotes}));
    }),
  );
});

test.each(['xlsx', 'xls'])('a list written as .%s reads back the same', type =>
  readsBack(rows => workbookOf([rows], type)),
);

describe('an exported list', () => {
  // Whatever the importer would otherwise act on.
  const trap = fc.constantFrom(
    ...'=+-@\'",;|# ',
    ...['Italian', 'Translation', 'English', 'dog', 'cane', '12', 'sep=;'],
    ...['<br>', '&amp;', '[sound:a.mp3]', '#html:true', '=1+1', 'caffè'],
  );
  const text = fc
    .string({unit: fc.oneof(trap, trap, piece), minLength: 1, maxLength: 4})
    .map(cleanText)
    .filter(Boolean);
  const anyList = fc.uniqueArray(fc.record({term: text, translation: text}), {
    minLength: 1,
    maxLength: 8,
    selector: word => termKey(word.term),
  });
  const expectBack = async words =>
    expect((await preview(fileOf(csvOf(words)))).valid).toEqual(words);

  test('reads back as the same words', () =>
    holds(fc.asyncProperty(anyList, expectBack), 150));

  test.each([
    ['dog,cane', 'cat,gatto', 'sun,sole'],
    ['Italian,Translation', 'English,Italian'],
    ['1,uno', '2,due'],
    ['1. uno,one', '• due,two'],
  ])('reads back when it starts with %s', (...rows) =>
    expectBack(
      rows
        .map(row => row.split(','))
        .map(([term, translation]) => ({term, translation})),
    ),
  );

  test.each([',', ';'])('holds no formula where Excel expects %j', delimiter =>
    holds(
      fc.property(anyList, words => {
        const {data} = Papa.parse(Buffer.from(csvOf(words)).toString(), {
          delimiter,
        });
        expect(data.flat().filter(value => FORMULA.test(value))).toEqual([]);
      }),
    ),
  );

  test('starts with the mark that gives Excel its accents', () =>
    expect(
      Buffer.from(
        csvOf([{term: '-issimo', translation: 'più "very"'}]),
      ).toString(),
    ).toBe('\ufeff"Italian","Translation"\r\n"\'-issimo","più ""very"""\r\n'));
});
