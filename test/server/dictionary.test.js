const {
  loadEntries,
  readTopicWords,
  readTranslations,
  senseKey,
} = require('../../server/dictionary/entries');
const {createTranslator} = require('../../server/dictionary/translator');
const {TRANSLATION_LANGUAGES} = require('../../src/config/languages');

const entries = loadEntries();
const translate = createTranslator(entries);
const rowKeys = readTranslations().map(row => row.word);

test.each(Object.keys(TRANSLATION_LANGUAGES))(
  'every built-in word has a translation in %s',
  to => {
    const lacking = entries
      .filter(({level}) => level)
      .filter(entry => !entry.translations[to] || !translate(entry.term, to));
    expect(lacking.map(senseKey)).toEqual([]);
  },
);

test('every row of the translations belongs to one word', () => {
  const wordKeys = readTopicWords().map(senseKey);
  const stray = rowKeys.filter(
    key => wordKeys.filter(other => other === key).length !== 1,
  );
  expect(stray).toEqual([]);
});

test('no word has two rows', () => {
  expect(rowKeys.filter((key, at) => rowKeys.indexOf(key) !== at)).toEqual([]);
});

test('every bundled word and listed form is known in English', () => {
  const unknown = entries
    .flatMap(({term, plural, feminine, present = [], participle}) => [
      term,
      plural,
      feminine,
      participle,
      ...present,
    ])
    .filter(form => form && !translate(form, 'en'));
  expect(unknown).toEqual([]);
});

test('every noun with its article gives that noun', () => {
  const wrong = entries.filter(
    ({pos, article, term, translation}) =>
      pos === 'noun' && translate(`${article} ${term}`, 'en') !== translation,
  );
  expect(wrong.map(senseKey)).toEqual([]);
});

describe('an article that rules our word out gives no suggestion', () => {
  const terms = ['mostrare', 'mentire', 'capitale', 'fronte'];
  const amongFour = createTranslator(
    entries.filter(({term, gender}) => terms.includes(term) && gender !== 'm'),
  );

  test.each([
    ['il mostro', 'mostro'],
    ['il mento', 'mento'],
    ['il capitale', 'la capitale'],
    ['il fronte', 'la fronte'],
  ])('%s, though it knows %s', (ruledOut, known) => {
    expect(amongFour(ruledOut, 'en')).toBeUndefined();
    expect(amongFour(known, 'en')).toBeDefined();
  });
});
