import {read, utils} from 'xlsx';
import {ImportError, UNREADABLE} from '../../domain/import/ImportError';
import {addRow, isFilled} from '../../domain/import/table';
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
    sheetCount: book.Workbook.Sheets.filter(sheet => !sheet.Hidden).length,
  };
};

const isError = cell => cell.t === 'e';

const filledCells = row => {
  const cells = [];
  for (const [index, cell] of Object.entries(row)) {
    const text = isError(cell) ? '' : utils.format_cell(cell);
    if (isFilled(text)) {
      cells[index] = text;
    }
  }
  return cells;
};

const tableOf = bytes => {
  const {grid = [], sheetCount} = firstVisibleSheet(checkedBytes(bytes));
  const rows = [];
  // A sheet's declared range can be huge or wrong, so only real cells are visited.
  for (const [index, row] of Object.entries(grid)) {
    const cells = filledCells(row);
    if (cells.length > 0 || Object.values(row).some(isError)) {
      addRow(rows, {line: Number(index) + 1, cells});
    }
  }
  return {rows, sheetCount};
};

export const parseWorkbook = bytes => {
  try {
    return tableOf(bytes);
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
