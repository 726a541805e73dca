import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  findDocument,
  network,
  openTab,
  pressButton,
  restartApp,
  setAirplaneMode,
  typeInto,
} from '../support';
import { addNote, editNote, renderSheet, renderSheetWithNote } from './notesSheet';
import { insertNotes, patchNote, postNote, readServerNotes, readServerTexts } from './serverNotes';

let account, part145;

const waitForServerTexts = (texts) =>
  waitFor(async () => expect(await readServerTexts(account)).toEqual(texts));

async function leaveForNotesTab() {
  await pressButton('Close');
  await pressButton('Back');
  await openTab('Notes');
}

beforeEach(async () => {
  account = await createAccount();
  part145 = await findDocument(account, 'Part-145');
});

describe('a note', () => {
  it('acceptance check 6: a note saved on page 12 appears in the sheet and in the Notes tab', async () => {
    await renderSheet(account, part145);

    await addNote('Check with QA');
    expect(screen.getByText(/· page 12$/)).toBeVisible();

    await leaveForNotesTab();
    expect(await screen.findByText('Check with QA')).toBeVisible();
    expect(screen.getByText(/· page 12$/)).toBeVisible();
  });

  it('acceptance check 7: a note reaches a second device, and an edit there comes back', async () => {
    await renderSheet(account, part145);

    await addNote('Check with QA');
    await waitFor(async () => expect(await readServerNotes(account)).toHaveLength(1), {
      timeout: 10_000,
    });

    await patchNote(account, (await readServerNotes(account))[0], 'QA agreed');
    expect(await screen.findByText('QA agreed')).toBeVisible();
  });

  it('acceptance check 8: a note added in airplane mode is pending, then synced', async () => {
    await renderSheet(account, part145);
    setAirplaneMode(true);

    await addNote('Check with QA');
    expect(screen.getByText('Pending')).toBeVisible();

    setAirplaneMode(false);
    expect(await screen.findByLabelText('Synced')).toBeVisible();
    expect(await readServerTexts(account)).toEqual(['Check with QA']);
  });

  it('acceptance check 9: a deleted note disappears from both lists', async () => {
    await renderSheetWithNote(account, part145, 'Check with QA');

    await pressButton('Delete note');
    await pressButton('Delete');
    await waitFor(() => expect(screen.queryByText('Check with QA')).toBeNull());

    await leaveForNotesTab();
    expect(await screen.findByText('No notes yet; tap the pen in any document')).toBeVisible();
    await waitForServerTexts([]);
  });
});

describe('the form', () => {
  it.each([
    ['blank text', 'Note', '  \n', 'Write something first'],
    ['5,001 characters', 'Note', 'a'.repeat(5001), 'A note holds up to 5,000 characters'],
    ['a page out of range', 'Page', '9999', /^Enter a page from 1 to \d+$/],
  ])('refuses %s and keeps it', async (description, label, value, message) => {
    await renderSheet(account, part145);
    await typeInto(label, value);

    await pressButton('Add note');

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(value.trim());
  });

  it('counts characters near the limit', async () => {
    await renderSheet(account, part145);

    await typeInto('Note', 'a'.repeat(4900));

    expect(await screen.findByText('4,900 / 5,000')).toBeVisible();
  });

  it('saves an edit of the text and the page', async () => {
    await renderSheetWithNote(account, part145, 'Original');
    await pressButton('Edit note');
    await typeInto('Note', 'Edited');
    await typeInto('Page', '3');

    await pressButton('Save note');

    await waitFor(async () =>
      expect(await readServerNotes(account)).toMatchObject([{ text: 'Edited', page: 3 }]),
    );
  });

  it('adds one note for a double tap', async () => {
    await renderSheet(account, part145);
    await typeInto('Note', 'Once');

    await Promise.all([pressButton('Add note'), pressButton('Add note')]);

    await screen.findByLabelText('Synced');
    expect(screen.getAllByText('Once')).toHaveLength(1);
  });

  it('keeps the text when the device cannot store it', async () => {
    await renderSheetWithNote(account, part145, 'Stored');
    await typeInto('Note', 'Not stored');
    await screen.findByLabelText('Synced');
    const multiSet = AsyncStorage.multiSet;
    AsyncStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));

    try {
      await pressButton('Add note');
      await screen.findByRole('alert', { name: /Could not save on this device/ });
    } finally {
      AsyncStorage.multiSet = multiSet;
    }

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Not stored');
  });
});

describe('a conflict', () => {
  it.each([
    ['Keep local', ['From phone']],
    ['Keep server', ['From portal']],
    ['Keep both', ['From phone', 'From portal']],
  ])('shows both texts and is resolved by %s', async (choice, texts) => {
    const note = await renderSheetWithNote(account, part145, 'Original');
    setAirplaneMode(true);
    await editNote('From phone');
    await screen.findByText('Pending');
    await patchNote(account, note, 'From portal');
    setAirplaneMode(false);
    await screen.findByText('From portal');
    expect(screen.getByText('From phone')).toBeVisible();

    await pressButton(choice);

    await waitFor(() => expect(screen.getAllByLabelText('Synced')).toHaveLength(texts.length));
    expect(await readServerTexts(account)).toEqual(texts);
  });
});

it('lists the notes of the open page first', async () => {
  await postNote(account, part145, { text: 'Note on page 12', page: 12 });
  await postNote(account, part145, { text: 'Note on page 3', page: 3 });

  await renderSheet(account, part145);

  const [firstNote] = await screen.findAllByText(/^Note on page/);
  expect(firstNote).toHaveTextContent('Note on page 12');
});

it('does not claim that there are no notes before the first sync', async () => {
  network.dropResponses(/^GET \/notes/);

  await renderSheet(account, part145);

  expect(screen.getByText(/^Notes from your other devices have not arrived yet/)).toBeVisible();
});

it('keeps a note when its deletion is cancelled', async () => {
  await renderSheetWithNote(account, part145, 'Check with QA');

  await pressButton('Delete note');
  await pressButton('Cancel');

  expect(screen.getByText('Check with QA')).toBeVisible();
});

it('retries by itself after a lost reply', async () => {
  await renderSheet(account, part145);
  network.dropNextResponse(/^POST \/notes/);

  await addNote('Check with QA');

  expect(await screen.findByLabelText('Synced')).toBeVisible();
  expect(network.getRequests(/^POST \/notes/)).toHaveLength(2);
  expect(await readServerTexts(account)).toEqual(['Check with QA']);
});

it('sends a pending note after a restart', async () => {
  await renderSheet(account, part145);
  network.setReachable(false);
  await addNote('Check with QA');

  await restartApp();
  network.setReachable(true);

  await waitForServerTexts(['Check with QA']);
});

it('keeps a note past the limit of the account, and says why', async () => {
  insertNotes(account, await findDocument(account, 'SERA'), 10_000);
  await renderSheet(account, part145);

  await addNote('One too many');

  expect(await screen.findByText(/An account holds up to 10,000 notes/)).toBeVisible();
  expect(screen.getByText('One too many')).toBeVisible();
});

it('renders only a window of 5,000 notes', async () => {
  insertNotes(account, part145, 5000);

  await renderSheet(account, part145);
  await screen.findByText('Note 5000');

  expect(screen.getAllByText(/^Note \d+$/).length).toBeLessThan(50);
});
