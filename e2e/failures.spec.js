const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {changeDatabase} = require('./support/database');
const {expect, test} = require('./support/test');

const NOT_DOWNLOADED =
  /Could not load the app\s*Part of the app did not download\. Check your connection, then try again\. Nothing has been changed\./;

test.use({expectedErrors: /./});

const tryAgain = page => page.getByRole('button', {name: 'Try again'}).click();

const DOWNLOADS = {
  'the main script': /\/index-\w+\.js$/,
  'the database worker': /\/worker-\w+\.js$/,
  SQLite: /\.wasm$/,
};

const FAULTS = {
  'is cut off': route => route.abort(),
  // As from a host that answers every unknown path with a page.
  'comes as a page': route =>
    route.fulfill({contentType: 'text/html', body: '<!doctype html>'}),
};

for (const [part, url] of Object.entries(DOWNLOADS)) {
  test(`when ${part} does not download, the page says so and can try again`, async ({
    app,
    page,
  }) => {
    for (const [fault, answer] of Object.entries(FAULTS)) {
      await page.route(url, answer);
      await page.goto(app.origin);
      await expect(app.see('problem'), fault).toContainText(NOT_DOWNLOADED, {
        useInnerText: true,
      });
      await page.unroute(url);
    }
    await tryAgain(page);
    await expect(app.see('learned-count')).toBeVisible();
  });
}

test('words or a screen that do not download are not blamed on storage', async ({
  app,
  page,
}) => {
  const onDemand = /\/index-\w+\.js$/;
  const html = await (await page.request.get(app.origin)).text();
  await page.route(onDemand, route =>
    html.includes(new URL(route.request().url()).pathname)
      ? route.continue()
      : route.abort(),
  );
  await page.goto(app.origin);
  await expect(app.see('problem')).toContainText(NOT_DOWNLOADED);
  await page.unroute(onDemand);

  await page.route(/laterScreens/, route => route.abort());
  await tryAgain(page);
  await app.tap('tab-topics');
  await expect(page.getByText('did not download')).toBeVisible();
  await page.unroute(/laterScreens/);
  await tryAgain(page);
  await expect(app.see('topic-food')).toBeVisible();
});

test('a browser that blocks site data is named as the cause', async ({
  origin,
  launchOptions,
}, info) => {
  const profile = info.outputPath('profile');
  fs.mkdirSync(path.join(profile, 'Default'), {recursive: true});
  fs.writeFileSync(
    path.join(profile, 'Default/Preferences'),
    JSON.stringify({profile: {default_content_setting_values: {cookies: 2}}}),
  );
  const context = await chromium.launchPersistentContext(
    profile,
    launchOptions,
  );
  const [page] = context.pages();
  await page.goto(origin);
  await expect(page.getByTestId('problem')).toContainText(
    /Storage is blocked.*Allow site data/,
  );
  await context.close();
});

test('full storage at launch is named as the cause', async ({
  app,
  page,
  context,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: app.origin,
    quotaSize: 1,
  });
  await page.goto(app.origin);
  await expect(app.see('problem')).toContainText(
    /Storage is full.*free storage/,
  );
});

/** Points a table at a page that is not its own, as a changed byte could. */
const damage = (table, rootPage) => db =>
  db
    .unsafeMode()
    .exec(
      `PRAGMA writable_schema = ON; UPDATE sqlite_schema SET rootpage = ${rootPage} WHERE name = '${table}'`,
    );

test('damage is named as the cause, in use and at launch', async ({
  app,
  page,
}) => {
  await app.launchWith('');
  await changeDatabase(
    page,
    app.origin,
    damage(
      'review_log',
      `(SELECT rootpage FROM sqlite_schema WHERE name = 'topic')`,
    ),
  );
  await page.goto(app.origin);
  await expect(app.see('problem')).toContainText(
    'The file that holds your words is damaged.',
  );

  await changeDatabase(page, app.origin, damage('settings', 999999));
  await page.goto(app.origin);
  await expect(app.see('problem')).toContainText(
    /Could not open your words.*is damaged/,
  );
});
