// Gives each new word its id, rewrites content files with one word a line, and renews the files made from them.
// Usage: node scripts/formatContent.js [file...]   (default: every topic and catalog list)
const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const {
  DECKS,
  MANIFEST,
  VERB_FORMS,
  buildDecks,
  buildManifest,
  buildVerbForms,
  filesIn,
  readJson,
} = require('./contentFiles');

const writeRows = (file, head, key, rows) => {
  const fields = Object.entries(head).map(
    ([name, value]) => `  "${name}": ${JSON.stringify(value)},\n`,
  );
  const lines = rows.map(row => `    ${JSON.stringify(row)}`).join(',\n');
  fs.writeFileSync(
    file,
    `{\n${fields.join('')}  "${key}": [\n${lines}\n  ]\n}\n`,
  );
};

const writeEntries = (file, object) => {
  const lines = Object.entries(object).map(
    ([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`,
  );
  fs.writeFileSync(file, `{\n${lines.join(',\n')}\n}\n`);
};

const format = file => {
  const {words, ...head} = readJson(file);
  const isTopic = 'sortOrder' in head;
  const rows = isTopic
    ? words.map(word => ({id: randomUUID(), ...word}))
    : words;
  writeRows(file, head, 'words', rows);
};

const given = process.argv.slice(2);
(given.length ? given : ['topics', 'catalog'].flatMap(filesIn)).forEach(format);

const {version, topics} = buildManifest();
writeRows(MANIFEST, {version}, 'topics', topics);

writeEntries(DECKS, buildDecks());
writeEntries(VERB_FORMS, buildVerbForms());
