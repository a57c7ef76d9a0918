// Fakes the device, and only the device.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-crypto', () => {
  const {createHash} = require('node:crypto');
  let made = 0;
  return {
    // The same ids on every run, so that a seeded test repeats.
    randomUUID: () =>
      createHash('md5')
        .update(String(made++))
        .digest('hex')
        .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
    digest: async (algorithm, bytes) =>
      new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  };
});
jest.mock('expo-sharing');
jest.mock('expo-haptics');
jest.mock('expo-document-picker');
jest.mock('expo-speech');
jest.mock('expo-network');
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(70),
  };
});

const {disk} = require('./sqlite');

// React records a stack for every element, and Jest would have each a hundred calls deep.
Error.stackTraceLimit = 10;

afterEach(() => disk.erase());
