import { screen } from '@testing-library/react-native';

import { INDEPENDENCE_NOTICE } from '../../utils/notice';
import {
  createAccount,
  createEmail,
  network,
  pressButton,
  readSignInCode,
  renderApp,
  restartApp,
  typeInto,
} from '../support';

async function requestCode(email) {
  await typeInto('E-mail address', email);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  return readSignInCode(email);
}

const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

it('acceptance check 1: a code and the accepted notice open Ask', async () => {
  await renderApp();

  await typeInto('Six-digit code', await requestCode(createEmail()));
  await pressButton('I understand');

  expect(await screen.findByText('Ask your first question')).toBeOnTheScreen();
});

it('shows the independence notice before sign-in', async () => {
  await renderApp();

  expect(screen.getByText(INDEPENDENCE_NOTICE)).toBeOnTheScreen();
});

it('states the status and the source of the books in the notice to accept', async () => {
  await renderApp();

  await typeInto('Six-digit code', await requestCode(createEmail()));

  expect(
    await screen.findByText(/not official publications.*lag behind the law/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/© European Union and EASA/)).toBeOnTheScreen();
});

it('refuses an invalid address without a request', async () => {
  await renderApp();

  await typeInto('E-mail address', 'pilot@example');
  await pressButton('Send code');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(network.getRequests()).toEqual([]);
});

it('shows an address that only the server refuses as a field error', async () => {
  await renderApp();

  await typeInto('E-mail address', 'pilot..one@example.org');
  await pressButton('Send code');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

it('accepts an address with capitals and a trailing space', async () => {
  const email = createEmail();
  await renderApp();

  await requestCode(`${email.toUpperCase()} `);

  expect(screen.getByText(new RegExp(`We sent a code to ${email}`))).toBeOnTheScreen();
});

it('accepts a code pasted with a space in it', async () => {
  await renderApp();
  const code = await requestCode(createEmail());

  await typeInto('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Before you start')).toBeOnTheScreen();
});

it('says that a wrong code is invalid or expired', async () => {
  await renderApp();
  const code = await requestCode(createEmail());

  await typeInto('Six-digit code', getWrongCode(code));

  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
});

it('says when to try again after too many attempts', async () => {
  const { email, api } = await createAccount();
  await renderApp();
  const code = await requestCode(email);
  const wrongAttempt = { email, code: getWrongCode(code) };
  let status;
  do {
    ({ status } = await api.post('/auth/verify', wrongAttempt, { validateStatus: null }));
  } while (status === 401);

  await typeInto('Six-digit code', code);

  expect(await screen.findByText('Too many attempts')).toBeOnTheScreen();
  expect(screen.getByText(/You can try again .*at \d\d:\d\d/)).toBeOnTheScreen();
});

it('disables resending while its timer runs', async () => {
  await renderApp();

  await requestCode(createEmail());

  expect(screen.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
});

it('keeps the address when the user goes back to change it', async () => {
  const email = createEmail();
  await renderApp();
  await requestCode(email);

  await pressButton('Change address');

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(email);
});

it('keeps the address when the server is unreachable', async () => {
  await renderApp();
  network.setReachable(false);

  await typeInto('E-mail address', 'pilot@example.org');
  await pressButton('Send code');

  expect(await screen.findByText(/cannot reach its server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('pilot@example.org');
});

it('does not ask a returning user to accept the notice again', async () => {
  const { email } = await createAccount();
  await renderApp();

  await typeInto('Six-digit code', await requestCode(email));

  expect(await screen.findByRole('tab', { name: 'Ask' })).toBeSelected();
});

it('asks for the notice again after a restart when it was not accepted', async () => {
  await renderApp();
  await typeInto('Six-digit code', await requestCode(createEmail()));
  await screen.findByText('Before you start');

  await restartApp();

  expect(await screen.findByText('Before you start')).toBeOnTheScreen();
});

it('opens a link that arrived while signed out, after sign-in', async () => {
  const { email } = await createAccount();
  await renderApp({ url: 'readback://updates' });

  await typeInto('Six-digit code', await requestCode(email));

  expect(await screen.findByRole('tab', { name: 'Updates' })).toBeSelected();
});
