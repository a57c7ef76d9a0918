import {randomBytes} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {MIGRATIONS} from '../../src/db/migrations';
import {MAX_BACKUP_BYTES} from '../../src/domain/backups';
import {
  launch,
  progressOf,
  rate,
  reinstall,
  shows,
  tap,
  textOf,
} from '../support/app';
import {
  chooseBackup,
  everything,
  readFixture,
  saveBackup,
} from '../support/backups';
import {disk} from '../support/sqlite';

const launchAndRate = async (...ratings) => {
  await launch();
  await tap('quick-food');
  await rate(...ratings);
  await tap('leave');
};

const snapshotsNamed = title => screen.queryAllByText(title);

afterEach(() => jest.restoreAllMocks());

test('a backup restores on another device, and every screen follows without a relaunch', async () => {
  await launchAndRate('good', 'easy', 'good');
  await tap('tab-settings', 'theme-dark');
  expect(textOf('backup-last')).toBe('No backup yet');
  const file = await saveBackup();
  expect(textOf('backup-last')).toBe('Last backup: 10 Mar 2027, 12:00');
  const saved = everything();

  reinstall();
  await launchAndRate('good');
  await tap('tab-stats');
  await chooseBackup(file);
  expect(
    screen.getByText(
      /holds 3 words studied, 3 reviews and 0 lists.*replaces.*1 word studied, 1 review/s,
    ),
  ).toBeVisible();
  await tap('dialog-confirm');
  expect(textOf('toast')).toBe('Backup restored');
  expect(everything()).toBe(saved);
  expect(screen.getByTestId('theme-dark')).toBeChecked();
  await tap('tab-home');
  expect(textOf('in-progress-count')).toBe('3');
  await tap('continue-session');
  await rate('good');
  expect(textOf('session-progress')).toBe('4/20');
});

test('what a reset cleared and what a restore replaced can be brought back', async () => {
  await launchAndRate('good', 'easy');
  const studied = everything();
  await tap('tab-settings', 'reset-all', 'dialog-confirm');
  expect(disk.count('review_log')).toBe(0);
  await tap('bring-back', 'dialog-confirm');
  expect(everything()).toBe(studied);

  await chooseBackup(readFixture('format-1.flashcards'));
  await tap('dialog-confirm');
  expect(disk.count('review_log')).toBe(8);
  expect(snapshotsNamed('Before a restore')).toHaveLength(1);
  await tap('bring-back', 'dialog-confirm');
  expect(everything()).toBe(studied);
  expect(snapshotsNamed(/Before a/)).toHaveLength(2);
});

test('a restore stands, settings and all, when an old snapshot cannot be deleted', async () => {
  await launchAndRate('good');
  await tap('tab-settings', 'theme-dark');
  const file = await saveBackup();
  for (let restores = 0; restores < 2; restores++) {
    await chooseBackup(file);
    await tap('dialog-confirm');
  }
  await tap('theme-light');
  await chooseBackup(file);
  const deleting = jest
    .spyOn(File.prototype, 'delete')
    .mockImplementation(() => {
      throw new Error('Unable to delete file');
    });
  await tap('dialog-confirm');
  expect(deleting).toHaveBeenCalled();
  expect(shows('backup-error')).toBe(false);
  expect(screen.getByTestId('theme-dark')).toBeChecked();
  expect(snapshotsNamed('Before a restore')).toHaveLength(2);
});

test('a restore never turns crash reports on', async () => {
  await launchAndRate('good');
  disk.db.exec('UPDATE settings SET monitoring_opt_in = 1');
  const file = await saveBackup();
  disk.db.exec('UPDATE settings SET monitoring_opt_in = 0');
  await chooseBackup(file);
  await tap('dialog-confirm');
  expect(textOf('toast')).toBe('Backup restored');
  expect(screen.getByTestId('monitoringOptIn')).not.toBeChecked();
});

test('a file that cannot be restored is refused with its cause, and nothing changes', async () => {
  await launchAndRate('good');
  const file = await saveBackup();
  MIGRATIONS.push('SELECT 1');
  disk.db.pragma(`user_version = ${MIGRATIONS.length}`);
  const newer = await saveBackup().finally(() => MIGRATIONS.pop());
  const before = everything();
  for (const [bytes, cause] of [
    [file.slice(0, -1), 'cut short'],
    [file.slice(0, 50), 'cut short'],
    [file.map((byte, at) => (at === 5000 ? 255 - byte : byte)), 'damaged'],
    [Buffer.concat([file, Buffer.from('\n')]), 'damaged'],
    [Buffer.from('pane,bread'), 'not a backup'],
    [randomBytes(5000), 'not a backup'],
    [readFixture('format-1.db.gz'), 'not a backup'],
    [newer, 'newer version'],
  ]) {
    await chooseBackup(bytes);
    expect(textOf('backup-error')).toContain(cause);
    expect(shows('dialog-confirm')).toBe(false);
  }

  getDocumentAsync.mockResolvedValue({
    assets: [{name: 'film', size: MAX_BACKUP_BYTES + 1, uri: 'file:///none'}],
  });
  await tap('backup-restore');
  expect(textOf('backup-error')).toContain('over 200 MB');

  await chooseBackup(file);
  await tap('dialog-cancel');
  expect(everything()).toBe(before);
});

test('a restore that runs out of storage changes nothing, and keeps no snapshot', async () => {
  await launchAndRate('good');
  await chooseBackup(readFixture('format-2.flashcards'));
  const before = everything();
  disk.beforeSql = sql => {
    if (sql.startsWith('INSERT INTO review_log')) {
      throw new Error('database or disk is full');
    }
  };
  await tap('dialog-confirm');
  expect(textOf('backup-error')).toContain('free storage');
  expect(everything()).toBe(before);
  await tap('tab-home', 'tab-settings');
  expect(snapshotsNamed('Before a restore')).toEqual([]);
});

test('nothing is reset unless it could be kept first', async () => {
  await launchAndRate('good');
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await tap('tab-settings', 'reset-all', 'dialog-confirm');
  expect(textOf('backup-error')).toContain('free storage');
  expect(disk.count('review_log')).toBe(1);
});

test('a backup with older words is restored with today’s', async () => {
  await launchAndRate('good');
  disk.db.exec(`
    UPDATE word SET translation = 'bred', details = '{}' WHERE term = 'pane';
    DELETE FROM word WHERE term = 'vino'`);
  await chooseBackup(await saveBackup());
  await tap('dialog-confirm');
  expect(
    disk.all(
      "SELECT translation, details ->> 'article' AS article FROM word WHERE term IN ('pane', 'vino') ORDER BY term",
    ),
  ).toEqual([
    {translation: 'bread', article: 'il'},
    {translation: 'wine', article: 'il'},
  ]);
  expect(progressOf('pane').reps).toBe(1);
});

// Never remake the fixtures of a released format: every later release must restore them.
test.each(MIGRATIONS.map((_, index) => `format-${index + 1}`))(
  'the backup of %s restores to what its database opens as',
  async format => {
    const learnersData = () => {
      disk.db.exec(`UPDATE settings SET backed_up_at = NULL;
        UPDATE word SET created_at = '' WHERE source = 'builtin'`);
      return everything();
    };
    disk.restore(readFixture(`${format}.db.gz`));
    await launch();
    const opened = learnersData();
    reinstall();
    await launch();
    await chooseBackup(readFixture(`${format}.flashcards`));
    await tap('dialog-confirm');
    expect(learnersData()).toBe(opened);
  },
);
