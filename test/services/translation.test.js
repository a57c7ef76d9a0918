import {loopbackFetch, startStandIn, until} from '../support/standIn';

const PANE = {term: 'pane', to: 'en'};

const launch = ({url = '', isDev = false, hostUri, page}) => {
  jest.resetModules();
  process.env.EXPO_PUBLIC_TRANSLATE_URL = url;
  global.__DEV__ = isDev;
  jest.doMock('expo-constants', () => ({expoConfig: {hostUri}}));
  jest.doMock('react-native', () => ({Platform: {OS: page ? 'web' : 'ios'}}));
  global.document = page && {
    location: new URL(page.url),
    querySelector: () => (page.hasTag ? {} : null),
  };
  return {
    ...require('../../src/config/endpoints'),
    ...require('../../src/services/translation'),
  };
};

afterEach(() => {
  global.__DEV__ = true;
  delete global.document;
  delete process.env.EXPO_PUBLIC_TRANSLATE_URL;
});

describe('the address', () => {
  test.each([
    ['https://words.example', 'https://words.example/translate'],
    ['https://words.example/api/', 'https://words.example/api/translate'],
    ['https://words.example/translate', 'https://words.example/translate'],
    ['http://localhost:8787', 'http://localhost:8787/translate'],
    ['http://[::1]:8787', 'http://[::1]:8787/translate'],
    ['http://10.0.2.2:8787', 'http://10.0.2.2:8787/translate'],
    ['http://172.20.0.3', 'http://172.20.0.3/translate'],
    ['http://laptop.local:8787', 'http://laptop.local:8787/translate'],
    ['http://words.example', null],
    ['http://172.32.0.3', null],
    ['http://192.168.1.2.example', null],
    ['http://localhost@words.example', null],
    ['ftp://localhost', null],
    ['not an address', null],
  ])('set to %s is %s', (url, expected) => {
    const {TRANSLATE_URL} = launch({url, isDev: true, hostUri: '10.0.0.9:1'});
    expect(TRANSLATE_URL).toBe(expected);
  });

  test.each([
    [
      {isDev: true, hostUri: '192.168.1.20:8081'},
      'http://192.168.1.20:8787/translate',
    ],
    [
      {isDev: true, page: {url: 'http://localhost:8081/'}},
      'http://localhost:8787/translate',
    ],
    [{isDev: true, hostUri: 'tunnel.example'}, null],
    [{isDev: true}, null],
    [
      {page: {url: 'http://127.0.0.1:8080/', hasTag: true}},
      'http://127.0.0.1:8080/translate',
    ],
    [{page: {url: 'https://files.example/'}}, null],
    [{hostUri: '192.168.1.20:8081'}, null],
  ])('not set, with %j, is %s', (build, expected) => {
    expect(launch(build).TRANSLATE_URL).toBe(expected);
  });
});

describe('the HTTP suggester', () => {
  let backend;
  let suggest;

  beforeEach(async () => {
    backend = await startStandIn();
    global.fetch = jest.fn(loopbackFetch);
    ({suggest} = launch({url: backend.address}).translationSuggester);
  });
  afterEach(() => {
    jest.restoreAllMocks();
    return backend.close();
  });

  test('posts the word and gives the suggestion', async () => {
    backend.answer = response => response.end('{"suggestion":"bread"}');
    expect(await suggest(PANE)).toBe('bread');
    expect(backend.posts).toMatchObject([
      {url: '/translate', body: '{"term":"pane","from":"it","to":"en"}'},
    ]);
  });

  test.each([
    [404, '{"error":"unknown_word"}'],
    [429, '{"error":"too_many_requests"}'],
    [500, '{"suggestion":"bread"}'],
    [200, '<html>Sign in to this network</html>'],
    [200, '{"suggestion":3}'],
    [200, '{"suggestion":" "}'],
  ])('gives null for %i %s', async (status, body) => {
    backend.answer = response => response.writeHead(status).end(body);
    expect(await suggest(PANE)).toBeNull();
  });

  test('gives null when the server is down', async () => {
    await backend.close();
    expect(await suggest(PANE)).toBeNull();
  });

  test.each([
    ['never comes', () => {}],
    ['never ends', response => response.write('{"suggestion":')],
  ])('gives null after 8 seconds if the answer %s', async (_, answer) => {
    backend.answer = answer;
    const timers = jest.spyOn(global, 'setTimeout');
    const suggestion = suggest(PANE);
    await until(() => backend.posts.length === 1);
    const [timeUp] = timers.mock.calls.find(([, ms]) => ms === 8000);
    timeUp();
    expect(await suggestion).toBeNull();
  });

  test('makes no call with no address', async () => {
    const {translationSuggester} = launch({});
    expect(translationSuggester.isAvailable).toBe(false);
    expect(await translationSuggester.suggest(PANE)).toBeNull();
    expect(fetch).not.toHaveBeenCalled();
  });
});
