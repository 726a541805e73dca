import { screen } from '@testing-library/react-native';

import { createAccount, findDocument, pressButton, restartApp, typeInto } from '../support';
import { getReaderUrl } from '../support/reader';
import { addNote, editNote, openSheet, renderSheet, renderSheetWithNote } from './notesSheet';

let account, part145;

beforeEach(async () => {
  account = await createAccount();
  part145 = await findDocument(account, 'Part-145');
});

describe('a half-typed note', () => {
  it('survives closing the sheet', async () => {
    await renderSheet(account, part145);
    await typeInto('Note', 'Half a tho');

    await pressButton('Close');
    await openSheet();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a tho');
  });

  it('survives a restart, with its page', async () => {
    await renderSheet(account, part145);
    await typeInto('Note', 'Half a tho');

    await restartApp({ url: getReaderUrl(part145, { page: 3 }) });
    await openSheet();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a tho');
    expect(screen.getByLabelText('Page')).toHaveDisplayValue('12');
  });

  it('returns after an edit of another note', async () => {
    await renderSheetWithNote(account, part145, 'Original');
    await typeInto('Note', 'Half a tho');

    await editNote('Edited');

    expect(await screen.findByDisplayValue('Half a tho')).toBeVisible();
  });

  it('is gone once it is saved', async () => {
    await renderSheet(account, part145);
    await typeInto('Note', 'Half a tho');
    await pressButton('Close');
    await openSheet();
    await addNote('A whole thought');

    await pressButton('Close');
    await openSheet();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('is discarded only after a question', async () => {
    await renderSheetWithNote(account, part145, 'Original');
    await pressButton('Edit note');
    await typeInto('Note', 'Edited');

    await pressButton('Cancel');
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Edited');
  });
});
