import fs from 'node:fs';
import {
  loopbackFetch,
  onLoopback,
  pause,
  startStandIn,
  until,
} from '../support/standIn';

const API_KEY = '0123456789abcdef0123456789abcdef';
const SECRET = 'segretissimo';
const LONG_ENOUGH_TO_SEND = 200;

// The SDKs and NetInfo's JavaScript are real. Only what lies under them is replaced.
let bugsnag;
let sdkLoads;
let queuedFiles;
let connection;
let page;

const mockFileSystem = files => {
  class File {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
    }
    write = text => files.set(this.uri, text);
    text = async () => files.get(this.uri);
    delete = () => files.delete(this.uri);
  }
  class Directory extends File {
    exists = true;
    list = () =>
      [...files.keys()]
        .filter(uri => uri.startsWith(`${this.uri}/`))
        .map(uri => new File(uri));
    delete = () => this.list().forEach(file => file.delete());
  }
  return {File, Directory, Paths: {cache: {uri: 'cache'}}};
};

const mockPhone = () => {
  // A connection of its own, so that the clients of earlier launches stay as they were.
  const link = {isConnected: true, listeners: []};
  connection = {
    set: isConnected => {
      link.isConnected = isConnected;
      link.listeners.forEach(listener => listener({isConnected}));
    },
  };
  jest.dontMock('../../src/services/crashReports/sdk');
  jest.dontMock('@react-native-community/netinfo');
  jest.doMock(
    '@react-native-community/netinfo/lib/commonjs/internal/nativeInterface',
    () => ({
      configure: () => {},
      getCurrentState: async () => ({isConnected: link.isConnected}),
      eventEmitter: {addListener: (_, call) => link.listeners.push(call)},
    }),
  );
  const fileSystem = mockFileSystem(queuedFiles);
  jest.doMock('expo-file-system', () => fileSystem);
  jest.doMock('expo-secure-store', () => ({getItem() {}, setItem() {}}));
  jest.doMock('expo-crypto', () => ({
    CryptoDigestAlgorithm: {},
    digestStringAsync: async () => 'digest',
  }));
  jest.doMock('@bugsnag/expo', () => {
    sdkLoads += 1;
    return jest.requireActual('@bugsnag/expo');
  });
  let handler = () => {};
  global.ErrorUtils = {
    ...global.ErrorUtils,
    getGlobalHandler: () => handler,
    setGlobalHandler: next => (handler = next),
  };
  return error => handler(error, true);
};

const mockBrowser = () => {
  const {JSDOM, VirtualConsole} = require('jsdom');
  page = new JSDOM('', {
    url: `http://127.0.0.1/lists/${SECRET}`,
    runScripts: 'outside-only',
    virtualConsole: new VirtualConsole(),
  }).window;
  const {open} = page.XMLHttpRequest.prototype;
  page.XMLHttpRequest.prototype.open = function (method, url) {
    open.call(this, method, onLoopback(url));
  };
  jest.doMock('../../src/services/crashReports/sdk', () =>
    require('../../src/services/crashReports/sdk.web'),
  );
  const source = require.resolve('@bugsnag/browser');
  jest.doMock('@bugsnag/browser', () => {
    sdkLoads += 1;
    page.eval(fs.readFileSync(source, 'utf8'));
    return page.Bugsnag;
  });
  return error => page.onerror(error.message, 'app.js', 1, 1, error);
};

const launchOn = (mockPlatform, {apiKey = API_KEY, endpoint} = {}) => {
  jest.resetModules();
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = apiKey;
  process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT = endpoint ?? bugsnag.address;
  jest.doMock('expo-constants', () => ({
    __esModule: true,
    default: {expoConfig: {version: '1.2.3'}},
  }));
  const throwUncaught = mockPlatform();
  return {throwUncaught, ...require('../../src/services/crashReports')};
};

const nextEvent = async () => {
  await until(() => bugsnag.posts.length > 0);
  const {body} = bugsnag.posts.shift();
  expect(body).not.toContain(SECRET);
  return JSON.parse(body).events[0];
};

const expectSilence = async () => {
  await pause(LONG_ENOUGH_TO_SEND);
  expect(bugsnag.posts).toEqual([]);
};

beforeEach(async () => {
  bugsnag = await startStandIn();
  sdkLoads = 0;
  queuedFiles = new Map();
  global.fetch = jest.fn(loopbackFetch);
});

afterEach(async () => {
  // Going offline stops the phone SDK's retry timer.
  connection?.set(false);
  page?.close();
  await bugsnag.close();
  delete process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  delete process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT;
  const elsewhere = fetch.mock.calls.filter(
    ([url]) => url !== `${bugsnag.address}/`,
  );
  expect(elsewhere).toEqual([]);
});

