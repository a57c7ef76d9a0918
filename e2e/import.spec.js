const fs = require('node:fs');
const {utils, write} = require('xlsx');
const {csvFile, openChooser, wordsCsv} = require('./support/files');
const {expect, test} = require('./support/test');

const TWENTY_LISTS = `
  WITH RECURSIVE unit(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM unit WHERE n < 20)
  INSERT INTO word_list
  SELECT 'list-' || n, 'Textbook unit ' || n, NULL, 'user', NULL, '2027-01-01', '2027-01-01' FROM unit`;

const pill = (page, name) => page.getByRole('radio', {name, exact: true});

const expectRows = (page, ...rows) =>
  expect(page.getByTestId('preview-row')).toHaveText(
    rows.map(cells => cells.join('')),
  );

test('the first rows are on the first screenful with twenty lists, and Change keeps the target', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 375, height: 667});
  await app.launchWith(TWENTY_LISTS);
  await app.chooseFile(wordsCsv('Towns', 30));
  await expect(page.getByTestId('preview-row').nth(4)).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByTestId('preview-row')).toHaveCount(20);

  await pill(page, 'Textbook unit 7').click();
  await (await openChooser(page)).setFiles(csvFile('Food', 'pane,bread'));
  await expectRows(page, ['pane', 'bread']);
  await expect(pill(page, 'Textbook unit 7')).toBeChecked();
  await app.tap('import-confirm');
  await expect(
    page.getByRole('heading', {name: 'Textbook unit 7'}),
  ).toBeVisible();
  await expect(app.see('word-row')).toContainText('pane');
});

test('the separator, the header and both columns can be chosen', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.chooseFile(
    csvFile('Mine', 'sep=,\nmine;yours;theirs\npane;bread;Brot,n'),
  );
  await expect(app.see('import-valid-count')).toHaveText('1');
  await pill(page, 'Semicolon').click();
  await expectRows(page, ['mine', 'yours'], ['pane', 'bread']);
  await app.tap('import-header');
  await expectRows(page, ['pane', 'bread']);
  await expect(page.getByText('Header: mine · yours · theirs')).toBeVisible();
  await app.tap('termColumn-1');
  await expectRows(page, ['bread', 'pane']);
  await app.tap('termColumn-0', 'translationColumn-2');
  await expectRows(page, ['pane', 'Brot,n']);
  await expect(page.getByText('1 extra column ignored.')).toBeVisible();

  await app.see('field-name').fill('German');
  await pill(page, 'A2').click();
  await app.tap('import-confirm');
  await expect(page.getByRole('heading', {name: 'German'})).toBeVisible();
  await expect(app.see('list-count')).toContainText('A2');
  await expect(app.see('word-row')).toContainText('Brot,n');
});

test('the preview says that a second sheet is not read', async ({
  app,
  page,
}) => {
  const book = utils.book_new();
  for (const word of [
    ['pane', 'bread'],
    ['vino', 'wine'],
  ]) {
    utils.book_append_sheet(book, utils.aoa_to_sheet([word]));
  }
  await app.launch();
  await app.chooseFile({
    name: 'Two sheets.xlsx',
    mimeType: 'application/octet-stream',
    buffer: write(book, {type: 'buffer', bookType: 'xlsx'}),
  });
  await expectRows(page, ['pane', 'bread']);
  await expect(
    page.getByText('Only the first sheet is read.'),
  ).toBeInViewport();
});

test('an exported list imports as the same words', async ({app, page}) => {
  await app.launch();
  await app.chooseFile(
    csvFile('Città', 'caffè;coffee, "espresso"\n-issimo;=very'),
  );
  await app.tap('import-confirm');
  const downloading = page.waitForEvent('download');
  await app.tap('export-list');
  const download = await downloading;
  const text = fs.readFileSync(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('Città.csv');
  expect(text).toBe(
    '\ufeff"Italian","Translation"\r\n"caffè","coffee, ""espresso"""\r\n"\'-issimo","\'=very"\r\n',
  );

  await app.tap('back');
  await app.chooseFile(csvFile('Again', text));
  await expectRows(page, ['caffè', 'coffee, "espresso"'], ['-issimo', '=very']);
  await pill(page, 'Città').click();
  await expect(app.see('import-invalid-count')).toHaveText('2');
  await pill(page, 'A new list').click();
  await expect(app.see('import-valid-count')).toHaveText('2');
});
