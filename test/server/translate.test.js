const net = require('node:net');
const {createApp} = require('../../server/app');

const apps = [];

const listen = async settings => {
  const app = await createApp({rateLimit: 0, trustProxy: false, ...settings});
  apps.push(app);
  return app.listen({host: '127.0.0.1', port: 0});
};

let address;
beforeAll(async () => {
  address = await listen();
});
afterAll(() => Promise.all(apps.map(app => app.close())));

const bodyFor = (term, to = 'en') => JSON.stringify({term, from: 'it', to});

const post = (body, {at = address, headers} = {}) =>
  fetch(`${at}/translate`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body,
  });

const expectRefusal = async (response, status, error) => {
  expect(response.status).toBe(status);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
  expect(await response.json()).toEqual({error, message: expect.any(String)});
};

describe('suggestions', () => {
  test.each([
    ['en', 'bread'],
    ['es', 'pan'],
    ['fr', 'pain'],
    ['de', 'Brot'],
  ])('pane in %s is %s', async (to, suggestion) => {
    const response = await post(bodyFor('pane', to));
    expect(response.status).toBe(200);
    expect(response.headers.get('set-cookie')).toBeNull();
    expect(await response.json()).toEqual({suggestion});
  });

  test.each([
    ['case and blanks', '  CAFFÈ ', 'coffee'],
    ['a combining accent', 'caffe\u0300', 'coffee'],
    ['an article', 'Il pane', 'bread'],
    ['an elided article', 'l’acqua', 'water'],
    ['an indefinite article', "un'arancia", 'orange'],
    ['a plural', 'uova', 'egg'],
    ['a plural with its article', 'gli uomini', 'man'],
    ['a feminine', 'attrice', 'actor'],
    ['a feminine plural', 'le amiche', 'friend'],
    ['the plural of an adjective', 'bianchi', 'white'],
    ['a present form', 'vado', 'to go'],
    ['a reflexive form', 'mi alzo', 'to get up'],
    ['a reflexive form with no pronoun', 'divertiamo', 'to have fun'],
    ['a participle', 'bevuto', 'to drink'],
    ['an agreeing participle', 'andate', 'to go'],
    ['a question with no mark', 'come stai', 'how are you'],
    ['a catalog sentence', 'che cosa prendi?', 'What are you having'],
    ['a catalog noun with no article', 'caffè macchiato', 'espresso'],
    ['the whole text before its article', "un po'", 'a bit'],
    ['an article alone', 'la', 'the'],
    ['a headword before a verb form', 'porta', 'door'],
    ['a headword before a participle', 'letto', 'bed'],
    ['a headword before a plural', 'sale', 'salt'],
    ['a plural that the article picks', 'le sale', 'hall'],
    ['a plural that the article picks', 'i venti', 'wind'],
    ['the easier homograph', 'vicino', 'near'],
    ['the noun that the article picks', 'il vicino', 'neighbour'],
    ['a future', 'andremo', 'to go'],
    ['an imperative with its pronouns', 'vattene', 'to go away'],
    ['the verb that takes no pronoun', 'alzo', 'to raise'],
    ['an adjective with an article', 'il rosso', 'red'],
    ['a missing accent', 'caffe', 'coffee'],
    ['a missing accent after an article', 'la citta', 'city'],
    ['a wrong accent', 'perchè', 'because'],
    ['e with no accent', 'e', 'and'],
    ['e with an accent', 'è', 'to be'],
  ])('knows %s: %s', async (_, term, meaning) => {
    const {suggestion} = await (await post(bodyFor(term))).json();
    expect(suggestion).toContain(meaning);
  });

  test('knows forms in the other languages too', async () => {
    const response = await post(bodyFor('Le uova', 'de'));
    expect(await response.json()).toEqual({suggestion: 'Ei'});
  });

  test('allows a call from any origin', async () => {
    const {status, headers} = await fetch(`${address}/translate`, {
      method: 'OPTIONS',
      headers: {
        Origin: 'http://localhost:8081',
        'Access-Control-Request-Method': 'POST',
        'Access-Control-Request-Headers': 'content-type',
      },
    });
    expect(status).toBe(204);
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-allow-headers')).toBe('content-type');
  });
});

describe('refusals', () => {
  test.each([
    ['zzzz', 'en'],
    ['il zzzz', 'en'],
    ['constructor', 'en'],
    ['?', 'en'],
    ['Un caffè, per favore.', 'es'],
  ])('%s has no translation in %s', async (term, to) =>
    expectRefusal(await post(bodyFor(term, to)), 404, 'unknown_word'),
  );

  test.each([
    bodyFor('pane', 'ja'),
    bodyFor('pane', 'constructor'),
    '{"term":"pain","from":"fr","to":"en"}',
  ])('an unsupported language: %s', async body =>
    expectRefusal(await post(body), 422, 'unsupported_language'),
  );

  test.each([
    '',
    '{"term":',
    'null',
    '[]',
    '{"term":"pane"}',
    bodyFor('  '),
    bodyFor(3),
    bodyFor(['pane']),
  ])('a malformed body: %s', async body =>
    expectRefusal(await post(body), 400, 'malformed_body'),
  );

  test('a body that is not JSON', async () => {
    const headers = {'Content-Type': 'text/plain'};
    const response = await post('pane', {headers});
    await expectRefusal(response, 415, 'unsupported_media_type');
  });

  test('a body over 4 KB', async () => {
    const ofSize = bytes => post(bodyFor('pane').padEnd(bytes));
    expect((await ofSize(4096)).status).toBe(200);
    await expectRefusal(await ofSize(4097), 413, 'body_too_large');
  });

  test('any other request', async () =>
    expectRefusal(await fetch(`${address}/translate`), 404, 'not_found'));
});

describe('the rate limit', () => {
  const from = (at, client) =>
    post(bodyFor('pane'), {at, headers: {'X-Forwarded-For': client}});

  test('refuses the excess, whatever address the caller claims', async () => {
    const at = await listen({rateLimit: 2});
    expect((await from(at, '192.0.2.1')).status).toBe(200);
    expect((await from(at, '192.0.2.2')).status).toBe(200);
    const response = await from(at, '192.0.2.3');
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    await expectRefusal(response, 429, 'too_many_requests');
  });

  test('counts each client apart behind a trusted proxy', async () => {
    const at = await listen({rateLimit: 1, trustProxy: 'loopback'});
    expect((await from(at, '192.0.2.1')).status).toBe(200);
    expect((await from(at, '192.0.2.2')).status).toBe(200);
    expect((await from(at, '192.0.2.1')).status).toBe(429);
  });
});

test.each([
  ['headers', 'X-Slow: '],
  ['body', 'Content-Type: application/json\r\nContent-Length: 4000\r\n\r\n'],
])('a request that drips its %s is closed at the limit', async (_, start) => {
  const {port} = new URL(await listen({requestTimeout: 300}));
  const began = Date.now();
  const socket = net.connect(port, '127.0.0.1');
  socket.write(`POST /translate HTTP/1.1\r\nHost: localhost\r\n${start}`);
  const drip = setInterval(() => socket.write('1'), 60);
  // A byte on its way as the server hangs up ends in a reset, which closes the socket too.
  await new Promise(resolve =>
    socket
      .resume()
      .on('error', () => {})
      .on('close', resolve),
  );
  clearInterval(drip);
  expect(Date.now() - began).toBeGreaterThanOrEqual(290);
  expect(Date.now() - began).toBeLessThan(10000);
});
