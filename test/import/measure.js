// Usage: node test/import/measure.js FILE CACHE_FOLDER
// Reads and checks one file, and prints the outcome, the time and the peak memory.
// The first run leaves the compiled source in the folder, so that later ones do not load Babel.

const fs = require('node:fs');
const Module = require('node:module');
const path = require('node:path');

const [name, cacheFolder] = process.argv.slice(2);
const source = path.join(__dirname, '../../src');

const compiled = file => {
  const cached = path.join(
    cacheFolder,
    encodeURIComponent(path.relative(source, file)),
  );
  if (!fs.existsSync(cached)) {
    const {transformFileSync} = require('@babel/core');
    fs.writeFileSync(cached, transformFileSync(file, {envName: 'test'}).code);
  }
  return fs.readFileSync(cached, 'utf8');
};

const loadPlain = Module._extensions['.js'];
Module._extensions['.js'] = (module, file) =>
  file.startsWith(source)
    ? module._compile(compiled(file), file)
    : loadPlain(module, file);

const {checkRows} = require('../../src/domain/import');
const {readTable} = require('../../src/services/files/readTable');
// Loaded ahead, so that only the reading is measured.
require('../../src/content/topics');
require('../../src/services/files/parseCsv');
require('../../src/services/files/parseWorkbook');

const outcomeOf = async () => {
  const {table, layout} = await readTable({
    name,
    size: fs.statSync(name).size,
    readBytes: async () => new Uint8Array(fs.readFileSync(name)),
  });
  const {valid, invalidCount} = checkRows(table, layout, new Set());
  return `${valid.length} valid, ${invalidCount} invalid`;
};

const start = performance.now();
const megabytesBefore = process.memoryUsage.rss() / 2 ** 20;
outcomeOf()
  .catch(error => error.message)
  .then(outcome =>
    console.log(
      JSON.stringify({
        outcome,
        milliseconds: Math.round(performance.now() - start),
        addedMegabytes: Math.round(
          process.resourceUsage().maxRSS / 1024 - megabytesBefore,
        ),
      }),
    ),
  );
