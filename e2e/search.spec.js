const { expect, test } = require('./fixtures');

const QUERY = 'accountable manager';
const PAGE_SIZE = 30;

const getField = (page) => page.getByRole('searchbox', { name: 'Search the library' });
const getHits = (page) => page.getByRole('button', { name: / · page\s\d+/ });

test('typing gives the search an address, and loses no keystroke', async ({
  signedInPage: page,
}) => {
  await page.goto('/app/search');

  // At about the debounce delay, so that the address changes between keystrokes.
  await getField(page).pressSequentially(QUERY, { delay: 205 });

  await expect(page).toHaveURL('/app/search?query=accountable%20manager');
  await expect(getField(page)).toHaveValue(QUERY);
});

test('an address restores the query and the filter', async ({ signedInPage: page }) => {
  await page.goto('/app/search?query=accountable%20manager&part=Part-145');

  await expect(getHits(page).first()).toBeVisible();
  await expect(getHits(page).filter({ hasNotText: 'Part-145 ·' })).toHaveCount(0);
  await expect(getField(page)).toHaveValue(QUERY);
});

test('characters that have a meaning in an address survive a reload', async ({
  signedInPage: page,
}) => {
  const query = '"rest" & 100% #1 +(a)/b?';
  await page.goto('/app/search');
  await getField(page).fill(query);
  await expect(page).toHaveURL(/query=/);

  await page.reload();

  await expect(getField(page)).toHaveValue(query);
});

test('a hit opens by keyboard at its page, and Back returns to the hits', async ({
  signedInPage: page,
  account,
}) => {
  const [hit] = (await account.api.get('/search', { params: { q: QUERY } })).data;
  await page.goto('/app/search');
  await getField(page).fill(QUERY);

  await getHits(page).first().press('Enter');
  await expect(page.getByRole('button', { name: `Page ${hit.page} of` })).toBeVisible();

  await page.goBack();
  await expect(getField(page)).toHaveValue(QUERY);
  await expect(getHits(page).first()).toBeVisible();
});

test('scrolling to the end loads more hits', async ({ signedInPage: page }) => {
  await page.goto('/app/search?query=flight');
  await getHits(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getHits(page).count()).toBeGreaterThan(PAGE_SIZE);
  }).toPass();
});

test('Escape closes a filter sheet and returns the focus to its chip', async ({
  signedInPage: page,
}) => {
  const chip = page.getByRole('button', { name: 'Filter by part' });
  await page.goto('/app/search');
  await chip.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Filter by part' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(chip).toBeFocused();
});
