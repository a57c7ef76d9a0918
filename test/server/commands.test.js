const {spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT = path.join(__dirname, '../..');
const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE = `_expo/static/js/web/index-${HASH}.js`;
const WASM = `assets/node_modules/expo-sqlite/wa-sqlite.${HASH}.wasm`;
const BUILD = {
  'index.html': '<html><head></head><body>the app</body></html>',
  'favicon.ico': '',
  [BUNDLE]: '',
  [WASM]: '',
};

// What the package holds besides its build. A copy of it can have a dist of its own.
const SERVER_FILES = [
  'package.json',
  ...require('../../package.json')
    .files.filter(name => name !== 'dist')
    .map(name => name.replace('/*.json', '')),
];

let root;
const children = [];

beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'flashcards-'));
  SERVER_FILES.forEach(name =>
    fs.cpSync(path.join(PROJECT, name), path.join(root, name), {
      recursive: true,
    }),
  );
  fs.symlinkSync(
    path.join(PROJECT, 'node_modules'),
    path.join(root, 'node_modules'),
    'junction',
  );
  Object.entries(BUILD).forEach(([name, text]) => {
    const file = path.join(root, 'dist', name);
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, text);
  });
});

afterEach(() => {
  children.splice(0).forEach(child => child.kill());
  fs.rmSync(root, {recursive: true});
});

const run = (script, env) => {
  const child = spawn(process.execPath, [path.join(root, 'server', script)], {
    env: {PORT: '0', ...env},
  });
  children.push(child);
  let output = '';
  [child.stdout, child.stderr].forEach(stream =>
    stream.on('data', text => (output += text)),
  );
  const ended = once(child, 'close').then(([code]) => ({code, output}));
  return {child, ended};
};

const serve = async (script, env) => {
  const {child, ended} = run(script, env);
  const line = await Promise.race([
    once(child.stdout, 'data'),
    ended.then(({output}) => Promise.reject(new Error(output))),
  ]);
  return {address: /http:\S+/.exec(line)[0], stop: () => child.kill() && ended};
};

const post = (address, body = '{"term":"pane","from":"it","to":"en"}') =>
  fetch(`${address}/translate`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body,
  });

describe('npm run server', () => {
  test('listens on loopback, and prints no warning and no word', async () => {
    const {address, stop} = await serve('main.js');
    expect(address).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    expect((await post(address)).status).toBe(200);
    expect((await post(address, '{"term": segreto')).status).toBe(400);
    expect(await stop()).toEqual({
      code: 0,
      output: `The translation server is running at ${address}\n`,
    });
  });

  test('takes its limit from RATE_LIMIT', async () => {
    const {address} = await serve('main.js', {RATE_LIMIT: '1'});
    expect((await post(address)).status).toBe(200);
    expect((await post(address)).status).toBe(429);
  });
});

describe('italian-flashcards', () => {
  test('serves the app and /translate on one origin', async () => {
    const {address} = await serve('cli.js', {RATE_LIMIT: '1'});
    for (const page of ['/', '/index.html', '/?from=bookmark']) {
      const response = await fetch(address + page);
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(await response.text()).toMatch(/serves-translate.*the app/);
    }
    expect(await (await post(address)).json()).toEqual({suggestion: 'bread'});
    expect((await fetch(`${address}/missing.js`)).status).toBe(404);
    expect((await fetch(`${address}/package.json`)).status).toBe(404);
  });

  test('lets the browser keep only the hashed files', async () => {
    const {address} = await serve('cli.js');
    const header = async (file, name) =>
      (await fetch(`${address}/${file}`)).headers.get(name);
    expect(await header(BUNDLE, 'cache-control')).toContain('immutable');
    expect(await header(WASM, 'cache-control')).toContain('immutable');
    expect(await header(WASM, 'content-type')).toBe('application/wasm');
    expect(await header('favicon.ico', 'cache-control')).toBe('no-cache');
  });

  const expectFailure = async (env, message) => {
    const {code, output} = await run('cli.js', env).ended;
    expect(code).toBe(1);
    expect(output.trim().split('\n')).toEqual([
      expect.stringContaining(message),
    ]);
  };

  test.each([
    [{PORT: 'eighty'}, 'PORT must be a whole number'],
    [{PORT: '70000'}, 'PORT must be a whole number'],
    [{RATE_LIMIT: '-1'}, 'RATE_LIMIT must be a whole number'],
    [{TRUST_PROXY: 'true'}, 'TRUST_PROXY must list addresses'],
  ])('explains the setting %j', expectFailure);

  test('explains a port in use', async () => {
    const {port} = new URL((await serve('cli.js')).address);
    await expectFailure({PORT: port}, `Port ${port} is in use`);
  });

  test('explains a missing build', async () => {
    fs.rmSync(path.join(root, 'dist'), {recursive: true});
    await expectFailure({}, 'npm run build:web');
  });
});
