import { screen, waitFor } from '@testing-library/react-native';

import { useAnswerStore } from '../../stores/answerStore';
import { postNote } from '../notes/serverNotes';
import {
  createAccount,
  findDocument,
  openTab,
  pressButton,
  renderSignedInApp,
  signIn,
  signOut,
  typeInto,
} from '../support';
import { files } from '../support/native/fileSystem';

it('starts the next account on Ask, without the previous search', async () => {
  await renderSignedInApp({ url: 'readback://search?query=private%20query' });
  await signOut();

  await signIn(await createAccount());

  expect(await screen.findByRole('tab', { name: 'Ask' })).toBeSelected();
  await openTab('Search');
  expect(await screen.findByLabelText('Search the library')).toHaveDisplayValue('');
});

it('deletes the exported notes at sign-out', async () => {
  const account = await createAccount();
  await postNote(account, await findDocument(account, 'Part-145'), { text: 'Private note' });
  await renderSignedInApp({ account, url: 'readback://notes' });
  await pressButton('Export notes');
  await waitFor(() => expect([...files.values()].join()).toContain('Private note'));

  await signOut();

  await waitFor(() => expect([...files.values()].join()).not.toContain('Private note'));
});

it('drops the streamed answers from memory at sign-out', async () => {
  await renderSignedInApp();
  await typeInto('Question', 'Best pizza in Rome?');
  await pressButton('Send');
  await screen.findByText('No supporting rule found');
  await pressButton('Back');

  await signOut();

  expect(JSON.stringify(useAnswerStore.getState())).not.toContain('pizza');
});
