// Jest keeps a cache for each project, so the iOS and Android presets would compile every file
// twice. Outside production the platform decides only what `process.env.EXPO_OS` becomes, so
// a file without it is compiled once for both.
const {randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

const PATIENCE_MS = 3000;

const sleep = ms =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

/** Gives up in the end, since the worker that was to write `file` may have failed. */
const waitFor = file => {
  const deadline = Date.now() + PATIENCE_MS;
  while (!fs.existsSync(file) && Date.now() < deadline) {
    sleep(2);
  }
};

const createTransformer = ({caller}) => {
  const own = babelJest.createTransformer({caller});
  const shared = babelJest.createTransformer({
    caller: {...caller, platform: 'ios'},
  });

  const process = (source, file, options) => {
    if (source.includes('EXPO_OS')) {
      return own.process(source, file, options);
    }
    const key = shared.getCacheKey(source, file, {
      ...options,
      configString: options.config.rootDir,
    });
    const folder = path.join(options.config.cacheDirectory, 'both-phones', key);
    const entry = path.join(folder, 'compiled.json');
    // Workers meet the same files at the same moment. The one that makes the folder compiles.
    if (!fs.mkdirSync(folder, {recursive: true})) {
      waitFor(entry);
    }
    if (fs.existsSync(entry)) {
      return JSON.parse(fs.readFileSync(entry, 'utf8'));
    }
    const {code, map} = shared.process(source, file, options);
    // Renamed into place, so that no other worker reads half of it.
    const unfinished = `${entry}.${randomUUID()}`;
    fs.writeFileSync(unfinished, JSON.stringify({code, map}));
    fs.renameSync(unfinished, entry);
    return {code, map};
  };

  return {canInstrument: true, getCacheKey: own.getCacheKey, process};
};

module.exports = {createTransformer};
