import {screen} from '@testing-library/react-native';
import {
  launch,
  launchWithProgress,
  pass,
  progressOf,
  rate,
  setAppState,
  shows,
  tap,
  textOf,
} from '../support/app';
import {travelTo} from '../support/timeZone';

const at = text => new Date(text).getTime();

const launchIn = (zone, moment) => {
  travelTo(zone);
  jest.setSystemTime(at(moment));
  return launch();
};

test('Home left open from 23:59 shows five words due at midnight', async () => {
  jest.setSystemTime(at('2027-03-10T23:59:00+01:00'));
  await launchWithProgress({count: 5, dueAt: at('2027-03-11T00:00:00+01:00')});
  expect(screen.getByText('5 tomorrow')).toBeVisible();
  await pass(59000);
  expect(shows('due-count')).toBe(false);
  await pass(1500);
  expect(textOf('due-count')).toBe('5');
});

test('Home counts down to the 10-minute cards, and shows them when they fall due', async () => {
  await launch();
  await tap('quick-food');
  await rate('again', 'again', 'again', 'good');
  await tap('leave');
  expect(screen.getByText('3 more in 10 min · 1 tomorrow')).toBeVisible();
  jest.setSystemTime(Date.now() + 4 * 60000);
  await setAppState('active');
  expect(screen.getByText('3 more in 6 min · 1 tomorrow')).toBeVisible();
  await pass(6 * 60000);
  expect(textOf('due-count')).toBe('3');
});

test('in Rome, Good at noon on 31 October 2027 is due at midnight, 25-hour day or not', async () => {
  await launchIn('Europe/Rome', '2027-10-31T12:00:00+01:00');
  await tap('quick-food');
  await rate('good');
  expect(progressOf('pane').due_at).toBe(at('2027-11-01T00:00:00+01:00'));
});

test('the allowance used in Berlin on 1 July is fresh in Tokyo on 2 July at 08:00', async () => {
  // It is already 2 July in Tokyo while these ratings are made.
  await launchIn('Europe/Berlin', '2027-07-01T21:00:00+02:00');
  await tap(
    'tab-settings',
    ...Array(3).fill('dailyNewLimit-less'),
    'tab-home',
    'quick-food',
  );
  await rate(...Array(5).fill('good'));
  await tap('done');
  expect(screen.getByText('New words done for today')).toBeVisible();
  await launchIn('Asia/Tokyo', '2027-07-02T08:00:00+09:00');
  expect(screen.getByText('5 new words left today')).toBeVisible();
});

test('reviews on three days running in Sydney are a streak of 3 in London', async () => {
  for (const moment of ['01T23:30', '02T12:00', '03T00:30']) {
    await launchIn('Australia/Sydney', `2027-07-${moment}:00+10:00`);
    await tap('quick-food');
    await rate('good');
  }
  await launchIn('Europe/London', '2027-07-02T22:00:00+01:00');
  await tap('tab-stats');
  expect(textOf('streak')).toContain('3 days');
});

test('words rated while the clock was a year ahead are due once it is corrected', async () => {
  await launchIn('Europe/Rome', '2028-03-10T12:00:00+01:00');
  await tap('quick-food');
  await rate('good', 'again');
  const stored = progressOf('pane');
  await launchIn('Europe/Rome', '2027-03-10T12:00:00+01:00');
  expect([textOf('due-count'), progressOf('pane')]).toEqual(['2', stored]);
  await tap('review-now');
  await rate('good', 'good');
  expect(progressOf('pane').due_at).toBe(at('2027-03-13T00:00:00+01:00'));
});
