import fs from 'node:fs';
import {screen} from '@testing-library/react-native';
import {MIGRATIONS} from '../../src/db/migrations';
import {launch, rate, tap, textOf} from '../support/app';
import {disk} from '../support/sqlite';

const launchAndRate = async () => {
  await launch();
  await tap('quick-food');
  await rate('good', 'easy', 'good');
};

describe('a database that cannot be used is left as it is', () => {
  const expectRefusal = async title => {
    disk.close();
    const before = fs.readFileSync(disk.file);
    await launch();
    expect(screen.getByText(title)).toBeVisible();
    disk.close();
    expect(fs.readFileSync(disk.file).equals(before)).toBe(true);
  };

  test('when it is damaged', async () => {
    disk.restore('not a database '.repeat(500));
    await expectRefusal('Could not open your words');
  });

  test('when it is newer than the app', async () => {
    await launchAndRate();
    disk.db.pragma(`user_version = ${MIGRATIONS.length + 1}`);
    await expectRefusal('Update the app');
  });

  test('when a migration fails', async () => {
    await launchAndRate();
    MIGRATIONS.push('DELETE FROM progress; DROP TABLE no_such_table');
    await expectRefusal('Could not open your words').finally(() =>
      MIGRATIONS.pop(),
    );
    await launch();
    expect(textOf('in-progress-count')).toBe('3');
  });
});

test('full storage stops a rating with a message, and loses nothing', async () => {
  await launchAndRate();
  disk.db.pragma('max_page_count = 1');
  let rated = 3;
  while (!screen.queryByTestId('save-error') && rated < 200) {
    await rate('again');
    rated += 1;
  }
  expect(textOf('save-error')).toContain('free storage');
  expect(disk.count('review_log')).toBe(rated - 1);
  disk.db.pragma('max_page_count = 1000000');
  await tap('rate-again');
  expect(disk.count('review_log')).toBe(rated);
  expect(disk.value('PRAGMA integrity_check')).toBe('ok');
});

test('unchanged content is not written again', async () => {
  await launch();
  await launch();
  expect(disk.value('SELECT total_changes()')).toBe(0);
});

test('new content corrects, adds and removes words, and loses no progress', async () => {
  await launchAndRate();
  const addOldWord = disk.db.prepare(
    "INSERT INTO word (id, term, translation, level, topic_id, source, created_at, position) VALUES (?, ?, 'old', 'A1', 'food', 'builtin', '', 900)",
  );
  addOldWord.run('removed', 'rimossa');
  addOldWord.run('studied', 'studiata');
  disk.db.exec(`
    UPDATE word SET translation = 'bred' WHERE term = 'pane';
    DELETE FROM word WHERE term = 'vino';
    INSERT INTO progress (word_id, status, due_at) VALUES ('studied', 'mastered', 9e12);
    UPDATE settings SET content_version = 'older'`);
  const history = () =>
    ['progress', 'review_log'].map(table => disk.all(`SELECT * FROM ${table}`));
  const before = history();

  await launch();
  expect(
    disk.all(
      "SELECT term, translation FROM word WHERE term IN ('pane', 'vino', 'rimossa', 'studiata') ORDER BY term",
    ),
  ).toEqual([
    {term: 'pane', translation: 'bread'},
    {term: 'studiata', translation: 'old'},
    {term: 'vino', translation: 'wine'},
  ]);
  expect(history()).toEqual(before);
});
