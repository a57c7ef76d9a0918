const fs = require('node:fs');
const path = require('node:path');
const {files} = require('../../package.json');

const PROJECT = path.join(__dirname, '../..');

const isPacked = file =>
  ['README.md', ...files].some(
    entry => file === entry || file.startsWith(`${entry}/`),
  );

const pages = ['.', 'docs']
  .flatMap(folder =>
    fs
      .readdirSync(path.join(PROJECT, folder))
      .map(name => path.posix.join(folder, name)),
  )
  .filter(file => file.endsWith('.md') && isPacked(file));

test.each(pages)('the package holds every file that %s links to', page => {
  const text = fs.readFileSync(path.join(PROJECT, page), 'utf8');
  const missing = [...text.matchAll(/\]\((?!https?:)([^)#]+)/g)]
    .map(([, link]) => path.posix.join(path.posix.dirname(page), link))
    .filter(
      file => !isPacked(file) || !fs.existsSync(path.join(PROJECT, file)),
    );
  expect(missing).toEqual([]);
});
