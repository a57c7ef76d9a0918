import {ImportError, UNREADABLE} from '../../domain/import/ImportError';
import {SEPARATORS} from './separators';

const SETTING = /^(?:#([a-z][\w -]*):|"?(sep)=)(.*)/i;
const MAX_LINES = 100;

const METADATA = {
  'guid column': 'Anki ID',
  'notetype column': 'Note type',
  'deck column': 'Deck',
  'tags column': 'Tags',
};

// A spreadsheet pads these lines with separators when it saves the file again.
const firstWord = (value = '') => value.toLowerCase().match(/\w+/)?.[0];

const separatorNamed = text => {
  const separator = SEPARATORS.find(
    ({value, label}) =>
      label.toLowerCase() === firstWord(text) ||
      value === (text.trim() || text)[0],
  );
  if (!separator) {
    throw new ImportError(
      UNREADABLE,
      'Its first lines name an unknown separator. Export it again with tabs, commas or semicolons.',
    );
  }
  return separator.value;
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
    separator: separator ? separatorNamed(separator) : null,
    isHtml: settings.has('html')
      ? firstWord(settings.get('html')) === 'true'
      : null,
    columnNames: settings.get('columns') ?? '',
    metadataColumns: Object.fromEntries(
      Object.entries(METADATA)
        .filter(([name]) => settings.has(name))
        .map(([name, label]) => [firstWord(settings.get(name)) - 1, label]),
    ),
  };
};
