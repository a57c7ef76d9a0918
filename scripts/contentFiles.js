const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {TENSES, deckOf} = require('../src/domain/grammar/index.js');
const {coresOf} = require('../src/domain/searchKeys');

const CONTENT = path.join(__dirname, '../src/content');
const DECKS = path.join(CONTENT, 'decks.json');
const VERB_FORMS = path.join(CONTENT, 'verbForms.json');
const MANIFEST = path.join(CONTENT, 'manifest.json');

const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

const filesIn = folder =>
  fs
    .readdirSync(path.join(CONTENT, folder))
    .filter(name => name.endsWith('.json'))
    .map(name => path.join(CONTENT, folder, name));

/** What the app needs at launch in place of the words: the topics' names and a digest of them all. */
const buildManifest = () => {
  const topics = filesIn('topics')
    .map(readJson)
    .sort((a, b) => a.sortOrder - b.sortOrder);
  return {
    version: createHash('sha256').update(JSON.stringify(topics)).digest('hex'),
    topics: topics.map(({id, name, icon, sortOrder}) => ({
      id,
      name,
      icon,
      sortOrder,
    })),
  };
};

const readVerbs = () => readJson(path.join(CONTENT, 'topics/verbs.json')).words;

/** The ids of the verbs that each tense schedules, in order, so that starting a tense conjugates nothing. */
const buildDecks = () => {
  const words = readVerbs();
  return Object.fromEntries(
    TENSES.map(({name}) => [name, deckOf(name, words).map(verb => verb.id)]),
  );
};

/** What a search compares each verb with, so that it conjugates only those that it shows. */
const buildVerbForms = () =>
  Object.fromEntries(
    readVerbs().map(verb => [verb.term, coresOf(verb).join()]),
  );

module.exports = {
  VERB_FORMS,
  buildVerbForms,
  DECKS,
  MANIFEST,
  buildDecks,
  buildManifest,
  filesIn,
  readJson,
};
