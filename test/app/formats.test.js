// Each fixture was saved by the release that brought in its format. Never remake one:
// every later release must open it.
import {screen} from '@testing-library/react-native';
import Database from 'better-sqlite3';
import {launch, progressOf, rate, shows, tap, textOf} from '../support/app';
import {readFixture} from '../support/backups';
import {disk} from '../support/sqlite';

const at = text => new Date(text).getTime();

/** Puts a fixture on the device, and returns what `read` finds in it. */
const install = (format, read = () => {}) => {
  disk.restore(readFixture(`format-${format}.db.gz`));
  jest.setSystemTime(at('2027-03-11T18:00:00+01:00'));
  const db = new Database(disk.file);
  const found = read(sql => db.prepare(sql).all());
  db.close();
  return found;
};

describe('format 1', () => {
  test('opens whole', async () => {
    install(1);
    await launch();
    expect(
      ['due-count', 'learned-count', 'in-progress-count', 'favourite'].map(
        textOf,
      ),
    ).toEqual(['1', '1', '5', 'il pane']);
    expect(textOf('continue-session')).toContain('Food');
    expect(progressOf('pane')).toMatchObject({
      interval_days: 3,
      reps: 2,
      ease: 2.5,
    });
    expect(disk.count('review_log')).toBe(8);
    await tap('tab-stats');
    expect(textOf('streak')).toContain('2 days');
    await tap('tab-settings');
    expect(screen.getByTestId('theme-dark')).toBeChecked();
    await tap('tab-lists');
    expect(screen.getAllByTestId('list-row')).toHaveLength(3);
    await tap('list-row');
    expect(textOf('word-row')).toContain('caffè lungolong coffeeLearning');
    expect(disk.all('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('keeps every schedule and log, and counts as due what it did', async () => {
    const stored = all => [
      all(`SELECT word_id, status, ease, interval_days, reps, lapses, due_at, last_reviewed_at,
             manual_status, review_count FROM progress WHERE due_at IS NOT NULL ORDER BY 1`),
      all(
        'SELECT id, word_id, rating, reviewed_at, local_date, prev_status, new_status FROM review_log ORDER BY 1',
      ),
      all('SELECT local_date, reviews FROM daily_activity ORDER BY 1'),
    ];
    const before = install(1, stored);
    for (const day of [11, 12, 14, 31]) {
      jest.setSystemTime(at(`2027-03-${day}T18:00:00+01:00`));
      await launch();
      const due = before[0].filter(row => row.due_at <= Date.now());
      expect(textOf('due-count')).toBe(String(due.length));
    }
    expect(stored(disk.all)).toEqual(before);
  });

  test('carries on its unfinished session, and undoes it to the start', async () => {
    const steps = install(1, all =>
      all('SELECT step FROM session_step').map(row => JSON.parse(row.step)),
    );
    await launch();
    await tap('continue-session');
    expect(textOf('session-progress')).toMatch(
      `${steps.filter(step => step.action !== 'again').length}/`,
    );
    await tap(...steps.map(() => 'undo'));
    expect([textOf('card-term'), disk.count('review_log')]).toEqual([
      'il pane',
      8 - steps.length,
    ]);
    expect(progressOf('pane')).toMatchObject({
      interval_days: 1,
      reps: 1,
      due_at: steps[0].before.dueAt,
    });
    await tap('leave');
    expect(shows('due-count')).toBe(true);
  });
});

test('format 2 opens whole', async () => {
  install(2);
  jest.setSystemTime(at('2027-03-14T12:05:00+01:00'));
  await launch();
  expect(
    ['learned-count', 'in-progress-count', 'favourite'].map(textOf),
  ).toEqual(['1', '5', 'il pane']);
  expect(progressOf('latte', 'recall').interval_days).toBe(3);
  expect(progressOf('essere', 'futuro').missed_slot).toBe('noi');
  expect(disk.count('review_log')).toBe(20);
  await tap('continue-session');
  await rate('good');
  expect(textOf('session-progress')).toBe('3/10');
  await launch();
  await tap('tab-settings');
  expect(screen.getByTestId('theme-dark')).toBeChecked();
  expect(screen.getByTestId('recallOn')).toBeChecked();
  await tap('tab-lists', 'list-row');
  expect(screen.getAllByTestId('word-row')).toHaveLength(2);
  expect(disk.all('PRAGMA foreign_key_check')).toEqual([]);
});
