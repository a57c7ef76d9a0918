import {screen} from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import {AccessibilityInfo, Platform} from 'react-native';
import {
  launch,
  pass,
  rate,
  setAppState,
  shows,
  tap,
  textOf,
} from '../support/app';

const ENGLISH = {identifier: 'en', language: 'en-GB'};
const ITALIAN = {identifier: 'it-local', language: 'it-IT'};

const spoken = () => Speech.speak.mock.calls.map(([text]) => text);

const launchWithVoice = () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([
    ENGLISH,
    {identifier: 'it-network', language: 'it'},
    ITALIAN,
  ]);
  return launch();
};

test('with no Italian voice the speaker is hidden and Settings says so', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([ENGLISH]);
  await launch();
  await tap('quick-food');
  expect(shows('card-speak')).toBe(false);
  await tap('leave', 'tab-settings');
  expect(screen.getByText('Italian voice not installed')).toBeVisible();
});

test('the speaker appears with no restart when the voice list fills late', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('not ready'));
  await launch();
  await tap('quick-food');
  expect(shows('card-speak')).toBe(false);
  Speech.getAvailableVoicesAsync.mockResolvedValue([ITALIAN]);
  await pass(1000);
  expect(shows('card-speak')).toBe(true);
});

test('a noun is said on request with its article, in the device’s Italian voice at the chosen rate', async () => {
  await launchWithVoice();
  await tap('tab-settings', 'speechRate-less', 'tab-home');
  Speech.speak.mockClear();
  await tap('quick-food');
  expect(spoken()).toEqual([]);
  await tap('card-speak');
  expect(Speech.speak.mock.calls).toEqual([
    [
      'il pane',
      Platform.select({
        android: {language: 'it', rate: 0.9},
        ios: {language: 'it-IT', rate: 0.9, useApplicationAudioSession: false},
      }),
    ],
  ]);
});

test.each([
  ['the next card', () => tap('mark-learning')],
  ['leaving', () => tap('leave')],
  ['going to the background', () => setAppState('background')],
])('speech stops on %s', async (_, act) => {
  await launchWithVoice();
  await tap('quick-food', 'card-speak');
  Speech.stop.mockClear();
  await act();
  expect(Speech.stop).toHaveBeenCalled();
});

test('auto-play says each word once, but never over a screen reader', async () => {
  await launchWithVoice();
  await tap('tab-settings', 'autoPlay', 'tab-home', 'quick-food');
  await rate('good');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await rate('good');
  expect(spoken()).toEqual(['il pane', "l'acqua"]);
});

test('auto-play obeys an iPhone’s silent switch, also after a tapped speaker', async () => {
  await launchWithVoice();
  await tap('tab-settings', 'autoPlay', 'tab-home', 'quick-food', 'card-speak');
  await rate('good');
  expect(
    Speech.speak.mock.calls.map(
      ([, options]) => options.useApplicationAudioSession,
    ),
  ).toEqual(
    Platform.select({
      ios: [true, false, true],
      android: Array(3).fill(undefined),
    }),
  );
});

test('where the Italian is the answer, it is not offered before the flip', async () => {
  await launchWithVoice();
  await tap('tab-topics', 'topic-food', 'practise', 'mode-reverse');
  expect(shows('card-speak')).toBe(false);
  await tap('card');
  expect(shows('card-speak')).toBe(true);
});

test('turning the voice off hides the speaker', async () => {
  await launchWithVoice();
  await tap('tab-settings', 'voiceOn', 'tab-home', 'quick-food');
  expect(shows('card-speak')).toBe(false);
});

test('if speech fails, the card carries on in silence', async () => {
  await launchWithVoice();
  Speech.speak.mockImplementationOnce(() => {
    throw new Error('engine died');
  });
  await tap('quick-food', 'card-speak');
  await rate('good');
  expect(textOf('session-progress')).toBe('1/20');
});
