const { createEmail, readCode } = require('../dev/testAccounts');
const { test, expect, signIn } = require('./fixtures');

test('a new user signs in with the keyboard alone', async ({ page, serverUrl }) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByLabel('E-mail address').waitFor();

  await page.keyboard.press('Tab');
  await page.keyboard.type(email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await page.keyboard.type(await readCode(serverUrl, email));
  await page.getByRole('button', { name: 'I understand' }).press('Enter');

  await expect(page.getByText('Ask your first question')).toBeVisible();
  await expect(page).toHaveURL('/app/ask');
});

test('a link that was opened while signed out opens after sign-in', async ({ page, account }) => {
  await signIn(page, account, '/app/settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the session survives a reload', async ({ signedInPage: page }) => {
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ask', exact: true })).toBeVisible();
});

test('the portal starts without a console error', async ({ page, account }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await signIn(page, account);
  await page.getByText('Ask your first question').waitFor();

  expect(errors).toEqual([]);
});
