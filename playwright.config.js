const {defineConfig} = require('@playwright/test');
const {launchOptions} = require('./scripts/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 15000},
  use: {
    launchOptions: launchOptions(),
    viewport: {width: 390, height: 844},
    hasTouch: true,
    // Only offline.spec.js pays for the offline copy.
    serviceWorkers: 'block',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20000,
  },
});
