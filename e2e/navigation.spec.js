const { test, expect } = require('./fixtures');

const getTab = (page, name) => page.getByRole('tab', { name });

test('the tabs move from the side to the bottom in a narrow window', async ({
  signedInPage: page,
}) => {
  expect((await getTab(page, 'Updates').boundingBox()).x).toBeLessThan(50);

  await page.setViewportSize({ width: 390, height: 844 });

  await expect
    .poll(async () => (await getTab(page, 'Updates').boundingBox()).y)
    .toBeGreaterThan(750);
});

test('a tab opens by keyboard and has its own address', async ({ signedInPage: page }) => {
  await getTab(page, 'Library').press('Enter');

  await expect(page).toHaveURL('/app/library');
  await expect(page).toHaveTitle('Library · Readback');
});

test('the browser’s Back button returns to the previous tab', async ({ signedInPage: page }) => {
  await getTab(page, 'Notes').click();
  await expect(page).toHaveURL('/app/notes');

  await page.goBack();

  await expect(getTab(page, 'Ask')).toHaveAttribute('aria-selected', 'true');
});

test('an unknown address opens Ask', async ({ signedInPage: page }) => {
  await page.goto('/app/no-such-page');

  await expect(page).toHaveURL('/app/ask');
});
