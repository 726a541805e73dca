const { expect, test } = require('./fixtures');
const { getButton, getIndicator, openReader } = require('./readerPage');

const getPdfPage = (page, number) =>
  page.locator(`[data-page-number="${number}"].react-pdf__Page`).last();

async function expectPage(page, number) {
  await expect(getIndicator(page)).toHaveAccessibleName(new RegExp(`^Page ${number} of`));
}

async function goToPage(page, number) {
  await getIndicator(page).click();
  await page.getByLabel('Page number').fill(String(number));
  await page.keyboard.press('Enter');
}

test.describe('the PDF', () => {
  test('renders in a worker under the content security policy', async ({
    signedInPage: page,
    account,
  }) => {
    const violations = [];
    page.on(
      'console',
      (message) =>
        /Content Security Policy/i.test(message.text()) && violations.push(message.text()),
    );

    await openReader(page, account, 'page=9');

    await expect(getPdfPage(page, 9)).toContainText('Record-keeping');
    expect(page.workers()).toHaveLength(1);
    expect(violations).toEqual([]);
  });

  test('renders only the pages around the viewport', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=9');

    await expect(getPdfPage(page, 9)).toBeInViewport();
    expect(await page.locator('.react-pdf__Page').count()).toBeLessThanOrEqual(4);
  });

  test('has text that can be selected', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=9');

    await getPdfPage(page, 9)
      .getByText('Maintenance records', { exact: true })
      .click({ clickCount: 3 });

    expect(await page.evaluate(() => String(window.getSelection()))).toContain(
      'Maintenance records',
    );
  });

  test('keeps its page in the URL and over a reload', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=2');
    await goToPage(page, 7);
    await expect(page).toHaveURL(/[?&]page=7/);

    await page.reload();

    await expect(getPdfPage(page, 7)).toBeInViewport();
  });

  test('jumps to the same page a second time', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=2');
    await goToPage(page, 7);
    await page.getByLabel('PDF pages').press('Home');
    await expectPage(page, 1);

    await goToPage(page, 7);

    await expect(getPdfPage(page, 7)).toBeInViewport();
  });

  test('turns the page by keyboard', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=2');
    await expect(getPdfPage(page, 2)).toBeInViewport();

    await page.keyboard.press('ArrowRight');

    await expectPage(page, 3);
  });

  test('zooms and stays on its page', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=9');
    const getWidth = async () => (await getPdfPage(page, 9).boundingBox()).width;
    const initialWidth = await getWidth();

    await getButton(page, 'Zoom in').click();

    await expect.poll(getWidth).toBeGreaterThan(initialWidth * 1.2);
    await expectPage(page, 9);
  });

  test('scrolls to a clause near the foot of its page', async ({ signedInPage: page, account }) => {
    await page.setViewportSize({ width: 1280, height: 500 });

    await openReader(page, account, 'sectionRef=145.A.30&blockIndex=11');

    await expect(
      getPdfPage(page, 2).getByText('Line maintenance needs certifying'),
    ).toBeInViewport();
  });

  test('follows an inner link, and returns with Back', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=2');

    await getPdfPage(page, 2).locator('.linkAnnotation a').first().click();
    await expectPage(page, 13);
    await page.goBack();

    await expectPage(page, 2);
  });

  test('highlights what Ctrl+F finds', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=1');
    await expect(getPdfPage(page, 1)).toBeInViewport();

    await page.keyboard.press('Control+f');
    await page.getByRole('searchbox').fill('expired text');

    await expect(getPdfPage(page, 9).locator('mark')).toBeInViewport();
  });

  test('opens from the browser’s storage with no request for the revision', async ({
    signedInPage: page,
    account,
  }) => {
    await openReader(page, account, 'page=9');
    await page.route(/\/revisions\b/, (route) => route.abort());

    await page.reload();

    await expect(getPdfPage(page, 9)).toContainText('Record-keeping');
  });

  test('opens again after the connection is lost', async ({ signedInPage: page, account }) => {
    await openReader(page, account, 'page=9&viewMode=text');
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);

    await getButton(page, 'Show as PDF').click();

    await expect(getPdfPage(page, 9)).toContainText('Record-keeping');
  });
});
