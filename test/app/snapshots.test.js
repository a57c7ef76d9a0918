import fs from 'node:fs';
import {fireEvent, screen} from '@testing-library/react-native';
import {Paths} from 'expo-file-system';
import {DAY} from '../../src/domain/days';
import {
  decodeBackup,
  encodeBackup,
} from '../../src/services/backups/backupFile';
import {loadSnapshots} from '../../src/services/backups/snapshots';
import {
  NOW,
  launch,
  pass,
  rate,
  setAppState,
  shows,
  tap,
  textOf,
} from '../support/app';
import {readFixture} from '../support/backups';
import {offerFile} from '../support/picker';
import {disk} from '../support/sqlite';

const wait = () => pass(3000);

const reviewsKept = async () =>
  (await loadSnapshots()).map(snapshot => snapshot.reviews);

const launchOnDay = async day => {
  jest.setSystemTime(NOW + day * DAY);
  await launch();
};

const rateOne = async () => {
  await tap('quick-food');
  await rate('easy');
  await tap('leave');
  await wait();
};

/** Rates a card and opens Settings. The next backup or snapshot waits midway for the returned function. */
const stallNextBackup = async () => {
  await launch();
  await tap('quick-food');
  await rate('good');
  await tap('leave', 'tab-settings');
  let resume;
  disk.beforeSql = sql =>
    !resume &&
    sql.includes('FILTER (WHERE id IS NULL') &&
    new Promise(resolve => (resume = resolve));
  return () => resume();
};

afterEach(() => jest.restoreAllMocks());

test('one snapshot is taken on a day with changes, and three are kept', async () => {
  await launch();
  await wait();
  expect(await reviewsKept()).toEqual([]);
  for (const day of [0, 1, 2, 3]) {
    await launchOnDay(day);
    await rateOne();
  }
  await rateOne();
  expect(await reviewsKept()).toEqual([4, 3, 2]);
  for (const day of [4, 5]) {
    await launchOnDay(day);
    await wait();
    expect(await reviewsKept()).toEqual([5, 4, 3]);
  }
});

test('none is taken while a card waits, unless the app is put away', async () => {
  await launch();
  await tap('quick-food');
  await rate('good');
  await wait();
  expect(await reviewsKept()).toEqual([]);
  await setAppState('background');
  expect(await reviewsKept()).toEqual([1]);
});

test('none is taken under a moving finger, unless the app is put away', async () => {
  const keepTouching = async () => {
    for (let second = 0; second < 5; second++) {
      fireEvent(screen.getByTestId('tab-home'), 'touchStart');
      await pass(1000);
    }
  };
  for (const [day, leaveAlone] of [
    wait,
    () => setAppState('background'),
  ].entries()) {
    await launchOnDay(day);
    await tap('quick-food');
    await rate('easy');
    await tap('leave');
    await keepTouching();
    expect(await reviewsKept()).toHaveLength(day);
    await leaveAlone();
    expect(await reviewsKept()).toHaveLength(day + 1);
  }
});

test('a change made while one is being taken goes first, and is in it', async () => {
  const resume = await stallNextBackup();
  await wait();
  await tap('theme-dark');
  resume();
  await pass();
  expect(screen.getByTestId('theme-dark')).toBeChecked();
  expect(await reviewsKept()).toEqual([]);
  await wait();
  await tap('theme-light');
  await tap('bring-back', 'dialog-confirm');
  expect(screen.getByTestId('theme-dark')).toBeChecked();
});

test('the daily one waits for a backup that the learner is making', async () => {
  const resume = await stallNextBackup();
  await tap('backup-save');
  disk.beforeSql = jest.fn();
  await wait();
  expect(disk.beforeSql).not.toHaveBeenCalled();
  resume();
  await pass();
  await wait();
  expect(await reviewsKept()).toEqual([1]);
});

test('short of room, older snapshots go and no new one is taken', async () => {
  for (const day of [0, 1]) {
    await launchOnDay(day);
    await rateOne();
  }
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(4e6);
  await launchOnDay(2);
  await rateOne();
  expect(await reviewsKept()).toEqual([2]);
});

test('a deleted database is not passed over, and displaces no snapshot', async () => {
  await launch();
  await rateOne();
  disk.erase();
  for (const day of [1, 2]) {
    await launchOnDay(day);
    await wait();
    expect(textOf('problem')).toContain('Your words are missing');
  }
  await tap('start-afresh', 'dialog-confirm');
  await launchOnDay(3);
  await wait();
  expect(textOf('in-progress-count')).toBe('0');
  expect(await reviewsKept()).toEqual([1]);
});

test('a damaged value is told, displaces no snapshot, and can be put off', async () => {
  await launch();
  await rateOne();
  await rateOne();
  disk.db.exec("UPDATE review_log SET prev_status = 'nex'");
  await launchOnDay(1);
  await wait();
  expect(textOf('problem')).toContain('is damaged');
  expect(await reviewsKept()).toEqual([1]);
  await tap('leave-damaged');
  await wait();
  expect(textOf('in-progress-count')).toBe('2');
});

test('a database that will not open gives way to the snapshot', async () => {
  await launch();
  await rateOne();
  disk.close();
  fs.writeFileSync(disk.file, Buffer.alloc(100), {flag: 'r+'});
  await launch();
  await tap('restore-snapshot');
  expect(textOf('in-progress-count')).toBe('1');
  await launch();
  expect(shows('problem')).toBe(false);
});

test('a backup whose rows are refused leaves the damaged file to be saved', async () => {
  await launch();
  await rateOne();
  disk.close();
  fs.writeFileSync(disk.file, Buffer.alloc(100), {flag: 'r+'});
  const damaged = fs.readFileSync(disk.file);
  const backup = await decodeBackup(readFixture('format-2.flashcards'));
  // Which leaves the schedules with no words.
  backup.tables.find(table => table.name === 'word').parts = [];
  await launch();
  offerFile('italian.flashcards', await encodeBackup(backup));
  await tap('backup-restore', 'dialog-confirm');
  expect(textOf('backup-error')).toContain('Nothing has been changed');
  expect(fs.readFileSync(disk.file).equals(damaged)).toBe(true);
  await tap('restore-snapshot');
  expect(textOf('in-progress-count')).toBe('1');
});
