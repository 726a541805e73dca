import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';
import * as zustand from 'zustand';

import App from '../../App';
import { PERSIST_INTERVAL_MS } from '../../services/queryCache';
import { saveSession } from '../../services/sessionStorage';
import { setConnected } from './native/netInfo';
import { createAccount, network, readSignInCode } from './server';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET_WINDOW = { width: 1280, height: 800, scale: 2, fontScale: 1 };

configure({ asyncUtilTimeout: 20_000 });

// Replies arrive from a real server at any time, so React's updates are not confined to act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
});

/** Starts the app as a new process would: with the device's storage, and nothing in memory. */
export async function renderApp({ url = null } = {}) {
  zustand.resetStores();
  AppState.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Starts the app with a stored session, by default of a new account, and returns the account. */
export async function renderSignedInApp({ account, url } = {}) {
  const signedInAccount = account ?? (await createAccount());
  await saveSession(signedInAccount);
  await renderApp({ url });
  return signedInAccount;
}

export async function restartApp(options) {
  // The query cache reaches the storage at most once per interval.
  await new Promise((resolve) => setTimeout(resolve, PERSIST_INTERVAL_MS * 1.5));
  screen.unmount();
  await renderApp(options);
}

export function setTabletWindow() {
  Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });
}

export function setAirplaneMode(isOn) {
  network.setReachable(!isOn);
  act(() => setConnected(!isOn));
}

/** @param {'active' | 'background'} state */
export function changeAppState(state) {
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener(state);
    }
  });
}

/** Waits until the button is there and enabled, then presses it. */
export async function pressButton(name) {
  const button = await waitFor(() => screen.getByRole('button', { name, disabled: false }));
  fireEvent.press(button);
}

export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Signs an existing account in from the Sign-in screen. */
export async function signIn({ email }) {
  await typeInto('E-mail address', email);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  await typeInto('Six-digit code', await readSignInCode(email));
}

/** Signs out from a tab screen. */
export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton(/^(Yes, sign out|Sign out anyway)$/);
  await screen.findByLabelText('E-mail address');
}
