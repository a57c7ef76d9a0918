const fs = require('node:fs');
const path = require('node:path');
const {learnerOn} = require('./support/learner');
const {expect, test} = require('./support/test');

const PHONE_BACKUP = path.join(
  __dirname,
  '../test/fixtures/format-2.flashcards',
);

test('a backup downloads, and restores in another browser without a reload', async ({
  app,
  browser,
}) => {
  await app.launch();
  await app.tap('quick-food');
  await app.rate('good', 'easy');
  await app.tap('leave', 'tab-settings', 'theme-dark');
  const download = await app.download('backup-save');
  expect(download.suggestedFilename()).toMatch(/^italian-[\d-]+\.flashcards$/);
  await expect(app.see('backup-last')).toContainText('Last backup');
  const buffer = fs.readFileSync(await download.path());

  const page = await browser.newPage();
  const other = learnerOn(page, app.origin);
  const file = {name: 'backup', mimeType: 'application/octet-stream', buffer};
  await other.launch();
  await other.tap('tab-settings');
  await other.chooseBackup({...file, buffer: buffer.subarray(0, 9000)});
  await expect(other.see('backup-error')).toContainText('cut short');
  await other.chooseBackup(file);
  await other.tap('dialog-cancel');
  await other.chooseBackup(file);
  await expect(page.getByText('2 words studied, 2 reviews')).toBeVisible();
  await other.tap('dialog-confirm');
  await expect(other.see('theme-dark')).toBeChecked();
  await other.tap('tab-home', 'continue-session');
  await other.rate('good');
  await expect(other.see('session-progress')).toHaveText('3/20');
  await page.close();
});

test('a phone’s backup restores, and what a reset then clears comes back', async ({
  app,
}) => {
  await app.launch();
  await app.tap('tab-settings');
  await app.chooseBackup(PHONE_BACKUP);
  await app.tap('dialog-confirm', 'reset-all', 'dialog-confirm', 'tab-home');
  await expect(app.see('in-progress-count')).toHaveText('0');
  await app.launch();
  await app.tap('tab-settings', 'bring-back', 'dialog-confirm');
  await app.tap('tab-home');
  await expect(app.see('in-progress-count')).toHaveText('5');
});
