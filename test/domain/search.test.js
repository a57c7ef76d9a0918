import food from '../../src/content/topics/food.json';
import verbs from '../../src/content/topics/verbs.json';
import {createSearch} from '../../src/domain/search';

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
