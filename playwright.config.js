const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./scripts/browser');

const {args, executablePath} = launchOptions();

const DISABLED_FEATURES = [
  // Two hidden pages that Chromium would load with each test's window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, of which the tests need these.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 15000},
  use: {
    launchOptions: {
      executablePath,
      args: [
        ...args,
        `--disable-features=${DISABLED_FEATURES}`,
        // No request can leave the machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
    viewport: {width: 390, height: 844},
    hasTouch: true,
    // Only offline.spec.js pays for the offline copy.
    serviceWorkers: 'block',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20000,
  },
});
