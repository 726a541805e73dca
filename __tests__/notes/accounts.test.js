import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  findDocument,
  network,
  pressButton,
  renderSignedInApp,
  typeInto,
} from '../support';
import { runSql } from '../support/database';
import { addNote, renderSheet } from './notesSheet';
import { postNote, readServerTexts } from './serverNotes';

let account;

async function readStoredValues() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function restartAs(nextAccount, url = 'readback://notes') {
  screen.unmount();
  await renderSignedInApp({ account: nextAccount, url });
}

async function expireSession() {
  await account.api.post('/auth/sign-out');
  network.setReachable(true);
  await screen.findByRole('button', { name: 'Send code' });
}

beforeEach(async () => {
  account = await createAccount();
  const part145 = await findDocument(account, 'Part-145');
  await postNote(account, part145, { text: 'Synced text' });
  await renderSheet(account, part145);
  await screen.findByText('Synced text');
  network.setReachable(false);
  await addNote('Unsent text');
});

it('sends a note that outlived its session at the next sign-in', async () => {
  await expireSession();
  const nextSession = await createAccount(account.email);

  await restartAs(nextSession);

  await waitFor(async () => expect(await readServerTexts(nextSession)).toContain('Unsent text'));
});

it('uploads a synced note after a restore that also ended the session', async () => {
  runSql(`DELETE FROM notes WHERE user_id = '${account.user.id}'`);
  await expireSession();
  const nextSession = await createAccount(account.email);

  await restartAs(nextSession);

  await waitFor(async () => expect(await readServerTexts(nextSession)).toContain('Synced text'));
});

it('neither shows nor sends the notes of another account', async () => {
  await expireSession();
  const otherAccount = await createAccount();

  await restartAs(otherAccount);

  expect(await screen.findByText('No notes yet; tap the pen in any document')).toBeVisible();
  expect(await readServerTexts(otherAccount)).toEqual([]);
});

describe('sign-out', () => {
  beforeEach(async () => {
    await restartAs(account, 'readback://settings');
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await waitFor(async () => expect(await readStoredValues()).not.toContain('Synced text'));
  });

  it('leaves only unsent notes on the device', async () => {
    expect(await readStoredValues()).toContain('Unsent text');
  });

  it('is followed by all notes at the next sign-in', async () => {
    network.setReachable(true);

    await restartAs(await createAccount(account.email));

    expect(await screen.findByText('Synced text')).toBeVisible();
    expect(screen.getByText('Unsent text')).toBeVisible();
  });
});

it('erases every note of a deleted account from the device', async () => {
  await restartAs(account, 'readback://settings');
  network.setReachable(true);

  await pressButton('Delete account');
  await pressButton('Continue');
  await typeInto('Type DELETE', 'DELETE');
  await pressButton('Delete for good');

  await screen.findByRole('button', { name: 'Send code' });
  await waitFor(async () =>
    expect(await readStoredValues()).not.toContain(`notes/v1/${account.user.id}`),
  );
});
