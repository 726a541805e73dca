const { findDocument } = require('../dev/testAccounts');
const { expect, signIn, test } = require('./fixtures');

const LIVE_SYNC_TIMEOUT_MS = 10_000;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getNoteField = (page) => page.getByLabel('Note', { exact: true });
const getPanel = (page) => page.getByRole('complementary', { name: 'Notes on Part-145' });

async function openPanel(page, account) {
  const { id } = await findDocument(account, 'Part-145');
  await page.goto(`/app/documents/${id}?page=12`);
  await getButton(page, 'Notes').click();
}

async function addNote(page, text) {
  await getNoteField(page).fill(text);
  await getButton(page, 'Add note').click();
  await expect(getButton(page, text)).toBeVisible();
}

async function readServerTexts({ api }) {
  return (await api.get('/notes')).data.notes.map(({ text }) => text).sort();
}

test('a note passes between two signed-in browsers without a refresh', async ({
  signedInPage: first,
  account,
  browser,
  baseURL,
}) => {
  const second = await (await browser.newContext({ baseURL })).newPage();
  await signIn(second, account);
  await openPanel(first, account);
  await openPanel(second, account);

  await addNote(first, 'Check with QA');
  await expect(getButton(second, 'Check with QA')).toBeVisible({ timeout: LIVE_SYNC_TIMEOUT_MS });

  await getButton(second, 'Edit note').click();
  await getNoteField(second).fill('QA agreed');
  await getButton(second, 'Save note').click();
  await expect(getButton(first, 'QA agreed')).toBeVisible({ timeout: LIVE_SYNC_TIMEOUT_MS });

  await getButton(first, 'Delete note').click();
  await getButton(first, 'Delete').click();
  await expect(getPanel(second)).not.toContainText('QA agreed', { timeout: LIVE_SYNC_TIMEOUT_MS });
  await second.context().close();
});

test('two offline tabs share their notes and lose no edit', async ({
  signedInPage: first,
  account,
  context,
}) => {
  const second = await context.newPage();
  await openPanel(first, account);
  await openPanel(second, account);
  await context.setOffline(true);

  await addNote(first, 'Original');
  for (const page of [first, second]) await getButton(page, 'Edit note').click();
  await getNoteField(first).fill('First tab');
  await getNoteField(second).fill('Second tab');
  for (const page of [first, second]) await getButton(page, 'Save note').click();
  await expect(getPanel(second).getByText('Pending')).toHaveCount(2);
  await first.close();
  await context.setOffline(false);

  await expect.poll(() => readServerTexts(account)).toEqual(['First tab', 'Second tab']);
});

test('a half-typed note survives a reload', async ({ signedInPage: page, account }) => {
  await openPanel(page, account);
  await getNoteField(page).pressSequentially('Half a tho');
  await getButton(page, 'Close notes').click();

  await openPanel(page, account);

  await expect(getNoteField(page)).toHaveValue('Half a tho');
});

test('the export holds markup as text, with its rule and page', async ({
  signedInPage: page,
  account,
}) => {
  await openPanel(page, account);
  await addNote(page, '<b>=1+1</b>');
  await page.goto('/app/notes');

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export notes').click();
  const chunks = await (await (await downloadEvent).createReadStream()).toArray();

  expect(chunks.join('')).toMatch(/145\.A\.\d+.*\nPage 12, .*\n<b>=1\+1<\/b>\n/);
});
