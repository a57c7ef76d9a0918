/** The first line of an export. The importer makes no guesses about a file that starts with it. */
export const EXPORT_HEADER = '"Italian","Translation"';

// A spreadsheet takes a cell for text when an apostrophe leads. Where Excel expects semicolons, a
// cell also starts after each of those. Text that looks guarded is guarded again, so that it returns whole.
const FORMULA = /(^|;)(?=['" ]*[=+\-@＝＋－＠])/g;
const GUARDED_FORMULA = /(^|;)'(?=['" ]*[=+\-@＝＋－＠])/g;

export const unguardFormulas = cell => cell.replace(GUARDED_FORMULA, '$1');

// Not by papaparse, which would have to leave the importer's bundle for the start-up one.
const cellOf = text => `"${text.replace(FORMULA, "$1'").replace(/"/g, '""')}"`;

/** Words as the bytes of a CSV file. Excel needs the byte order mark to read it as UTF-8. */
export const csvOf = words => {
  const rows = words.map(({term, translation}) =>
    [term, translation].map(cellOf).join(),
  );
  return new TextEncoder().encode(
    `\ufeff${[EXPORT_HEADER, ...rows].join('\r\n')}\r\n`,
  );
};
