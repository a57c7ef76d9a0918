// The server loads this file with plain Node, so it imports nothing.

// Soft hyphens, word joiners and marks of direction, which come along with text copied from a page.
const LAYOUT_MARKS = /[\u00ad\u061c\u200e\u200f\u202a-\u202e\u2060-\u206f]/g;
// These shape the letters or emoji beside them, and show nothing alone.
const ONLY_SHAPING = /^[\ufe0f \u200c\u3164\u200d]+$/;

// Most text is Latin letters with single spaces between, and a file's is cleaned many times over.
const MAY_NEED_CLEANING = /[^ -~\u00c0-\u017f]|^ | $| {2}/;

/** Text as it is stored: NFC, trimmed, with any run of blanks or control characters as one space. */
export const cleanText = text =>
  !MAY_NEED_CLEANING.test(text)
    ? text
    : text
        .replace(LAYOUT_MARKS, '')
        .normalize('NFC')
        // eslint-disable-next-line no-control-regex
        .replace(/[\s\u0000-\u001f\u007f-\u009f\u200b]+/g, ' ')
        .replace(ONLY_SHAPING, '')
        .trim();

const foldCase = text => text.toLowerCase().replace(/’/g, "'");

/** Two terms are the same word when their keys match. Accents count. */
export const termKey = term => foldCase(cleanText(term));

/** Text as a search compares it, with neither case nor accents. */
export const foldForSearch = text =>
  foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export const searchKey = text => foldForSearch(cleanText(text));

/** 12345 as "12,345". */
export const formatCount = count =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 word", "1,200 words". */
export const countOf = (count, noun) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** A share in percent, rounded down, so that 100% means every one and 0% none. */
export const formatShare = (part, whole) => {
  const percent = whole && Math.floor((100 * part) / whole);
  return part > 0 && percent === 0 ? '<1%' : `${percent}%`;
};
