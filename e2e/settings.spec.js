const { findDocument } = require('../dev/testAccounts');
const { expect, test } = require('./fixtures');

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Counts the entries of localStorage and of every IndexedDB store. */
async function countStoredEntries(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return origins.flatMap(({ localStorage, indexedDB = [] }) => [
    ...localStorage,
    ...indexedDB.flatMap(({ stores }) => stores.flatMap(({ records }) => records)),
  ]).length;
}

test('the notifications switch works by keyboard', async ({ signedInPage: page, account }) => {
  await page.goto('/app/settings');

  await page.getByRole('switch', { name: 'Revision notifications' }).press('Space');

  await expect.poll(async () => (await account.api.get('/me')).data.notifyRevisions).toBe(false);
});

test('deleting the account leaves nothing in the browser', async ({
  signedInPage: page,
  account,
}) => {
  const { id } = await findDocument(account, 'Part-145');
  await page.goto(`/app/documents/${id}?page=3`);
  await getButton(page, 'Notes').click();
  await page.getByLabel('Note', { exact: true }).fill('Check with QA');
  await getButton(page, 'Add note').click();
  await expect(getButton(page, 'Check with QA')).toBeVisible();
  await page.goto('/app/settings');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Continue').click();
  await page.keyboard.type('DELETE');
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account is deleted', { exact: true })).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue('');
  expect(await countStoredEntries(page)).toBe(0);
});
