import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { findDocument } from '../../dev/testAccounts';
import { files } from './native/fileSystem';
import { expectReaderAt } from './reader';

/** Follows documents as another device of `account` would. */
export async function followDocuments(account, ...codes) {
  for (const code of codes) {
    await account.api.put(`/follows/${(await findDocument(account, code)).id}`);
  }
}

export async function fetchChanges({ api }, { currentRevision }) {
  return (await api.get(`/revisions/${currentRevision.id}/changes`)).data;
}

/** Waits until the Reader shows `page` of the Part-ORO revision with this `label`. */
export async function expectRevisionAt(label, page) {
  await expectReaderAt('Part-ORO', page);
  await screen.findByRole('button', { name: new RegExp(`^Part-ORO, ${label}`) });
}

/** Returns the text of the file that was handed to the share sheet. */
export async function findExportedFile(uriPattern) {
  await waitFor(() => expect(shareAsync.mock.lastCall?.[0]).toMatch(uriPattern));
  return files.get(shareAsync.mock.lastCall[0]).toString();
}

beforeEach(() => shareAsync.mockClear());
