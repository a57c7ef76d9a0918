import {screen} from '@testing-library/react-native';
import * as overview from '../../src/db/overview';
import {
  NOW,
  createList,
  launch,
  launchWithProgress,
  pass,
  rate,
  tap,
  tapText,
  textOf,
} from '../support/app';
import {disk} from '../support/sqlite';

const isOn = id => screen.getByTestId(id).props.accessibilityState.checked;

test('settings start at safe defaults and survive a relaunch', async () => {
  const shown = () => [
    ...['voiceOn', 'autoPlay', 'monitoringOptIn', 'translationLang-de'].map(
      isOn,
    ),
    ...['dailyNewLimit', 'speechRate'].map(textOf),
  ];
  await launch();
  await tap('tab-settings');
  expect(shown()).toEqual([true, false, false, false, '20', '1.0×']);
  await tap(
    'autoPlay',
    'monitoringOptIn',
    'translationLang-de',
    ...Array(8).fill(['dailyNewLimit-more', 'speechRate-less']).flat(),
  );
  await launch();
  await tap('tab-settings');
  expect(shown()).toEqual([true, true, true, true, '50', '0.5×']);
});

test('a setting that cannot be saved stays as it was, and says so', async () => {
  await launch();
  await tap('tab-settings');
  disk.db.pragma('query_only = ON');
  await tap('autoPlay');
  expect(isOn('autoPlay')).toBe(false);
  expect(textOf('toast')).toContain('Could not save');
});

test('every tap on a stepper counts while a long backup holds the database, up to its limit', async () => {
  await launch();
  await tap('tab-settings');
  let resume;
  disk.beforeSql = sql =>
    !resume &&
    sql.includes('FILTER (WHERE id IS NULL') &&
    new Promise(resolve => (resume = resolve));
  await tap(
    'backup-save',
    ...Array(3).fill('speechRate-more'),
    ...Array(5).fill('dailyNewLimit-less'),
    'dailyNewLimit-more',
  );
  expect(textOf('speechRate')).toBe('1.0×');
  resume();
  await pass();
  expect(['speechRate', 'dailyNewLimit'].map(textOf)).toEqual(['1.3×', '10']);
  expect(disk.value('SELECT daily_new_limit FROM settings')).toBe(10);
});

test('Reset all progress says what stays, and keeps it', async () => {
  await launch();
  await createList('Mine', [['uno', 'one']]);
  await tap('back', 'back', 'tab-home', 'quick-food', 'card-star');
  await rate('good', 'good');
  await tap('leave', 'tab-settings', 'dailyNewLimit-more', 'reset-all');
  expect(
    screen.getByText(/Your lists, favourites and settings stay/),
  ).toBeVisible();
  await tap('dialog-confirm', 'tab-home');
  expect([textOf('in-progress-count'), textOf('favourite')]).toEqual([
    '0',
    'il pane',
  ]);
  expect(screen.getByText('25 new words left today')).toBeVisible();
  expect(['review_log', 'session', 'word_list'].map(disk.count)).toEqual([
    0, 0, 1,
  ]);
});

test('Home shows the 20 latest favourites, and the latest topic first', async () => {
  await launchWithProgress({count: 23, dueAt: NOW + 86400000});
  disk.db.exec('INSERT INTO favorite SELECT word_id, 0 FROM progress');
  await tap('tab-topics', 'topic-weather', 'start', 'card-star');
  const starred = textOf('card-term');
  await rate('good');
  await tap('leave', 'back', 'tab-home');
  expect(screen.getAllByTestId('favourite')).toHaveLength(20);
  expect(screen.getAllByTestId('favourite')[0]).toHaveTextContent(starred);
  expect(screen.getByText(/Your latest 20 of 24/)).toBeVisible();
  expect(
    screen.getAllByTestId(/^quick-/).map(tile => tile.props.testID),
  ).toEqual(['quick-weather', 'quick-greetings', 'quick-verbs']);
});

test('a crash shows a screen that lets the learner carry on', async () => {
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(overview, 'loadStats').mockResolvedValueOnce({});
  await launch();
  await tap('quick-food');
  await rate('good');
  await tap('leave', 'tab-stats');
  await tapText('Carry on');
  expect(textOf('continue-session')).toContain('Food · 1/20');
  logging.mockRestore();
});
