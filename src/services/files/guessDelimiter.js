import {isFilled} from '../../domain/import/table';

// A tie goes to the earlier one, which is less likely to be part of a word.
const DELIMITERS = ['\t', ';', ',', '|'];
const QUOTED_CELL = /(^|[\t;,|]) *"[^"]*(?:""[^"]*)*" *(?=[\t;,|]|$)/gm;
const SAMPLE_LENGTH = 20000;

// Punctuation has a space after it, as in `casa;house, home`. A delimiter seldom has.
const scoreOf = cells => {
  const [, second] = cells.filter(isFilled);
  if (second) {
    return second.startsWith(' ') ? 2 : 3;
  }
  return cells.length > 1 ? 1 : 0;
};

/** The delimiter that best splits the rows in two. papaparse's own guess fails on two columns. */
export const guessDelimiter = text => {
  const lines = text
    .trimStart()
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_CELL, '$1cell')
    .split('\n');
  const scores = DELIMITERS.map(delimiter =>
    lines.reduce((sum, line) => sum + scoreOf(line.split(delimiter)), 0),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
};
