import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { httpClient } from '../../services/httpClient';
import {
  createAccount,
  createConversation,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  signIn,
  signOut,
} from '../support';
import { secrets } from '../support/native/secureStore';

async function expireSession(account) {
  setAirplaneMode(true);
  await restartApp();
  await account.api.post('/auth/sign-out');
  setAirplaneMode(false);
  await screen.findByText('Your session expired');
}

async function renderAppWithConversation(question) {
  const account = await createAccount();
  await createConversation(account, question);
  await renderSignedInApp({ account });
  await screen.findByText(question);
  return account;
}

it('stays signed in offline after a restart', async () => {
  await renderSignedInApp();
  setAirplaneMode(true);

  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Ask' })).toBeSelected();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('returns to Sign-in with the address filled in when the session has ended', async () => {
  const account = await renderSignedInApp();

  await expireSession(account);

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(account.email);
});

it('deletes the cached conversations when the session ends', async () => {
  const account = await renderAppWithConversation('Private question?');

  await expireSession(account);
  await restartApp();

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain('Private question?');
});

it('shows the next account none of the previous conversations', async () => {
  const nextAccount = await createAccount();
  await expireSession(await renderAppWithConversation('Private question?'));

  await signIn(nextAccount);

  await screen.findByRole('tab', { name: 'Ask' });
  expect(screen.queryByText('Private question?')).toBeNull();
});

it('keeps the session when the token of an earlier session is refused', async () => {
  await renderSignedInApp();

  const request = httpClient.get('/me', { headers: { Authorization: 'Bearer earlier' } });

  await expect(request).rejects.toMatchObject({ status: 401 });
  await expect(httpClient.get('/me')).resolves.toMatchObject({ status: 200 });
});

it('starts signed out after a reinstall, which keeps the iOS keychain', async () => {
  await renderSignedInApp();
  await AsyncStorage.clear();

  await restartApp();

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

describe('a sign-out while offline', () => {
  let account;

  const expectSessionEnded = () =>
    waitFor(() =>
      expect(account.api.get('/me')).rejects.toMatchObject({ response: { status: 401 } }),
    );

  beforeEach(async () => {
    account = await renderSignedInApp();
    setAirplaneMode(true);
    await signOut();
  });

  it('ends the server’s session on reconnecting', async () => {
    setAirplaneMode(false);

    await expectSessionEnded();
  });

  it('ends the server’s session after a restart', async () => {
    await restartApp();

    setAirplaneMode(false);

    await expectSessionEnded();
  });

  it('deletes the token of a session that has ended meanwhile', async () => {
    await account.api.post('/auth/sign-out');

    setAirplaneMode(false);

    await waitFor(() => expect(secrets.size).toBe(0));
  });
});
