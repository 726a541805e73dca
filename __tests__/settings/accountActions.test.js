import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpStatusCode } from 'axios';

import { addNote, openSheet } from '../notes/notesSheet';
import { network, pressButton, renderSignedInApp, setAirplaneMode, typeInto } from '../support';
import { files } from '../support/native/fileSystem';
import { secrets } from '../support/native/secureStore';
import { openReader } from '../support/reader';

const SETTINGS_URL = 'readback://settings';

const findSignInButton = () => screen.findByRole('button', { name: 'Send code' });

async function fetchSessionStatus({ api }) {
  return (await api.get('/me', { validateStatus: null })).status;
}

/** Leaves a download, a position and an unsent note on the device, and opens Settings. */
async function renderSettingsWithUnsentNote() {
  await openReader({ code: 'Part-145', page: 12 });
  await openSheet();
  network.setReachable(false);
  await addNote('Check with QA');
  await pressButton('Close');
  await pressButton('Back');
  await pressButton('Settings');
}

describe('sign-out', () => {
  it('ends the session after a confirmation', async () => {
    const account = await renderSignedInApp({ url: SETTINGS_URL });
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(await findSignInButton()).toBeVisible();
    await waitFor(async () =>
      expect(await fetchSessionStatus(account)).toBe(HttpStatusCode.Unauthorized),
    );
  });

  it('warns of unsent notes', async () => {
    await renderSettingsWithUnsentNote();

    await pressButton('Sign out');

    expect(await screen.findByText('1 note is not synced yet')).toBeOnTheScreen();
  });

  it('warns offline that signing in needs a connection', async () => {
    await renderSignedInApp({ url: SETTINGS_URL });
    setAirplaneMode(true);

    await pressButton('Sign out');

    expect(await screen.findByText(/You cannot sign in again/)).toBeVisible();
  });
});

describe('account deletion', () => {
  async function openSecondStep() {
    await pressButton('Delete account');
    await pressButton('Continue');
  }

  async function confirmDeletion() {
    await typeInto('Type DELETE', 'delete ');
    await pressButton('Delete for good');
  }

  it('needs the typed word in its second step', async () => {
    await renderSignedInApp({ url: SETTINGS_URL });

    await openSecondStep();

    expect(await screen.findByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  it('starts from its first step after a cancellation', async () => {
    await renderSignedInApp({ url: SETTINGS_URL });
    await openSecondStep();
    await pressButton('Cancel');

    await pressButton('Delete account');

    expect(await screen.findByText('Delete your account?')).toBeVisible();
  });

  it('deletes the account on the server', async () => {
    const account = await renderSignedInApp({ url: SETTINGS_URL });
    await openSecondStep();

    await confirmDeletion();

    await screen.findByText('Your account is deleted');
    expect(await fetchSessionStatus(account)).toBe(HttpStatusCode.Unauthorized);
  });

  it('erases the account’s data from the device', async () => {
    await renderSettingsWithUnsentNote();
    await openSecondStep();
    network.setReachable(true);

    await confirmDeletion();

    await screen.findByText('Your account is deleted');
    expect([...(await AsyncStorage.getAllKeys()), ...files.keys(), ...secrets.keys()]).toEqual([]);
  });

  it('keeps everything when the server is unreachable', async () => {
    await renderSettingsWithUnsentNote();
    await openSecondStep();

    await confirmDeletion();

    expect(await screen.findByRole('alert')).toHaveTextContent(/cannot reach its server/);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
      'Check with QA',
    );
  });
});
