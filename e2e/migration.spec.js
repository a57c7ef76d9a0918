const fs = require('node:fs');
const path = require('node:path');
const {gunzipSync} = require('node:zlib');
const Database = require('better-sqlite3');
const {copyDatabaseIn, inspectDatabase} = require('./support/database');
const {expect, test} = require('./support/test');

test('a format 1 collection says that it is being updated, survives being cut short, and opens whole', async ({
  app,
  page,
}, info) => {
  const file = info.outputPath('format-1.db');
  const fixture = path.join(__dirname, '../test/fixtures/format-1.db.gz');
  fs.writeFileSync(file, gunzipSync(fs.readFileSync(fixture)));
  const old = new Database(file);
  // Enough schedules for the update to take a moment.
  old.exec(`
    WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 8000)
    INSERT INTO word (id, term, term_key, translation, list_id, source, created_at, position)
    SELECT 'w' || n, n, n, n, (SELECT id FROM word_list), 'user', '', n FROM numbers;
    INSERT INTO progress (word_id, status, interval_days, due_at)
    SELECT id, 'mastered', 30, 1806444000000 FROM word WHERE id GLOB 'w*'`);
  old.close();

  await page.clock.setFixedTime('2027-03-11T18:00:00+01:00');
  await app.launch();
  await copyDatabaseIn(page, app.origin, file);
  await page.goto(app.origin, {waitUntil: 'commit'});
  await page.waitForFunction(() =>
    document.querySelector('[data-testid=upgrading]'),
  );
  await app.launch();
  await expect(app.see('learned-count')).toHaveText('8001');
  await expect(app.see('continue-session')).toContainText('Food');
  expect(
    await inspectDatabase(page, app.origin, db =>
      db.pragma('integrity_check', {simple: true}),
    ),
  ).toBe('ok');
});
