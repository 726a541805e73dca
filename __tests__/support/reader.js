import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { findDocument } from '../../dev/testAccounts';
import { pressButton, renderSignedInApp, typeInto } from './app';
import { pdfViews } from './native/pdf';
import { createAccount, devApi } from './server';

export const getReaderUrl = (document, params = {}) =>
  `readback://documents/${document.id}?${new URLSearchParams(params)}`;

export const findPageIndicator = (pattern = /^Page \d+ of/) =>
  screen.findByRole('button', { name: pattern });

/** Starts the app in the Reader. The other options are the route's params. */
export async function openReader({ code = 'Part-ORO', account, ...params } = {}) {
  const signedInAccount = account ?? (await createAccount());
  const document = await findDocument(signedInAccount, code);
  await renderSignedInApp({ account: signedInAccount, url: getReaderUrl(document, params) });
  await findPageIndicator();
  return { account: signedInAccount, document };
}

/** Returns the topmost PDF view, once it has loaded its file. */
export async function findPdfView() {
  await waitFor(() => expect(pdfViews.at(-1)?.page).toEqual(expect.any(Number)));
  return pdfViews.at(-1);
}

export const findPdfPage = async () => (await findPdfView()).page;

export async function scrollPdfTo(page) {
  const pdfView = await findPdfView();
  fireEvent(screen.getByTestId('pdf-frame'), 'touchStart');
  act(() => pdfView.scrollTo(page));
}

/** Waits until the bar names the document, and both the PDF and the indicator are on `page`. */
export async function expectReaderAt(code, page) {
  await screen.findByRole('button', { name: new RegExp(`^${code}, .* Choose a revision`) });
  await findPageIndicator(new RegExp(`^Page ${page} of`));
  await waitFor(() => expect(pdfViews.at(-1)?.page).toBe(page));
}

export async function goToPage(text) {
  await pressButton(/Go to page$/);
  await typeInto('Page number', text);
  await pressButton('Go');
}

/** Waits until `text` is in the first row of the text view, which a jump puts at the top. */
export async function expectTopRow(text) {
  await waitFor(() => within(screen.getAllByTestId('text-row')[0]).getByText(text));
}

/** Waits until `text` is in the block that a citation, a link or a match marks. */
export async function expectMarkedBlock(text) {
  const isMarked = (row) => within(row).queryByTestId('marked-block');
  await waitFor(() => within(screen.getAllByTestId('text-row').find(isMarked)).getByText(text));
}

export async function fetchSection({ api }, revisionId, sectionRef) {
  const { data: sections } = await api.get(`/revisions/${revisionId}/sections`);
  return sections.find((section) => section.sectionRef === sectionRef);
}

/** Publishes the next Air Operations edition, and returns Part-ORO with it as its revision. */
export async function publishEdition(account) {
  await devApi.post('/dev/editions');
  return findDocument(account, 'Part-ORO');
}
