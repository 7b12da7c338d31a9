const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./testing/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { viewport: { width: 844, height: 390 }, hasTouch: true, launchOptions: launchOptions() },
});
