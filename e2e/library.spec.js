const { findDocument } = require('../dev/testAccounts');
const { expect, test } = require('./fixtures');

const READABLE_WIDTH = 720;

const getButton = (page, name) => page.getByRole('button', { name });

test.beforeEach(({ signedInPage: page }) => page.goto('/app/library'));

test('a category expands and a document opens by keyboard', async ({ page, account }) => {
  const { id } = await findDocument(account, 'Part-ORO');
  await getButton(page, /^Air Operations/).press('Enter');
  await expect(getButton(page, /^Air Operations/)).toHaveAttribute('aria-expanded', 'true');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(new RegExp(`/app/documents/${id}`));
});

test('a download is still marked after a reload', async ({ page }) => {
  await getButton(page, /^Air Operations/).click();
  await getButton(page, 'Download Part-ORO').click();
  await expect(page.getByText('Available offline')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Available offline')).toBeVisible();
});

test('a wide window keeps the list at a readable width', async ({ page }) => {
  await page.setViewportSize({ width: 1920, height: 1080 });

  const { width } = await getButton(page, /^Air Operations/).boundingBox();

  expect(width).toBeLessThanOrEqual(READABLE_WIDTH);
});

test('Search covers a download without a connection, and says so', async ({ page, context }) => {
  await getButton(page, /^Air Operations/).click();
  await getButton(page, 'Download Part-ORO').click();
  await page.getByText('Available offline').waitFor();
  await context.setOffline(true);

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Search the library' }).fill('accountable manager');

  await expect(page.getByText('Searching 1 downloaded document only')).toBeVisible();
  await expect(getButton(page, /Part-ORO · page/).first()).toBeVisible();
});
