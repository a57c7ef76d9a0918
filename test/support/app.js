// Drives the whole app through its interface, on a fixed clock.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Paths} from 'expo-file-system';
import {impactAsync} from 'expo-haptics';
import {useNetworkState} from 'expo-network';
import * as Speech from 'expo-speech';
import {AccessibilityInfo, AppState} from 'react-native';
import App from '../../App';
import {useLaunchStore} from '../../src/store/launchStore';
import {useSettingsStore} from '../../src/store/settingsStore';
import {useToastStore} from '../../src/store/toastStore';
import {useVoiceStore} from '../../src/store/voiceStore';
import {offerFile} from './picker';
import {disk} from './sqlite';
import {travelTo} from './timeZone';

export const NOW = new Date('2027-03-10T12:00:00+01:00').getTime();

const STORES = [useLaunchStore, useSettingsStore, useToastStore, useVoiceStore];

const appStateListeners = new Set();
let app;

/** Leaves the device as if the app had never run. */
export const reinstall = () => {
  disk.erase();
  Paths.document.list().forEach(each => each.delete());
};

afterEach(reinstall);

beforeEach(() => {
  app = null;
  travelTo('Europe/Rome');
  jest.useFakeTimers({now: NOW});
  jest.clearAllMocks();
  impactAsync.mockResolvedValue();
  useNetworkState.mockReturnValue({isConnected: true});
  Speech.stop.mockResolvedValue();
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

/** Lets time pass, and whatever is under way finish. */
export const pass = async (ms = 0) => {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await act(() => jest.advanceTimersByTimeAsync(0));
};

/** Starts the app with nothing in memory. If it is running, it is killed first. */
export const launch = async () => {
  app?.unmount();
  STORES.forEach(store => store.setState(store.getInitialState(), true));
  app = render(<App />);
  await act(() => useLaunchStore.getState().launch());
  await pass();
};

export const setAppState = async state => {
  act(() => appStateListeners.forEach(listener => listener(state)));
  await pass();
};

export const press = id => fireEvent.press(screen.getAllByTestId(id)[0]);

/** Taps a control, and then pauses as a person would. */
export const tap = async (...ids) => {
  for (const id of ids) {
    press(id);
    await pass();
    await pass(250);
  }
};

export const tapText = async text => {
  fireEvent.press(screen.getByText(text));
  await pass(250);
};

export const type = async (id, text) => {
  fireEvent.changeText(screen.getByTestId(id), text);
  await pass();
};

export const rate = async (...ratings) => {
  for (const rating of ratings) {
    await tap('card', `rate-${rating}`);
  }
};

const flattenText = node =>
  typeof node === 'string' ? node : node.children.map(flattenText).join('');

export const textOf = id => flattenText(screen.getByTestId(id));

export const textsOf = id => screen.queryAllByTestId(id).map(flattenText);

export const shows = id => screen.queryAllByTestId(id).length > 0;

export const progressOf = (term, kind = 'meaning') =>
  disk.all(
    'SELECT p.* FROM progress p JOIN word ON id = word_id WHERE term = ? AND kind = ?',
    term,
    kind,
  )[0];

/** Gives the first `count` words of `where` a schedule, and relaunches. */
export const launchWithProgress = async ({
  count = 1,
  where = "topic_id = 'food'",
  status = 'learning',
  interval = 1,
  reps = 1,
  dueAt = NOW - 1000,
}) => {
  await launch();
  disk.db
    .prepare(
      `INSERT INTO progress (word_id, status, interval_days, reps, due_at)
       SELECT id, ?, ?, ?, ? FROM word WHERE ${where} ORDER BY position LIMIT ?`,
    )
    .run(status, interval, reps, dueAt, count);
  await launch();
};

/** Opens Import and picks a file with these bytes. */
export const chooseFile = async (name, bytes) => {
  offerFile(name, bytes);
  await tap('tab-lists', 'lists-add', 'import-file', 'pick-file');
};

export const createList = async (name, words = []) => {
  await tap('tab-lists', 'lists-add', 'new-list');
  await type('field-name', name);
  await tap('save-list', 'add-word');
  for (const [term, translation] of words) {
    await type('field-term', term);
    await type('field-translation', translation);
    await tap('save-word');
  }
};
