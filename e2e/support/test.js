const {test: base, expect} = require('@playwright/test');
const {learnerOn} = require('./learner');
const {serve} = require('./serve');

const test = base.extend({
  origin: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const {origin, stop} = await serve();
      await provide(origin);
      stop();
    },
    {scope: 'worker'},
  ],

  /** Console errors that a test brings about on purpose. */
  expectedErrors: [/$^/, {option: true}],

  /** Every test also checks that no request leaves the app's origin and that no error is logged. */
  app: async ({page, context, origin, expectedErrors}, provide) => {
    const faults = [];
    const report = message =>
      expectedErrors.test(message) || faults.push(message);
    // A route would turn off the browser's caches, and each launch would compile the app anew.
    context.on('request', request => {
      if (new URL(request.url()).origin !== origin) {
        faults.push(`Request to ${request.url()}`);
      }
    });
    page.on('pageerror', error => report(error.message));
    page.on(
      'console',
      message =>
        message.type() === 'error' &&
        report(`${message.text()} (${message.location().url})`),
    );
    await provide(learnerOn(page, origin));
    expect(faults).toEqual([]);
  },
});

/** SQL that makes the first `count` food words due. */
const dueFood = (count, {status = 'learning', interval = 1, reps = 1} = {}) => `
  INSERT INTO progress (word_id, status, interval_days, reps, due_at)
  SELECT id, '${status}', ${interval}, ${reps}, 0 FROM word
  WHERE topic_id = 'food' ORDER BY position LIMIT ${count};`;

module.exports = {dueFood, expect, test};
