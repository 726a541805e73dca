import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createEmail, pressButton, renderApp, typeInto, setTabletWindow } from '../support';
import { findPageIndicator, openReader } from '../support/reader';

const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

async function expectReaderWithout(label) {
  await waitFor(() => expect(screen.queryByLabelText(label)).toBeNull());
  expect(await findPageIndicator()).toBeVisible();
}

it('leaves the Reader for the tabs', async () => {
  await openReader();

  pressBackButton();

  expect(await screen.findByRole('tab', { name: 'Ask' })).toBeVisible();
});

it('closes find before it leaves the Reader', async () => {
  await openReader();
  await pressButton('Find in this document');

  pressBackButton();

  await expectReaderWithout('Close find');
});

it('clears a selected clause before it leaves the Reader', async () => {
  await openReader({ code: 'Part-145', viewMode: 'text', sectionRef: '145.A.30' });
  fireEvent.press(await screen.findByText(/sets and champions the safety policy/));
  await screen.findByLabelText('Copy with citation');

  pressBackButton();

  await expectReaderWithout('Copy with citation');
});

it('closes the notes panel of a tablet before it leaves the Reader', async () => {
  setTabletWindow();
  await openReader();
  await pressButton('Notes');
  await screen.findByLabelText('Close notes');

  pressBackButton();

  await expectReaderWithout('Close notes');
});

it('returns from the code to the address', async () => {
  const email = createEmail();
  await renderApp();
  await typeInto('E-mail address', email);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');

  pressBackButton();

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(email);
});
