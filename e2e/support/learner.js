const {expect} = require('@playwright/test');
const {changeDatabase} = require('./database');
const {openChooser} = require('./files');

/** What a learner does in the app at `origin`. */
const learnerOn = (page, origin) => {
  const see = id => page.getByTestId(id).filter({visible: true}).first();

  const tap = async (...ids) => {
    for (const id of ids) {
      await see(id).click();
    }
  };

  const launch = async () => {
    await page.goto(origin);
    await expect(see('learned-count')).toBeVisible();
  };

  /** Launches with the stored data changed by `sql`. */
  const launchWith = async sql => {
    await launch();
    // Topics shows once the built-in words are stored.
    await tap('tab-topics');
    await expect(see('topic-food')).toBeVisible();
    await changeDatabase(page, origin, db => db.exec(sql));
    await launch();
  };

  const rate = async (...ratings) => {
    for (const rating of ratings) {
      await tap('show-answer', `rate-${rating}`);
      await expect(see('card-translation')).toBeHidden();
    }
  };

  const chooseFile = async file => {
    await tap('tab-lists', 'lists-add', 'import-file');
    await (await openChooser(page)).setFiles(file);
  };

  /** Resolves to the download that a tap on `id` starts. */
  const download = async id => {
    const starting = page.waitForEvent('download');
    await tap(id);
    return starting;
  };

  const chooseBackup = async file =>
    (await openChooser(page, 'backup-restore')).setFiles(file);

  const openAddWord = async listName => {
    await tap('tab-lists', 'lists-add', 'new-list');
    await see('field-name').fill(listName);
    await tap('save-list', 'add-word');
  };

  return {
    origin,
    see,
    tap,
    launch,
    launchWith,
    rate,
    chooseFile,
    download,
    chooseBackup,
    openAddWord,
  };
};

module.exports = {learnerOn};
