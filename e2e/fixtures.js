const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const playwright = require('@playwright/test');

const { createTestAccount, readCode } = require('../dev/testAccounts');
const { START_TIMEOUT_MS, ensureTestServer, stopTestServer } = require('../dev/testServer');

const PORTAL_DIRECTORY = process.env.PORTAL_DIR ?? path.join(__dirname, '..', 'dist');

/** Signs in through the form, and waits for the app. `url` is the page to arrive at. */
async function signIn(page, { email, api }, url = '/app/') {
  await page.goto(url);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await readCode(api.defaults.baseURL, email));
  await codeField.waitFor({ state: 'detached' });
}

const test = playwright.test.extend({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern here.
    async ({}, provide) => {
      const directory = mkdtempSync(path.join(tmpdir(), 'readback-e2e-'));
      await provide(await ensureTestServer(directory, { PORTAL_DIR: PORTAL_DIRECTORY }));
      stopTestServer(directory);
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  account: async ({ serverUrl }, provide) => provide(await createTestAccount(serverUrl)),
  signedInPage: async ({ page, account }, provide) => {
    await signIn(page, account);
    await provide(page);
  },
});

module.exports = { test, expect: playwright.expect, signIn };
