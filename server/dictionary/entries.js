const fs = require('node:fs');
const path = require('node:path');
const {frontOf} = require('../../src/domain/words');

const CONTENT = path.join(__dirname, '../../src/content');
const TRANSLATIONS = path.join(__dirname, 'translations');

const readFolder = folder =>
  fs
    .readdirSync(path.join(CONTENT, folder))
    .filter(name => name.endsWith('.json'))
    .sort()
    .map(name => require(path.join(CONTENT, folder, name)));

const readTopicWords = () =>
  readFolder('topics')
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .flatMap(topic => topic.words);

/** The rows of the files in translations/, each as `{word, es, fr, de}`. */
const readTranslations = () =>
  fs.readdirSync(TRANSLATIONS).flatMap(name => {
    const [columns, ...rows] = fs
      .readFileSync(path.join(TRANSLATIONS, name), 'utf8')
      .trim()
      .split(/\r?\n/)
      .map(line => line.split('\t'));
    return rows.map(row =>
      Object.fromEntries(columns.map((column, index) => [column, row[index]])),
    );
  });

/** What joins a row to its word: the card's front, with the hint that tells homographs apart. */
const senseKey = word => frontOf(word) + (word.hint ? ` (${word.hint})` : '');

/** Each bundled word with its `translations` by language. Of two homographs, the earlier is the likelier. */
const loadEntries = () => {
  const rows = new Map(
    readTranslations().map(({word, ...translations}) => [word, translations]),
  );
  const topicEntries = readTopicWords()
    .sort((a, b) => a.level.localeCompare(b.level))
    .map(word => ({
      ...word,
      translations: {en: word.translation, ...rows.get(senseKey(word))},
    }));
  const catalogEntries = readFolder('catalog')
    .flatMap(list => list.words)
    .map(({term, translation}) => ({
      term,
      isFromCatalog: true,
      translations: {en: translation},
    }));
  return [...topicEntries, ...catalogEntries];
};

module.exports = {loadEntries, readTopicWords, readTranslations, senseKey};
