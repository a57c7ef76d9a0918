import {ImportError, UNREADABLE} from '../../domain/import/ImportError';

const notUtf8 = () =>
  new ImportError(
    UNREADABLE,
    'It is not UTF-8 text. In Excel, save it as "CSV UTF-8" or as .xlsx. In a text editor, save it with the encoding UTF-8.',
  );

export const decodeText = bytes => {
  // No text holds a zero byte, but UTF-16 without accents would pass as UTF-8.
  if (bytes.includes(0)) {
    throw notUtf8();
  }
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw notUtf8();
  }
};
