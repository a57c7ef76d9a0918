import fc from 'fast-check';
import topics from '../../src/content/topics';
import {formsOf} from '../../src/domain/grammar';
import {createSearch, describeMatch} from '../../src/domain/search';
import {holds} from '../support/seeded';

const words = topics
  .flatMap(topic => topic.words)
  .sort((a, b) => a.level.localeCompare(b.level));
const search = createSearch(words);

test.each([
  ['vorrei', 'volere', 'vorrei: condizionale of volere'],
  ['andremo', 'andare', 'andremo: futuro of andare'],
  ['andavo', 'andare', 'andavo: imperfetto of andare'],
  ['vada', 'andare', 'vada: imperativo or congiuntivo of andare'],
  ['mangiando', 'mangiare', 'mangiando: gerund of mangiare'],
  ['io parlo', 'parlare', 'parlo: presente of parlare'],
  ['lui è andato', 'andare', 'è andato: passato prossimo of andare'],
  ['sono andato/a', 'andare', 'sono andato: passato prossimo of andare'],
  [
    'me ne sono andata',
    'andarsene',
    'me ne sono andata: passato prossimo of andarsene',
  ],
  ['ANDATI', 'andare', 'andati: participle of andare'],
  ['ho fatto', 'fare', 'ho fatto: passato prossimo of fare'],
  ['mi alzo', 'alzarsi', 'mi alzo: presente of alzarsi'],
  ['puo', 'potere', 'può: presente of potere'],
  ['è', 'essere', 'è: presente of essere'],
  ['e', 'e'],
  ['belle', 'bello', 'belle: feminine plural of bello'],
  ['bianchi', 'bianco', 'bianchi: plural of bianco'],
  ['attrici', 'attore', 'attrici: feminine plural of attore'],
  ['della', 'di', 'della: form of di'],
  ['miei', 'mio', 'miei: plural of mio'],
  ['uova', 'uovo', 'uova: plural of uovo'],
  ['un gatto', 'gatto'],
  ['l’acqua', 'acqua'],
  ['Ciao!', 'ciao'],
  ["perche'", 'perché'],
  ['d‘accordo', "d'accordo"],
  ['caffe', 'caffè'],
  ['scontr', 'scontrino'],
  ['like', 'piacere'],
  ['the cat', 'gatto'],
  ['the day after tomorrow', 'dopodomani'],
  ['eat', 'mangiare'],
  [' To Go ', 'andare'],
])('a search for "%s" finds %s first', (query, term, note = null) => {
  const [found] = search(query);
  expect([found.term, describeMatch(found, query)]).toEqual([term, note]);
});

test.each([
  ['andremo', 'ce ne andremo: futuro'],
  ['sono andata', 'me ne sono andata: passato prossimo'],
  ['ero andata', 'me ne ero andata: trapassato'],
])('"%s", typed without its pronouns, is shown as "%s"', (query, note) => {
  const leave = words.find(word => word.term === 'andarsene');
  expect(describeMatch(leave, query)).toBe(`${note} of andarsene`);
});

test('every form of every word finds it', () => {
  holds(
    fc.property(fc.constantFrom(...words), fc.nat(), (word, at) => {
      const forms = formsOf(word);
      expect(search(forms[at % forms.length].text)).toContain(word);
    }),
  );
});

test('one letter gives the best 200 matches, its own word first', () => {
  const found = search('a');
  expect([found.length, found[0].term]).toEqual([200, 'a']);
});

test('an own word is found in any script', () => {
  const own = {term: 'Il Gatto (m.)', translation: 'Кошка, 猫'};
  expect(['gatto', 'кошка', '猫'].map(createSearch([own]))).toEqual([
    [own],
    [own],
    [own],
  ]);
});

test('a search takes its text literally', () => {
  expect(['.*', '|', '%', '\x03'].flatMap(search)).toEqual([]);
});
