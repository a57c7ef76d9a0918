const XLSX = require('xlsx');
const food = require('../src/content/topics/food.json');
const {dueFood, expect, test} = require('./support/test');

test('acceptance 1: first launch', async ({app, page}) => {
  await app.launch();
  await expect(page.getByText('Nothing due – start a topic')).toBeVisible();
  await expect(app.see('learned-count')).toHaveText('0');
  await expect(app.see('in-progress-count')).toHaveText('0');
  await app.tap('tab-topics');
  await expect(page.getByTestId(/^topic-/)).toHaveCount(20);
});

test('acceptance 2: level filter', async ({app}) => {
  await app.launch();
  await app.tap('tab-topics', 'level-A1');
  const count = food.words.filter(word => word.level === 'A1').length;
  await expect(app.see('topic-food')).toContainText(`Food${count} words`);
});

test('acceptance 3: start a topic', async ({app, page}) => {
  await page.clock.setFixedTime('2027-10-31T12:00:00+01:00');
  await app.launch();
  await app.tap('tab-topics', 'topic-food', 'start', 'card', 'rate-good');
  await expect(app.see('session-progress')).toHaveText('1/20');
  await app.tap('leave', 'word-row');
  await expect(app.see('word-status')).toHaveText('Learning');
  await expect(app.see('word-next-review')).toHaveText('1 Nov 2027 (tomorrow)');

  await page.clock.setFixedTime('2027-10-31T23:59:00+01:00');
  await app.launch();
  await expect(page.getByText('1 tomorrow')).toBeVisible();
  await page.clock.setFixedTime('2027-11-01T00:00:00+01:00');
  await expect(app.see('due-count')).toHaveText('1');
});

test('acceptance 4: reaching mastered', async ({app}) => {
  await app.launchWith(dueFood(1, {interval: 10, reps: 3}));
  await app.tap('review-now', 'card');
  await expect(app.see('rate-good')).toContainText('25 days');
  await app.tap('rate-good', 'done');
  await expect(app.see('learned-count')).toHaveText('1');
});

test('acceptance 5: lapse', async ({app}) => {
  await app.launchWith(dueFood(1, {status: 'mastered', interval: 30, reps: 5}));
  await app.tap('quick-food');
  await app.rate('again', 'good', 'good', 'good');
  await expect(app.see('card-term')).toHaveText('il pane');
  await app.tap('leave');
  await expect(app.see('learned-count')).toHaveText('0');
});

test('acceptance 6: favourites on Home', async ({app}) => {
  await app.launch();
  await app.tap('quick-food', 'card-star', 'leave');
  await expect(app.see('favourite')).toHaveText('il pane');
  await app.see('favourite').click({delay: 800});
  await expect(app.see('word-translation')).toHaveText('bread');
});

test('acceptance 7: CSV import', async ({app, page}) => {
  const rows = [...'abcdefghi'].map(letter => `${letter};letter ${letter}`);
  await app.launch();
  await app.chooseFile({
    name: 'Letters.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['word;translation', ...rows, 'elle;'].join('\r\n')),
  });
  await expect(app.see('import-valid-count')).toHaveText('9');
  await expect(app.see('import-invalid-count')).toHaveText('1');
  await app.tap('import-confirm');
  await expect(page.getByTestId('word-row')).toHaveCount(9);
});

test('acceptance 8: Excel import with semicolons and accents', async ({
  app,
}) => {
  const book = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet([['caffè;coffee']]));
  await app.launch();
  await app.chooseFile({
    name: 'Bar.xlsx',
    mimeType: 'application/octet-stream',
    buffer: XLSX.write(book, {type: 'buffer', bookType: 'xlsx'}),
  });
  await app.tap('import-confirm', 'word-row');
  await expect(app.see('word-term')).toHaveText('il caffè');
  await app.tap('edit-word');
  await expect(app.see('field-term')).toHaveValue('caffè');
});

test('acceptance 9: catalog', async ({app}) => {
  await app.launch();
  await app.tap('tab-lists', 'open-catalog');
  await app.see('catalog-false-friends').dblclick();
  await expect(app.see('catalog-false-friends')).toContainText('Added');
  await expect(app.see('catalog-false-friends')).toBeDisabled();
  await app.tap('back');
  await expect(app.see('list-row')).toContainText('False friends');
});

test('acceptance 10: stats', async ({app}) => {
  await app.launch();
  await app.tap('quick-food');
  await app.rate(...Array(5).fill('good'));
  await app.tap('leave');
  await expect(app.see('in-progress-count')).toHaveText('5');
  await app.tap('tab-stats');
  await expect(
    app.see('activity-chart').getByText('5', {exact: true}),
  ).toBeVisible();
  await expect(app.see('status-donut').locator('path')).toHaveCount(2);
  await expect(app.see('status-learning')).toHaveText('5');
});

test.describe(() => {
  // The browser asks for the tab's icon at each new address.
  test.use({expectedErrors: /DISCONNECTED.*favicon\.ico/});

  test('acceptance 11: offline suggestion', async ({app, page, context}) => {
    await app.launch();
    await app.tap('tab-topics');
    await expect(app.see('topic-food')).toBeVisible();
    await context.setOffline(true);
    await app.openAddWord('Flight');
    await app.see('field-term').fill('decollo');
    await expect(page.getByText('Offline')).toBeVisible();
    await expect(app.see('suggest')).toBeDisabled();
    await app.see('field-translation').fill('take-off');
    await app.tap('save-word');
    await expect(app.see('field-term')).toBeEmpty();
    await app.tap('back');
    await expect(app.see('word-row')).toContainText('take-off');
  });
});

test('acceptance 12: theme', async ({app, page}) => {
  const DARK_PAGE = 'rgb(10, 31, 46)';
  const DARK_TEXT = 'rgb(219, 246, 255)';
  await app.launch();
  await app.tap('tab-settings', 'theme-light', 'theme-dark', 'tab-home');
  await expect(app.see('learned-count')).toHaveCSS('color', DARK_TEXT);

  await page.addInitScript(() => {
    window.pageColors = new Set();
    const sample = () => {
      window.pageColors.add(
        getComputedStyle(
          document.querySelector('[role=main]')?.parentElement ??
            document.documentElement,
        ).backgroundColor,
      );
      requestAnimationFrame(sample);
    };
    requestAnimationFrame(sample);
  });
  await app.launch();
  await expect(app.see('learned-count')).toHaveCSS('color', DARK_TEXT);
  expect(await page.evaluate(() => [...window.pageColors])).toEqual([
    DARK_PAGE,
  ]);
});
