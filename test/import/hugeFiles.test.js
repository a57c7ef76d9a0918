import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {constants, deflateRawSync} from 'node:zlib';
import {strFromU8, strToU8, unzipSync, Zip, zipSync} from 'fflate';
import {numberedRows, workbookOf} from './support';

const MEGABYTE = 1024 * 1024;
const HEAP_MEGABYTES = 256;
const ADDED_MEGABYTES = 256;
const SHEET = 'xl/worksheets/sheet1.xml';
const UNPACKS = 'This workbook unpacks to over 8 MB';
const ROWS = 'This file has over 5,000 rows';
const ONE_WORD = '1 valid, 0 invalid';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'import-'));
afterAll(() => fs.rmSync(folder, {recursive: true}));

const fill = (text, megabytes = 5) =>
  text.repeat((megabytes * MEGABYTE - 100) / text.length);

const smallParts = async () =>
  unzipSync(await workbookOf([[['pane', 'bread']]]).readBytes());

const withSheetEdit = (pattern, replacement) => async () => {
  const parts = await smallParts();
  const xml = strFromU8(parts[SHEET]).replace(pattern, replacement);
  return zipSync({...parts, [SHEET]: strToU8(xml)});
};

/** A zip whose sheet unpacks to 500 MB, and whose headers give `size` for it. */
const bomb = size => () => {
  const megabyte = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const part = {filename: SHEET, compression: 8, crc: 0, size};
  zip.add(part);
  part.ondata(
    null,
    Buffer.concat([...Array(500).fill(megabyte), deflateRawSync('')]),
    true,
  );
  zip.end();
  return Buffer.concat(chunks);
};

test.each([
  [
    '5,000 rows.csv',
    () => numberedRows(5000).join('\n'),
    '5000 valid, 0 invalid',
  ],
  [
    '5,000 rows.xlsx',
    () => workbookOf([numberedRows(5000)]).readBytes(),
    '5000 valid, 0 invalid',
  ],
  ['short rows.csv', () => fill('a,b\n'), ROWS],
  ['blank rows.csv', () => `${fill('\n')}a,b`, ONE_WORD],
  ['open quotes.csv', () => fill('a,"b\nc,d\n'), ROWS],
  [
    'stray quotes.csv',
    () => `a,b\n${fill(`${'"a'.repeat(5000)}\n`)}`,
    '1 valid, 524 invalid',
  ],
  ['bare quotes.csv', () => fill('"\n'), ROWS],
  ['empty quotes.csv', () => `${fill('"",')}\na,b`, ONE_WORD],
  ['one line.csv', () => fill('a,'), 'No words found'],
  ['500 MB unpacked.xlsx', bomb(500 * MEGABYTE), UNPACKS],
  ['500 MB declared as 1 KB.xlsx', bomb(1024), UNPACKS],
  ['500 MB declared as empty.xlsx', bomb(0), UNPACKS],
  ['huge range.xlsx', withSheetEdit('A1:B1', 'A1:XFD1048576'), ONE_WORD],
  [
    'huge link.xlsx',
    withSheetEdit(
      '</sheetData>',
      '$&<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
    ),
    ONE_WORD,
  ],
  [
    'blank cells far right.xlsx',
    withSheetEdit(
      '</sheetData>',
      `${Array.from({length: 60000}, (_, index) => `<row><c r="XFD${index + 2}" t="str"/></row>`).join('')}$&`,
    ),
    ONE_WORD,
  ],
  [
    'packed with cells.xlsx',
    withSheetEdit(
      '</sheetData>',
      `${fill(`<row>${'<c><v>1</v></c>'.repeat(9)}</row>`, 7.9)}$&`,
    ),
    ROWS,
  ],
])(
  '%s is read or refused under a memory cap',
  async (name, content, outcome) => {
    const file = path.join(folder, name);
    fs.writeFileSync(file, await content());
    const report = JSON.parse(
      execFileSync(
        process.execPath,
        [
          `--max-old-space-size=${HEAP_MEGABYTES}`,
          require.resolve('./measure'),
          file,
          folder,
        ],
        {timeout: 50000},
      ),
    );
    if (process.env.SHOW_FIGURES) {
      process.stdout.write(`${name} ${JSON.stringify(report)}\n`);
    }
    expect(report.outcome).toBe(outcome);
    expect(report.addedMegabytes).toBeLessThan(ADDED_MEGABYTES);
  },
);
