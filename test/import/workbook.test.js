import {expectOnly, preview, problemsIn, wordsIn, workbookOf} from './support';

const CAFFE = ['caffè', 'coffee'];

describe.each(['xlsx', 'xls'])('an .%s workbook', type => {
  test('keeps accents, skips the header and reads the first sheet only', async () => {
    const sheets = [[['Word', 'Translation'], CAFFE], [['vino', 'wine']]];
    const file = workbookOf(sheets, type);
    expect(await wordsIn(file)).toEqual([CAFFE]);
    expect((await preview(file)).table.sheetCount).toBe(2);
  });

  test('passes over a title in A1, with the words in B and C', () =>
    expectOnly(
      workbookOf(
        [[['Unit 3'], [null, ...CAFFE], [null, 'vino', 'wine']]],
        type,
      ),
      [CAFFE, ['vino', 'wine']],
    ));

  test('lists a row that holds only errors', async () => {
    const error = {t: 'e', v: 0x2a};
    expect(
      await problemsIn(workbookOf([[CAFFE, [error, error]]], type)),
    ).toEqual([[2, 'Word is empty']]);
  });

  test('keeps the row numbers of a lone column under another separator', async () => {
    const {table} = await preview(workbookOf([[[], ['bello,a;fine']]], type));
    expect(table.splitBy(';').rows).toEqual([
      {line: 2, cells: ['bello,a', 'fine']},
    ]);
  });

  test('passes over a hidden sheet', async () => {
    const file = workbookOf([[['id', '7']], [CAFFE]], type, book => {
      book.Workbook = {Sheets: [{Hidden: 1}, {Hidden: 0}]};
    });
    expect(await wordsIn(file)).toEqual([CAFFE]);
  });

  test('splits a lone column as CSV, and keeps its row numbers', async () => {
    const file = workbookOf([[[], ['caffè;coffee'], [], ['vino;']]], type);
    expect(await wordsIn(file)).toEqual([CAFFE]);
    expect(await problemsIn(file)).toEqual([[4, 'Translation is empty']]);
  });

  test('reads numbers and dates as the sheet shows them', async () => {
    const rows = [
      ['zero', 0],
      ['metà', {t: 'n', v: 0.5, z: '0%'}],
      ['Natale', {t: 'n', v: 45651, z: 'd mmmm'}],
    ];
    expect(await wordsIn(workbookOf([rows], type))).toEqual([
      ['zero', '0'],
      ['metà', '50%'],
      ['Natale', '25 December'],
    ]);
  });

  test('finds a table away from the corner, and takes an error for empty', async () => {
    const rows = [[], [null, ...CAFFE], [], [null, 'vino', {t: 'e', v: 0x2a}]];
    const file = workbookOf([rows], type);
    expect(await wordsIn(file)).toEqual([CAFFE]);
    expect(await problemsIn(file)).toEqual([[4, 'Translation is empty']]);
  });
});
