// How a search spells things. The content script loads this file with plain Node.
import {formsOf} from './grammar/index.js';
import {foldForSearch} from './text.js';

const GENDER_ENDING = /\/[aeio]\b/g;
const PUNCTUATION = /[ -/:-@[-`{-~¡«´»¿ʼ–—‘“”…]+/g;

/** Text with no case, accents or punctuation: `Perche'?` is "perche", and `andato/a` "andato". */
export const plainOf = text =>
  foldForSearch(text).replace(GENDER_ENDING, '').replace(PUNCTUATION, ' ');

const LEADING = new RegExp(
  `^(?:(?:${[
    'che|non|io|tu|lui|lei|noi|voi|loro',
    '[mtscv][ie]|ne|gli|gliel[oaie]?|l[oaie]?|il|i|un[oa]?|the',
    'ho|hai|ha|abbiamo|avete|hanno|avev(?:[oia]|amo|ate|ano)',
    'sono|sei|e|siamo|siete|er(?:[oia]|avamo|avate|ano)',
    'st(?:o|ai|a|iamo|ate|anno)',
  ].join('|')}) )+`,
);

/** Plain text less the articles, pronouns and auxiliaries before its word: "lui e andato" is "andato". */
export const coreOf = plain => plain.replace(LEADING, '');

/** The cores of all a word's forms. */
export const coresOf = word => [
  ...new Set(formsOf(word).map(({text}) => coreOf(plainOf(text).trim()))),
];
