// Prints every word and every verb form that the app teaches, for proof-reading. docs/grammar.md has the format.
const {TENSES, stressIn, tablesOf} = require('../src/domain/grammar/index.js');
const {partsOf} = require('../src/domain/grammar/parts.js');
const {loneGerundOf} = require('../src/domain/grammar/phrases.js');
const {markAt, marksOf} = require('../src/domain/grammar/stress.js');
const {filesIn, readJson} = require('./contentFiles');

const SLOTS = ['io', 'tu', 'lui', 'noi', 'voi', 'loro'];

const marked = (text, stress) => stress.reduce(markAt, text.toLowerCase());

const cellsOf = (verb, tense) => {
  const rows = tablesOf(verb, tense).flatMap(table => table.rows);
  if (tense === 'gerundio') {
    const [gerund] = loneGerundOf(partsOf(verb)).spellings;
    return rows.length ? marked(gerund, marksOf(gerund)) : '';
  }
  const cellOf = slot =>
    rows
      .filter(row => row.slot === slot)
      .flatMap(({form, stress, variants}) => [{form, stress}, ...variants])
      .map(({form, stress}) => marked(form, stress))
      .join('|');
  return SLOTS.map(cellOf).join(',');
};

const linesOf = word => [
  [word.term, 'word', marked(word.term, stressIn(word, word.term))],
  ...(word.pos === 'verb' ? TENSES : []).map(({name}) => [
    word.term,
    name,
    cellsOf(word, name),
  ]),
];

console.log(
  filesIn('topics')
    .flatMap(file => readJson(file).words)
    .flatMap(linesOf)
    .map(line => line.join('\t'))
    .join('\n'),
);
