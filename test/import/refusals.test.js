import {zipSync} from 'fflate';
import {CFB} from 'xlsx';
import {
  expectRefusal,
  fileOf,
  numberedRows,
  wordsIn,
  workbookOf,
} from './support';

const UNREADABLE = 'Could not read this file';
const NO_WORDS = 'No words found';
const MEGABYTE = 1024 * 1024;

describe('an unreadable file', () => {
  test.each([
    ['Windows-1252', Buffer.from('caffè,coffee', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffcaffè,coffee', 'utf16le')],
    ['UTF-16 with no BOM', Buffer.from('pane,bread', 'utf16le')],
  ])('in %s', (_, bytes) =>
    expectRefusal(fileOf(bytes), UNREADABLE, /not UTF-8.*save it/),
  );

  test.each([
    ['text', 'pane,bread'],
    ['junk', [7, 200, 13, 0, 99]],
    ['nothing', ''],
    ['a zip of something else', zipSync({'a.txt': new Uint8Array(9)})],
  ])('of %s named .xlsx', (_, content) =>
    expectRefusal(fileOf(content, 'a.xlsx'), UNREADABLE, /Excel workbook/),
  );

  test.each(['xlsx', 'xls'])('that is half an .%s workbook', async type => {
    const file = workbookOf([numberedRows(500)], type);
    const half = (await file.readBytes()).slice(0, file.size / 2);
    await expectRefusal(fileOf(half, file.name), UNREADABLE, /damaged/);
  });

  test('with a password', () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, 'EncryptedPackage', Buffer.alloc(64, 1));
    const file = fileOf(CFB.write(container, {type: 'buffer'}), 'a.xlsx');
    return expectRefusal(file, UNREADABLE, /password/);
  });

  test('of another type', () =>
    expectRefusal(fileOf('pane,bread', 'a.pdf'), UNREADABLE, /\.csv/));

  test('with an unknown separator', () =>
    expectRefusal(fileOf('#separator:dash\na-b'), UNREADABLE, /separator/));

  test('that the system cannot hand over', () => {
    const readBytes = () => Promise.reject(new Error('Gone'));
    return expectRefusal({...fileOf(''), readBytes}, UNREADABLE, /try again/);
  });
});

describe('a file with no words', () => {
  test.each(['', '\n,,\n', 'word,translation\n', '#html:true\n'])('%j', text =>
    expectRefusal(fileOf(text), NO_WORDS, /no rows/),
  );

  test('on a cover sheet', () =>
    expectRefusal(
      workbookOf([[['Notes']], [['pane', 'bread']]]),
      NO_WORDS,
      /only the first sheet/,
    ));

  test('that has one column', () =>
    expectRefusal(fileOf('pane\nvino'), NO_WORDS, /one column/));

  test.each(['xlsx', 'xls'])('on the first sheet of an .%s workbook', type =>
    expectRefusal(
      workbookOf([[], [['pane', 'bread']]], type),
      NO_WORDS,
      /only the first sheet/,
    ),
  );
});

describe('limits', () => {
  describe.each([
    ['csv', rows => fileOf(rows.join('\n'))],
    ['xlsx', rows => workbookOf([rows])],
    ['xls', rows => workbookOf([rows], 'xls')],
  ])('of an .%s file', (_, write) => {
    test('5,000 rows are read, apart from title, header and blank rows', async () => {
      const words = numberedRows(5000);
      const spaced = words.flatMap(word => [word, []]);
      const file = write([['Unit 3'], ['word', 'translation'], ...spaced]);
      expect(await wordsIn(file)).toEqual(words);
    });

    test.each([5001, 6000])('%i rows are refused', count =>
      expectRefusal(
        write(numberedRows(count)),
        'This file has over 5,000 rows',
        /Split/,
      ),
    );

    test('101 columns are refused', () =>
      expectRefusal(
        write([Array(101).fill('a')]),
        'This file has over 100 columns',
        /row/,
      ));
  });

  test('over 5 MB is refused unread', async () => {
    const file = {name: 'a.csv', size: 5 * MEGABYTE + 1, readBytes: jest.fn()};
    await expectRefusal(file, 'This file is over 5 MB', /Split/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('over 5 MB is refused when the picker gives no size', () => {
    const file = {...fileOf('a'.repeat(5 * MEGABYTE + 1)), size: undefined};
    return expectRefusal(file, 'This file is over 5 MB', /Split/);
  });
});
