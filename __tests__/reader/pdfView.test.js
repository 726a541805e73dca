import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, typeInto } from '../support';
import {
  expectReaderAt,
  findPageIndicator,
  findPdfView,
  goToPage,
  openReader,
  scrollPdfTo,
} from '../support/reader';

function resizePdf(width, height) {
  const nativeEvent = { layout: { width, height } };
  fireEvent(screen.getByTestId('pdf-frame'), 'layout', { nativeEvent });
}

it('opens the PDF at the requested page', async () => {
  await openReader({ page: 12 });

  await expectReaderAt('Part-ORO', 12);
});

it('opens the last page when the requested one is past the end', async () => {
  const { document } = await openReader({ page: 9999 });

  await expectReaderAt('Part-ORO', document.pageCount);
});

it('names the current rule and EASA’s printed page', async () => {
  const { account, document } = await openReader({ sectionRef: 'ORO.FTL.205' });
  const [{ bookPages }] = (await account.api.get(`/documents/${document.id}/revisions`)).data;
  const { page } = await findPdfView();

  expect(bookPages[page - 1]).not.toBe(page);
  expect(await findPageIndicator()).toHaveAccessibleName(
    `Page ${page} of ${document.pageCount}, ORO.FTL.205, EASA page ${bookPages[page - 1]}. Go to page`,
  );
});

it('follows the scrolling without passing new props to the native view', async () => {
  await openReader();

  await scrollPdfTo(5);

  await expectReaderAt('Part-ORO', 5);
  expect((await findPdfView()).updateCount).toBe(0);
});

it('jumps to the same page a second time', async () => {
  await openReader();
  await goToPage('7');
  await expectReaderAt('Part-ORO', 7);
  await scrollPdfTo(3);

  await goToPage('7');

  await expectReaderAt('Part-ORO', 7);
});

describe('after a jump to page 7', () => {
  async function reportCentrePage(page) {
    const pdfView = await findPdfView();
    act(() => pdfView.props.onPageChanged(page));
  }

  beforeEach(async () => {
    await openReader();
    await scrollPdfTo(2);
    await goToPage('7');
    await expectReaderAt('Part-ORO', 7);
  });

  it('stays on it while the next page is at the centre of the view', async () => {
    await reportCentrePage(8);

    expect(await findPageIndicator()).toHaveAccessibleName(/^Page 7 of/);
  });

  it('follows the user’s scrolling to the next page', async () => {
    await scrollPdfTo(8);

    await expectReaderAt('Part-ORO', 8);
  });

  it('follows scrolling without a touch beyond the next page', async () => {
    await reportCentrePage(9);

    expect(await findPageIndicator()).toHaveAccessibleName(/^Page 9 of/);
  });
});

it('goes to a page by the number that EASA printed on it', async () => {
  const { account, document } = await openReader();
  const [{ bookPages }] = (await account.api.get(`/documents/${document.id}/revisions`)).data;

  await pressButton(/Go to page$/);
  await pressButton('EASA’s printed page');
  await typeInto('Page number', String(bookPages[5]));
  await pressButton('Go');

  await expectReaderAt('Part-ORO', 6);
});

it.each(['0', '999', '2.5', ''])('names the page range after the input "%s"', async (text) => {
  const { document } = await openReader();

  await goToPage(text);

  expect(
    await screen.findByText(`Enter a page from 1 to ${document.pageCount}.`),
  ).toBeOnTheScreen();
});

it('keeps the page when the phone turns to landscape', async () => {
  await openReader({ page: 2 });
  resizePdf(390, 740);
  await scrollPdfTo(8);

  resizePdf(844, 320);

  expect((await findPdfView()).props.page).toBe(8);
  await expectReaderAt('Part-ORO', 8);
});

it('keeps the page when a bar changes the height of the view', async () => {
  await openReader({ page: 2 });
  resizePdf(390, 740);
  await scrollPdfTo(8);

  resizePdf(390, 700);
  (await findPdfView()).applyLayout();

  await expectReaderAt('Part-ORO', 8);
});

it('opens a web link of the PDF, and no link to another app', async () => {
  await openReader();
  const { onPressLink } = (await findPdfView()).props;
  Linking.openURL.mockResolvedValue();

  onPressLink('tel:112');
  onPressLink('https://example.org/rule');

  expect(Linking.openURL.mock.calls).toEqual([['https://example.org/rule']]);
});
