const { readFile } = require('node:fs/promises');

const { findDocument } = require('../dev/testAccounts');
const { expect, test } = require('./fixtures');

// Every sample edition rewords this rule.
const CHANGED_RULE = 'ORO.FTL.240';

const getButton = (page, name) => page.getByRole('button', { name });

/** Publishes the next sample edition, and returns the address of its changes. */
async function publishEdition(account) {
  await account.api.post('/dev/editions');
  return `/app/changes/${(await findDocument(account, 'Part-ORO')).currentRevision.id}`;
}

test('a new revision appears without a refresh, and leads to its changes', async ({
  signedInPage: page,
  account,
}) => {
  await page.getByRole('tab', { name: 'Updates' }).click();
  await expect(page.getByText('No revisions since you joined')).toBeVisible();

  const changesUrl = await publishEdition(account);
  await getButton(page, 'See changes to Part-ORO').press('Enter');

  await expect(page).toHaveURL(changesUrl);
  await expect(page).toHaveTitle('Part-ORO changes · Readback');
});

test('a diff uses the browser’s insertion and deletion roles', async ({
  signedInPage: page,
  account,
}) => {
  await page.goto(await publishEdition(account));

  await expect(page.getByRole('insertion').first()).toBeVisible();
  await expect(page.getByRole('deletion').first()).toBeVisible();
});

test('the filters of Changes survive a reload', async ({ signedInPage: page, account }) => {
  await page.goto(await publishEdition(account));
  await getButton(page, 'Rules only').click();
  await getButton(page, 'Filter by subpart').click();
  await getButton(page, /^Subpart FTL/).click();
  await expect(page).toHaveURL(/subpart=/);

  await page.reload();

  await expect(getButton(page, 'Rules only')).toHaveAttribute('aria-pressed', 'true');
  await expect(getButton(page, 'Remove filter: Subpart FTL')).toBeVisible();
  await expect(page.getByText(CHANGED_RULE, { exact: true })).toBeVisible();
});

test('the export downloads a CSV file that Excel reads as UTF-8', async ({
  signedInPage: page,
  account,
}) => {
  await page.goto(await publishEdition(account));
  const downloadEvent = page.waitForEvent('download');

  await getButton(page, 'Export as CSV').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^Part-ORO-changes-\w+-\d+\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF"Rule","Change"/);
});
