import {ImportError, UNREADABLE} from '../../domain/import/ImportError';

const SETTING = /^(?:#([a-z_ ]+):|"?(sep)=)(.*)/i;
const MAX_LINES = 100;

const SEPARATORS = new Map([
  ['tab', '\t'],
  ['semicolon', ';'],
  ['comma', ','],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

const METADATA = {
  'guid column': 'Anki ID',
  'notetype column': 'Note type',
  'deck column': 'Deck',
  'tags column': 'Tags',
};

// A spreadsheet pads these lines with separators when it saves the file again.
const firstWord = (value = '') => value.toLowerCase().match(/\w+/)?.[0];

const delimiterNamed = value => {
  const delimiter =
    SEPARATORS.get(firstWord(value)) ?? (value.trim() || value)[0];
  if (![...SEPARATORS.values()].includes(delimiter)) {
    throw new ImportError(
      UNREADABLE,
      'Its first lines name an unknown separator. Export it again with tabs, commas or semicolons.',
    );
  }
  return delimiter;
};

/** Reads the lines above the rows: Excel's `sep=;` and Anki's `#name:value`. */
export const readPreamble = lines => {
  const settings = new Map();
  let lineCount = 0;
  for (const line of lines.slice(0, MAX_LINES)) {
    const [, name, sep, value] = line.match(SETTING) ?? [];
    if (value !== undefined) {
      settings.set(sep ? 'separator' : name.trim().toLowerCase(), value);
    } else if (line.trim()) {
      break;
    }
    lineCount += 1;
  }

  const separator = settings.get('separator');
  return {
    lineCount,
    delimiter: separator ? delimiterNamed(separator) : null,
    isHtml: firstWord(settings.get('html')) === 'true',
    columnNames: settings.get('columns') ?? '',
    metadataColumns: Object.fromEntries(
      Object.entries(METADATA)
        .filter(([name]) => settings.has(name))
        .map(([name, label]) => [firstWord(settings.get(name)) - 1, label]),
    ),
  };
};
