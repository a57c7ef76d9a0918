// Gives each new word its id and rewrites content files with one word a line.
// Usage: node scripts/formatContent.js [file...]   (default: every topic and catalog list)
const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const CONTENT = path.join(__dirname, '../src/content');

const filesIn = folder =>
  fs
    .readdirSync(path.join(CONTENT, folder))
    .filter(name => name.endsWith('.json'))
    .map(name => path.join(CONTENT, folder, name));

const format = file => {
  const {words, ...head} = JSON.parse(fs.readFileSync(file, 'utf8'));
  const isTopic = 'sortOrder' in head;
  const rows = words.map(word =>
    JSON.stringify(isTopic ? {id: randomUUID(), ...word} : word),
  );
  const fields = Object.entries(head).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)},\n`,
  );
  fs.writeFileSync(
    file,
    `{\n${fields.join('')}  "words": [\n    ${rows.join(',\n    ')}\n  ]\n}\n`,
  );
};

const given = process.argv.slice(2);
(given.length ? given : ['topics', 'catalog'].flatMap(filesIn)).forEach(format);
