const { expect, test } = require('./fixtures');
const { getButton, getIndicator, getTop, openReader } = require('./readerPage');

test.describe('the text view', () => {
  const getRow = (page, text) => page.getByTestId('text-row').filter({ hasText: text });
  const getViewTop = (page) => getTop(page.getByTestId('text-view'));

  test('puts the target of a jump exactly at the top', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'viewMode=text');

    await getButton(page, 'Contents').click();
    await page.getByLabel('Filter by number or title').fill('145.A.55');
    await page.getByRole('button', { name: /^145.A.55 / }).click();

    await expect(getRow(page, '145.A.50').first()).toBeAttached();
    expect(await getTop(getRow(page, 'Record-keeping'))).toBeCloseTo(await getViewTop(page), 0);
  });

  test('shows a cited clause below its lead-in', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'viewMode=text&sectionRef=145.A.30&blockIndex=2');

    await expect(getRow(page, 'names an accountable manager')).toBeInViewport({ ratio: 0.9 });
    await expect(page.getByTestId('marked-block')).toBeInViewport({ ratio: 1 });
  });

  test('scrolls from a jump up to the first rule', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'viewMode=text&page=13');
    await page.getByTestId('text-view').hover();

    await expect(async () => {
      await page.mouse.wheel(0, -800);
      await expect(getButton(page, 'Quote 145.A.25')).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [50] });

    await expect(getButton(page, 'Quote 145.A.200')).not.toBeAttached();
  });

  test('returns from a link to the same offset', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'viewMode=text&sectionRef=145.A.30&blockIndex=9');
    const link = page.getByRole('link', { name: '66.A.20(a)(1)' });
    const initialTop = await getTop(link);

    await link.click();
    await expect(getIndicator(page)).toHaveAccessibleName(/, 66.A.20,/);
    await page.goBack();

    await expect.poll(() => getTop(link)).toBeCloseTo(initialTop, 0);
  });

  test('steps through matches with Enter', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'viewMode=text');
    await getButton(page, 'Find in this document').click();
    await page.keyboard.type('accountable manager');
    await expect(page.getByText(/^1 of \d+$/)).toBeVisible();

    await page.keyboard.press('Enter');
    await page.keyboard.press('Enter');

    await expect(page.getByText(/^3 of \d+$/)).toBeVisible();
  });

  test('takes over the position of the PDF, and is remembered', async ({
    signedInPage: page,
    account,
  }) => {
    await openReader(page, account, 'sectionRef=145.A.55');

    await getButton(page, 'Show as text').click();
    await page.reload();

    await expect(getButton(page, 'Quote 145.A.55')).toBeInViewport();
  });

  test('copies a clause with its citation', async ({ signedInPage: page, account, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openReader(page, account, 'viewMode=text&sectionRef=145.A.30');
    // The centre of this clause is a link.
    await page
      .getByText(/sets and champions the safety policy/)
      .click({ position: { x: 5, y: 5 } });

    await getButton(page, 'Copy with citation').click();

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toContain('Part-145, 145.A.30(a)(2), page');
  });

  test('has find without a connection', async ({ signedInPage: page, account, context }) => {
    await openReader(page, account, 'viewMode=text');
    await context.setOffline(true);

    await getButton(page, 'Find in this document').click();
    await page.keyboard.type('paper ledger');

    await expect(page.getByTestId('highlight').first()).toBeInViewport();
  });
});
