// Finds the controls of each screen by itself, so that a new one is pressed without being listed.
const {findAccessFaults} = require('./support/access');
const {SCREENS, SOME_OF_EVERYTHING, goTo} = require('./support/screens');
const {expect, test} = require('./support/test');
const {addSpeech} = require('./support/voice');

const CONTROLS =
  ':is(button, [role=button], [role=radio], [role=checkbox], [role=switch]):not([data-testid^=tab-])';

/** Runs in the page. Marks the first control of each sort that can be pressed, and gives the sorts. */
const markControls = selector => {
  const layer = document.querySelector('[role=dialog]') ?? document;
  const sorts = new Set();
  for (const control of layer.querySelectorAll(selector)) {
    const sort = (
      control.dataset.testid ??
      control.ariaLabel ??
      control.textContent
    ).replace(
      /^(topic|tense|quick|read|catalog|show|drill|accent)-(?!answer).*|^(Say) .*/,
      '$1$2',
    );
    const isChosen = control.matches('[role=radio][aria-checked=true]');
    delete control.dataset.sort;
    if (
      control.checkVisibility() &&
      !control.closest('[aria-hidden=true]') &&
      control.ariaDisabled !== 'true' &&
      !isChosen &&
      !sorts.has(sort)
    ) {
      control.dataset.sort = sort;
      sorts.add(sort);
    }
  }
  return [...sorts];
};

/** Runs in the page. All that a press can change. */
const stateOfPage = () =>
  JSON.stringify([
    location.hash,
    document.body.innerText,
    window.spoken,
    [...document.querySelectorAll('input, [aria-checked]')].map(
      control => control.value || control.ariaChecked,
    ),
  ]);

test.use({viewport: {width: 320, height: 568}, reducedMotion: 'reduce'});

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name} is accessible, and every button on it does something`, async ({
    app,
    page,
  }) => {
    let files = 0;
    page.on('download', () => files++).on('filechooser', () => files++);
    const state = async () => (await page.evaluate(stateOfPage)) + files;
    const findSorts = async () => {
      // Buttons that have just appeared wait a moment.
      await page.waitForTimeout(250);
      return page.evaluate(markControls, CONTROLS);
    };
    await addSpeech(page, [{lang: 'it-IT', voiceURI: 'italian'}]);
    await app.launchWith(SOME_OF_EVERYTHING);
    await goTo(app, screen);
    const address = page.url();
    const sorts = await findSorts();
    expect(sorts).not.toEqual([]);
    expect.soft(await findAccessFaults(page)).toEqual([]);

    for (const [index, sort] of sorts.entries()) {
      await test.step(sort, async () => {
        if (index > 0) {
          // Back from Home, which has no hash, would leave the app.
          if (page.url() !== address && new URL(page.url()).hash) {
            await page.evaluate(() => history.back());
          }
          const isHere = (await findSorts()).includes(sort);
          if (!isHere || page.url() !== address) {
            await app.launch();
            await goTo(app, screen);
            await expect.poll(findSorts).toContain(sort);
          }
        }
        const before = await state();
        const control = page
          .locator(`[data-sort="${sort}"]`)
          .filter({visible: true})
          .last();
        const isToggle = /checkbox|switch/.test(
          await control.getAttribute('role'),
        );
        await control.click();
        await expect.poll(state).not.toBe(before);
        await page.waitForTimeout(150);
        await expect(
          page.getByText(/Could not|went wrong|No longer here/),
        ).toBeHidden();
        if (isToggle) {
          await control.click();
          await expect.poll(state).toBe(before);
        }
      });
    }
  });
}
