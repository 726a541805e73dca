import { screen } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../support';

export const LIBRARY_URL = 'readback://library';

/** Starts the app in the Library with one category expanded, and returns the account. */
export async function renderCategory({ account, name = 'Air Operations' } = {}) {
  const signedInAccount = await renderSignedInApp({ account, url: LIBRARY_URL });
  await pressButton(new RegExp(`^${name}`));
  return signedInAccount;
}

export const findDocumentRow = (code) =>
  screen.findByRole('button', { name: new RegExp(`^${code}`) });
