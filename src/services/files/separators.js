import {isFilled} from '../../domain/import/table';

// `weight` says how surely a mark parts a row. Those with none are used only where a file names them.
export const SEPARATORS = [
  {value: ',', label: 'Comma', weight: 3, isUsual: true},
  {value: ';', label: 'Semicolon', weight: 3, isUsual: true},
  {value: '\t', label: 'Tab', weight: 5, isUsual: true},
  {value: '|', label: 'Pipe', weight: 3},
  {value: ' - ', label: 'Hyphen', weight: 2.4},
  {value: ' – ', label: 'En dash', weight: 2.4},
  {value: ' — ', label: 'Em dash', weight: 2.4},
  {value: '=', label: 'Equals', weight: 2.4},
  {value: '→', label: 'Arrow', weight: 2.4},
  {value: ':', label: 'Colon', weight: 1.5},
  {value: ' ', label: 'Space'},
];

const GUESSED = SEPARATORS.filter(({weight}) => weight);
const QUOTED_CELL = /(^|[\t;,|]) *"[^"]*(?:""[^"]*)*" *(?=[\t;,|]|$)/gm;
const ENTITY = /&#?\w+;/g;
const SAMPLE_LENGTH = 20000;

const scoreIn = (line, {value, weight}) => {
  const cells = line.split(value);
  const [, second] = cells.filter(isFilled);
  if (!second) {
    return cells.length > 1 ? 1 : 0;
  }
  // Punctuation has a space after it, as in `casa;house, home`. A separator seldom has.
  const isPunctuation = ',;'.includes(value) && second.startsWith(' ');
  // A translation holds punctuation more often than a word does, so the first mark wins a tie.
  const isFirst = GUESSED.every(other => !cells[0].includes(other.value));
  return weight - (isPunctuation ? 1 : 0) + (isFirst ? 0.25 : 0);
};

/** The separators `found` in a text, and the `likeliest`. papaparse's own guess fails on two columns. */
export const separatorsIn = text => {
  const lines = text
    .trimStart()
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_CELL, '$1cell')
    .replace(ENTITY, 'entity')
    .split('\n');
  const scores = GUESSED.map(separator =>
    lines.reduce((sum, line) => sum + scoreIn(line, separator), 0),
  );
  return {
    likeliest: GUESSED[scores.indexOf(Math.max(...scores))].value,
    found: GUESSED.filter((_, index) => scores[index] > 0).map(
      ({value}) => value,
    ),
  };
};
