import {read, utils} from 'xlsx';
import {
  ImportError,
  NO_WORDS,
  UNREADABLE,
} from '../../domain/import/ImportError';
import {addRow} from '../../domain/import/table';
import {repackWorkbook} from './repackWorkbook';

const XLSX_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const startsWith = (bytes, signature) =>
  signature.every((byte, index) => bytes[index] === byte);

// SheetJS reads any junk as text, so only a real workbook may reach it.
const checkedBytes = bytes => {
  if (startsWith(bytes, XLSX_SIGNATURE)) {
    return repackWorkbook(bytes);
  }
  if (startsWith(bytes, XLS_SIGNATURE)) {
    return bytes;
  }
  throw new ImportError(
    UNREADABLE,
    'It is named like an Excel workbook but is not one. Open it in a spreadsheet app and save it as .xlsx, or rename it to .csv if it is plain text.',
  );
};

const firstVisibleSheet = bytes => {
  const open = sheets =>
    read(bytes, {dense: true, cellFormula: false, cellHTML: false, sheets});
  const book = open(0);
  const index = book.Workbook.Sheets.findIndex(sheet => !sheet.Hidden);
  const {Sheets, SheetNames} = index === 0 ? book : open(index);
  return {
    grid: Sheets[SheetNames[index]]['!data'],
    sheetCount: SheetNames.length,
  };
};

const shownText = cell => (cell.t === 'e' ? '' : utils.format_cell(cell));

const rowsOf = bytes => {
  const {grid = [], sheetCount} = firstVisibleSheet(checkedBytes(bytes));
  const rows = [];
  // A sheet's declared range can be huge or wrong, so only real cells are visited.
  for (const [index, cells] of Object.entries(grid)) {
    addRow(rows, {line: Number(index) + 1, cells: cells.map(shownText)});
  }
  if (rows.length === 0 && sheetCount > 1) {
    throw new ImportError(
      NO_WORDS,
      'The first sheet is empty, and only the first sheet is read. Move the sheet with your words to the front.',
    );
  }
  return rows;
};

export const parseWorkbook = bytes => {
  try {
    return {rows: rowsOf(bytes)};
  } catch (error) {
    if (error instanceof ImportError) {
      throw error;
    }
    throw new ImportError(
      UNREADABLE,
      /password|encrypt/i.test(error.message)
        ? 'The workbook has a password. Save a copy without it and import that.'
        : 'It is damaged or is not an Excel workbook. Open it in a spreadsheet app and save it again as .xlsx.',
    );
  }
};
