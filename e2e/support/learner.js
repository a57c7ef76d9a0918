const {expect} = require('@playwright/test');
const {changeDatabase, createPool, readPool} = require('./database');
const {openChooser} = require('./files');

/** The files that a first launch leaves, with the built-in words stored. */
const poolAfterFirstLaunch = async (browser, origin) => {
  const page = await browser.newPage();
  const app = learnerOn(page, origin);
  await app.launch();
  // Topics shows once the built-in words are stored.
  await app.tap('tab-topics');
  await expect(app.see('topic-food')).toBeVisible();
  const pool = await readPool(page, origin);
  await page.close();
  return pool;
};

// Each worker makes it once.
let firstPool;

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

  /** A test's first launch, with the built-in words stored and then `sql` run. */
  const launchWith = async sql => {
    firstPool ??= await poolAfterFirstLaunch(page.context().browser(), origin);
    await createPool(page, origin, firstPool, db => db.exec(sql));
    await launch();
  };

  /** Launches again, with the stored data changed by `sql`. */
  const relaunchWith = async sql => {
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
    relaunchWith,
    rate,
    chooseFile,
    download,
    chooseBackup,
    openAddWord,
  };
};

module.exports = {learnerOn};
