import {decodeHTMLStrict} from 'entities/decode';

const ENTITY = /&#?\w{1,32};/g;
const BREAK = /<\/?(?:br|div|p|li|td|hr)\b[^<>]*>|\[sound:[^[\]]*\]/gi;
const TAG = /<\/?[a-z!][^<>]*>/gi;
const SURE_MARKUP = /<br ?\/?>|<\/(?:div|span|p|li)>|<img |\[sound:/i;
const CLOSING_TAG = /<\/[a-z]+>/i;
// A noncharacter, which no text holds.
const SHIELDED_SEMICOLON = '\ufdd0';

const isEntity = text => decodeHTMLStrict(text) !== text;

/** Whether undeclared text is HTML, as in Anki's older exports, which have tabs. A lone `<b>` is not. */
export const looksLikeHtml = (text, separator) =>
  SURE_MARKUP.test(text) ||
  (separator === '\t' && CLOSING_TAG.test(text)) ||
  (text.match(ENTITY) ?? []).some(isEntity);

/** Hides the semicolons of entities until `htmlToText`. */
export const shieldEntities = html =>
  html.replace(ENTITY, entity =>
    isEntity(entity) ? entity.replace(';', SHIELDED_SEMICOLON) : entity,
  );

/** The text that Anki shows for a field, without its markup, pictures and sounds. */
export const htmlToText = html =>
  decodeHTMLStrict(
    html
      .replaceAll(SHIELDED_SEMICOLON, ';')
      .replace(BREAK, ' ')
      .replace(TAG, ''),
  );
