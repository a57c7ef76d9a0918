/** A file as Playwright's file chooser takes it. */
const csvFile = (name, text) => ({
  name: `${name}.csv`,
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

/** A CSV of made-up words. */
const wordsCsv = (name, count) =>
  csvFile(
    name,
    Array.from(
      {length: count},
      (_, row) => `città ${row},"town ${row}, city"\n`,
    ).join(''),
  );

/** Taps the picker's button and returns the chooser that it opens. */
const openChooser = async (page, button = 'pick-file') => {
  const opening = page.waitForEvent('filechooser');
  await page.getByTestId(button).click();
  return opening;
};

module.exports = {csvFile, openChooser, wordsCsv};
