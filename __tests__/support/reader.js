import { act, screen, waitFor } from '@testing-library/react-native';

import { findDocument } from '../../dev/testAccounts';
import { renderSignedInApp } from './app';
import { pdfViews } from './native/pdf';
import { createAccount } from './server';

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
  act(() => pdfView.scrollTo(page));
}

/** Waits until the bar names the document, and both the PDF and the indicator are on `page`. */
export async function expectReaderAt(code, page) {
  await screen.findByRole('button', { name: new RegExp(`^${code}, .* Choose a revision`) });
  await findPageIndicator(new RegExp(`^Page ${page} of`));
  await waitFor(() => expect(pdfViews.at(-1)?.page).toBe(page));
}