describe.each([
  ['on a phone', mockPhone],
  ['in a browser', mockBrowser],
])('%s', (_, mockPlatform) => {
  const launch = build => launchOn(mockPlatform, build);

  const launchOptedIn = async () => {
    const app = launch();
    await app.setCrashReporting(true);
    return app;
  };

  test.each([
    ['when off', false, {}],
    ['with no API key', true, {apiKey: ''}],
    ['with a malformed endpoint', true, {endpoint: 'not an address'}],
  ])('Bugsnag is not loaded %s', async (__, enabled, build) => {
    const app = launch(build);
    await app.setCrashReporting(enabled);
    await app.reportCrash(new Error());
    expect(sdkLoads).toBe(0);
    await expectSilence();
  });

  test('turning it on sends no session', async () => {
    await launchOptedIn();
    expect(sdkLoads).toBe(1);
    await expectSilence();
  });

  test('a report holds the class and frames, and nothing about the learner', async () => {
    const app = await launchOptedIn();
    const error = new RangeError(`No ${SECRET}\n    at ${SECRET} (bar:10:30)`, {
      cause: {name: SECRET, message: SECRET},
    });
    await app.reportCrash(error);
    const {exceptions, ...rest} = await nextEvent();
    expect(rest).toEqual({
      payloadVersion: '4',
      severity: 'error',
      severityReason: {type: expect.any(String)},
      unhandled: false,
      app: {
        version: '1.2.3',
        releaseStage: 'production',
        type: expect.any(String),
      },
      user: {id: '[REDACTED]'},
      request: {clientIp: '[REDACTED]'},
    });
    expect(exceptions).toEqual([
      {
        errorClass: 'RangeError',
        type: expect.any(String),
        stacktrace: expect.any(Array),
      },
    ]);
    expect(exceptions[0].stacktrace[0]).toMatchObject({
      file: 'crashReports.test.js',
      lineNumber: expect.any(Number),
    });
  });

  test.each([
    [SECRET],
    [{name: SECRET, message: SECRET}],
    [{term: SECRET}],
    [null],
  ])('throwing %j gives nothing away', async thrown => {
    await (await launchOptedIn()).reportCrash(thrown);
    expect((await nextEvent()).exceptions[0].errorClass).toBe('Error');
  });

  test('an uncaught error is reported', async () => {
    (await launchOptedIn()).throwUncaught(new TypeError(SECRET));
    expect(await nextEvent()).toMatchObject({
      unhandled: true,
      exceptions: [{errorClass: 'TypeError'}],
    });
  });

  test('a crash while Bugsnag loads is reported once', async () => {
    const app = launch();
    app.setCrashReporting(true);
    app.setCrashReporting(true);
    await app.reportCrash(new Error());
    await nextEvent();
    await expectSilence();
  });

  test('nothing is sent if it is turned off while Bugsnag loads', async () => {
    const app = launch();
    await Promise.all([
      app.setCrashReporting(true),
      app.reportCrash(new Error()),
      app.setCrashReporting(false),
    ]);
    await expectSilence();
  });

  test('nothing is sent once it is off again, then or later', async () => {
    const app = await launchOptedIn();
    await app.setCrashReporting(false);
    await app.reportCrash(new Error());
    app.throwUncaught(new Error());
    await app.setCrashReporting(true);
    await expectSilence();
    await app.reportCrash(new Error());
    await nextEvent();
  });

  test('an unreachable endpoint affects nothing', async () => {
    const app = await launchOptedIn();
    await bugsnag.close();
    await expect(app.reportCrash(new Error())).resolves.toBeUndefined();
    await expectSilence();
  });
});

describe("the phone's queue", () => {
  const queueOneReport = async () => {
    const app = launchOn(mockPhone);
    await app.setCrashReporting(true);
    await pause(10);
    connection.set(false);
    await app.reportCrash(new Error(SECRET));
    await until(() => queuedFiles.size === 1);
    return app;
  };

  test('holds no word, and is sent when the connection returns', async () => {
    await queueOneReport();
    expect([...queuedFiles.values()][0]).not.toContain(SECRET);
    connection.set(true);
    await nextEvent();
  });

  test('is emptied by turning reports off', async () => {
    const app = await queueOneReport();
    await app.setCrashReporting(false);
    expect(queuedFiles.size).toBe(0);
    await app.setCrashReporting(true);
    connection.set(true);
    await expectSilence();
  });

  test('is emptied by a launch with reports off', async () => {
    await queueOneReport();
    await launchOn(mockPhone).setCrashReporting(false);
    expect(queuedFiles.size).toBe(0);
  });

  test('is not sent even if it cannot be deleted', async () => {
    const app = await queueOneReport();
    jest.spyOn(queuedFiles, 'delete').mockImplementationOnce(() => {
      throw new Error('The disk failed');
    });
    await app.setCrashReporting(false);
    expect(queuedFiles.size).toBe(1);
    connection.set(true);
    await expectSilence();
  });

  test.each([
    ['is refused', response => response.writeHead(503).end()],
    ['is cut off', response => response.destroy()],
  ])('takes no report that %s after the switch', async (_, fail) => {
    const app = launchOn(mockPhone);
    const held = new Promise(resolve => (bugsnag.answer = resolve));
    await app.setCrashReporting(true);
    await pause(10);
    await app.reportCrash(new Error());
    await nextEvent();
    connection.set(false);
    await app.setCrashReporting(false);
    fail(await held);
    await expectSilence();
    expect(queuedFiles.size).toBe(0);
  });
});

test('an SDK that fails to load affects nothing', async () => {
  const app = launchOn(mockPhone);
  jest.doMock('@bugsnag/expo', () => {
    throw new Error('No native module');
  });
  await expect(app.setCrashReporting(true)).resolves.toBeUndefined();
  await expect(app.reportCrash(new Error())).resolves.toBeUndefined();
});
