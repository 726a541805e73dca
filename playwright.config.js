const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  // Each worker also runs a dev server.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 1280, height: 800 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
