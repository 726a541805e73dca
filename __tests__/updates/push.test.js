import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { expo as appConfig } from '../../app.json';
import { renderCategory } from '../library/libraryScreen';
import {
  changeAppState,
  createAccount,
  pressButton,
  renderApp,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  signIn,
  signOut,
} from '../support';
import { runSql } from '../support/database';
import { followDocuments } from '../support/library';
import { pushDevice, tapNotification } from '../support/native/notifications';
import { openReader, publishEdition } from '../support/reader';

const SETTINGS_URL = 'readback://settings';

const readServerToken = ({ user }) =>
  runSql(
    `SELECT string_agg(push_token, ',') FROM user_sessions WHERE user_id = '${user.id}'`,
  ).trim();

const expectRegistration = (account) =>
  waitFor(() => expect(readServerToken(account)).toBe(pushDevice.token));

async function followInLibrary(code) {
  await pressButton(`Follow ${code}`);
  await screen.findByText(`Following ${code}`);
}

describe('the permission', () => {
  it('is not asked for before a follow', async () => {
    await renderCategory();

    await screen.findByRole('button', { name: 'Follow Part-ORO' });

    expect(pushDevice.promptCount).toBe(0);
  });

  it('is asked for at the first follow, which registers the device', async () => {
    const account = await renderCategory();

    await followInLibrary('Part-ORO');

    await expectRegistration(account);
  });

  it('is not asked for again after a refusal', async () => {
    pushDevice.promptAnswer = 'denied';
    await renderCategory({ name: 'Continuing Airworthiness' });
    await followInLibrary('Part-145');

    await followInLibrary('Part-66');

    expect(pushDevice.promptCount).toBe(1);
  });

  it('is not asked for while the account has notifications off', async () => {
    const account = await createAccount();
    const { data: user } = await account.api.patch('/me', { notifyRevisions: false });
    await renderCategory({ account: { ...account, user } });

    await followInLibrary('Part-ORO');

    expect(pushDevice.promptCount).toBe(0);
  });

  it('is offered in Settings for documents followed on another device', async () => {
    const account = await createAccount();
    await followDocuments(account, 'Part-ORO');
    await renderSignedInApp({ account, url: SETTINGS_URL });

    await pressButton('Allow notifications');

    await expectRegistration(account);
  });

  it('leads to the system settings when the system denies it', async () => {
    pushDevice.permission = 'denied';
    await renderSignedInApp({ url: SETTINGS_URL });

    await pressButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('takes effect on the return from the system settings', async () => {
    pushDevice.permission = 'denied';
    const account = await renderSignedInApp({ url: SETTINGS_URL });
    await screen.findByText('Turned off in your phone’s settings');
    pushDevice.permission = 'granted';

    changeAppState('background');
    changeAppState('active');

    await expectRegistration(account);
  });
});

describe('the token', () => {
  beforeEach(() => {
    pushDevice.permission = 'granted';
  });

  it('comes with the configured channel, on Android only', async () => {
    const [, { defaultChannel }] = appConfig.plugins.find(
      ([name]) => name === 'expo-notifications',
    );

    await expectRegistration(await renderSignedInApp());

    expect(pushDevice.channelIds).toEqual(Platform.OS === 'android' ? [defaultChannel] : []);
  });

  it('is removed by a sign-out', async () => {
    const account = await renderSignedInApp();
    await expectRegistration(account);

    await signOut();

    await waitFor(() => expect(readServerToken(account)).toBe(''));
  });

  it('is registered again by the next sign-in', async () => {
    const account = await renderSignedInApp();
    await expectRegistration(account);
    await signOut();
    await waitFor(() => expect(readServerToken(account)).toBe(''));

    await signIn(account);

    await expectRegistration(account);
  });

  it('is registered on reconnecting after an offline start', async () => {
    const account = await createAccount();
    setAirplaneMode(true);
    await renderSignedInApp({ account });

    setAirplaneMode(false);

    await expectRegistration(account);
  });

  it('can be retried in Settings when Expo refuses it', async () => {
    pushDevice.tokenError = new Error('No "projectId" found.');
    const account = await renderSignedInApp({ url: SETTINGS_URL });
    await screen.findByText('Could not set up notifications on this phone');
    pushDevice.tokenError = null;

    await pressButton('Retry');

    await expectRegistration(account);
  });
});

describe('a tap', () => {
  let notificationData;

  const findChangesHeading = () => screen.findByRole('heading', { name: 'Part-ORO changes' });

  beforeAll(async () => {
    const { id, currentRevision } = await publishEdition(await createAccount());
    notificationData = { documentId: id, revisionId: currentRevision.id };
  });

  it('opens the changes in the running app', async () => {
    await openReader({ code: 'Part-145' });

    act(() => tapNotification(notificationData));

    expect(await findChangesHeading()).toBeOnTheScreen();
  });

  it('opens the changes from a cold start', async () => {
    tapNotification(notificationData);

    await renderSignedInApp();

    expect(await findChangesHeading()).toBeOnTheScreen();
  });

  it('opens the changes after the sign-in that it had to wait for', async () => {
    tapNotification(notificationData);
    await renderApp();

    await signIn(await createAccount());

    expect(await findChangesHeading()).toBeOnTheScreen();
  });

  it('leaves Updates behind the changes', async () => {
    tapNotification(notificationData);
    await renderSignedInApp();
    await findChangesHeading();

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Updates', selected: true })).toBeVisible();
  });

  it('is not repeated at the next start', async () => {
    tapNotification(notificationData);
    await renderSignedInApp();
    await findChangesHeading();

    await restartApp();

    expect(await screen.findByText('Ask your first question')).toBeVisible();
  });
});
