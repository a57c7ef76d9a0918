import food from '../../src/content/topics/food.json';
import verbs from '../../src/content/topics/verbs.json';
import {perfectsOf, presentOf, spokenForm} from '../../src/domain/conjugation';
import {createSearch} from '../../src/domain/search';

const verb = term => verbs.words.find(word => word.term === term);
const formsIn = rows => rows.map(row => row.form);

test.each([
  ['parlare', ['ho parlato']],
  ['andare', ['sono andato/a']],
  ['alzarsi', ['mi sono alzato/a']],
  ['piovere', ['ha piovuto', 'è piovuto']],
  ['correre', ['ho corso', 'sono corso/a']],
  ['cominciare', ['ho cominciato', 'è cominciato/a']],
  ['esserci', ["c'è stato/a"]],
  ['metterci', ['ci ho messo']],
  ['cavarsela', ['me la sono cavata']],
  ['bisognare', []],
])('the passato prossimo of %s starts %j', (term, expected) => {
  expect(perfectsOf(verb(term)).map(({rows}) => rows[0].form)).toEqual(
    expected,
  );
});

test.each([
  [
    'andarsene',
    "me ne sono andato/a, te ne sei andato/a, se n'è andato/a, ce ne siamo andati/e, ve ne siete andati/e, se ne sono andati/e",
  ],
  [
    'farcela',
    "ce l'ho fatta, ce l'hai fatta, ce l'ha fatta, ce l'abbiamo fatta, ce l'avete fatta, ce l'hanno fatta",
  ],
])('pronouns elide and agree in %s', (term, expected) => {
  expect(formsIn(perfectsOf(verb(term))[0].rows).join(', ')).toBe(expected);
});

test.each([
  ['andare', ['vado', 'vai', 'va', 'vanno']],
  ['scegliere', ['scelgo', 'scelgono']],
  ['sedersi', ['mi siedo', 'ti siedi', 'si siede', 'si siedono']],
  ...['capire', 'cercare', 'mangiare', 'sciare', 'dormire', 'alzarsi'].map(
    term => [term, []],
  ),
])('the irregular forms of %s are %j', (term, expected) => {
  expect(formsIn(presentOf(verb(term)).filter(row => row.irregular))).toEqual(
    expected,
  );
});

test('a form is spoken without its alternative ending', () => {
  expect(spokenForm('siamo andati/e')).toBe('siamo andati');
});

test.each([
  ['vado', 'andare'],
  ['ANDATA', 'andare'],
  ['sono andato', 'andare'],
  ['ho fatto', 'fare'],
  ['mi alzo', 'alzarsi'],
  ['puo', 'potere'],
  ['eat', 'mangiare'],
  [' To Go ', 'andare'],
  ['caffe', 'caffè'],
  ['uova', 'uovo'],
  ['l’acqua', 'acqua'],
])('a search for "%s" finds %s first', (query, term) => {
  expect(createSearch([...verbs.words, ...food.words])(query)[0].term).toBe(
    term,
  );
});

test('a search takes its text literally', () => {
  const search = createSearch(food.words);
  expect(['.*', '|', '%'].flatMap(search)).toEqual([]);
});
