const { test, expect } = require('./fixtures');

const FDP_QUESTION = 'What is the maximum daily FDP?';

const getQuestionBox = (page) => page.getByLabel('Question', { exact: true });
const getFdpChip = (page) => page.getByRole('button', { name: /Part-ORO · ORO\.FTL\.205/ }).first();

async function askFdpQuestion(page) {
  await getQuestionBox(page).fill(FDP_QUESTION);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Copy answer' }).waitFor();
}

test('a question leads to its cited page by keyboard', async ({ signedInPage: page }) => {
  await askFdpQuestion(page);
  const [, citedPage] = /p\.\s(\d+)/.exec(await getFdpChip(page).textContent());

  await getFdpChip(page).press('Enter');

  await expect(page).toHaveURL(new RegExp(`/app/documents/.*[?&]page=${citedPage}\\b`));
});

test('Shift+Enter adds a line and sends nothing', async ({ signedInPage: page }) => {
  await getQuestionBox(page).fill('First line');

  await page.keyboard.press('Shift+Enter');

  await expect(getQuestionBox(page)).toHaveValue('First line\n');
});

test('an answer opens again from its address', async ({ signedInPage: page }) => {
  await askFdpQuestion(page);

  await page.reload();

  await expect(getFdpChip(page)).toBeVisible();
});

test('the answer to a follow-up scrolls into view', async ({ signedInPage: page }) => {
  await askFdpQuestion(page);

  await page.getByLabel('Follow-up question').fill('Best pizza in Rome?');
  await page.keyboard.press('Enter');

  await expect(page.getByText('No supporting rule found')).toBeInViewport();
});

test('Escape closes the explanation of a label and returns the focus', async ({
  signedInPage: page,
}) => {
  await askFdpQuestion(page);
  const label = page.getByRole('button', { name: 'Rule: explain its legal weight' }).first();
  await label.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('Binding law');

  await page.keyboard.press('Escape');

  await expect(page.getByText('Binding law')).toBeHidden();
  await expect(label).toBeFocused();
});

test('a click outside a dialog closes it', async ({ signedInPage: page }) => {
  await askFdpQuestion(page);
  await page.getByRole('button', { name: 'Delete conversation' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(10, 400);

  await expect(page.getByText('Delete this conversation?')).toBeHidden();
});

test('a copied answer carries its citation', async ({ signedInPage: page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await askFdpQuestion(page);

  await page.getByRole('button', { name: 'Copy answer' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Source: .*Part-ORO, ORO\.FTL\.205/);
});

test('a wide table scrolls sideways inside a narrow window', async ({ signedInPage: page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await askFdpQuestion(page);
  const lastHeader = page.getByRole('table').first().getByRole('columnheader').last();
  await expect(lastHeader).not.toBeInViewport();

  await lastHeader.scrollIntoViewIfNeeded();

  await expect(lastHeader).toBeInViewport();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('the question box is disabled offline', async ({ signedInPage: page, context }) => {
  await context.setOffline(true);

  await expect(page.getByPlaceholder('Assistant needs a connection')).not.toBeEditable();
});

test('an answer is saved as a note on its rule', async ({ signedInPage: page }) => {
  await askFdpQuestion(page);

  await page.getByRole('button', { name: 'Save as note' }).click();
  await page.getByRole('button', { name: 'Saved in Notes' }).click();

  await expect(page.getByText(/^ORO\.FTL\.205 · page/).first()).toBeVisible();
});
