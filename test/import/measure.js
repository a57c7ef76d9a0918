// Usage: node test/import/measure.js FILE
// Reads and checks one file, and prints the outcome, the time and the peak memory.

const fs = require('node:fs');
const Module = require('node:module');
const path = require('node:path');
const {transformFileSync} = require('@babel/core');

const source = path.join(__dirname, '../../src');
const loadPlain = Module._extensions['.js'];
Module._extensions['.js'] = (module, file) =>
  file.startsWith(source)
    ? module._compile(transformFileSync(file, {envName: 'test'}).code, file)
    : loadPlain(module, file);

const {checkRows, layoutOf} = require('../../src/domain/import');
const {readTable} = require('../../src/services/files/readTable');
// Compiled ahead, so that Babel is not timed.
require('../../src/services/files/parseCsv');
require('../../src/services/files/parseWorkbook');

const outcomeOf = async name => {
  const table = await readTable({
    name,
    size: fs.statSync(name).size,
    readBytes: async () => new Uint8Array(fs.readFileSync(name)),
  });
  const {valid, invalidCount} = checkRows(table, layoutOf(table), new Set());
  return `${valid.length} valid, ${invalidCount} invalid`;
};

const start = performance.now();
const megabytesBefore = process.memoryUsage.rss() / 2 ** 20;
outcomeOf(process.argv[2])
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
