import { screen } from '@testing-library/react-native';

import { pressButton, typeInto } from '../support';
import { openReader } from '../support/reader';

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
