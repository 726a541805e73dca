import { screen } from '@testing-library/react-native';

import { pressButton, typeInto } from '../support';
import { openReader } from '../support/reader';
import { postNote } from './serverNotes';

export async function openSheet() {
  await pressButton('Notes');
  await screen.findByLabelText('Note');
}

/** Starts the app in the Reader on page 12, and taps the pen. */
export async function renderSheet(account, document) {
  await openReader({ account, code: document.code, page: 12 });
  await openSheet();
}

export async function addNote(text) {
  await typeInto('Note', text);
  await pressButton('Add note');
  await screen.findByText(text);
}

/** Opens the sheet with one synced note, and returns the server's version of it. */
export async function renderSheetWithNote(account, document, text) {
  const note = await postNote(account, document, { text });
  await renderSheet(account, document);
  await screen.findByText(text);
  return note;
}

export async function editNote(text) {
  await pressButton('Edit note');
  await typeInto('Note', text);
  await pressButton('Save note');
}
