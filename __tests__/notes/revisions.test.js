import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount, devApi, findDocument, pressButton, renderSignedInApp } from '../support';
import { expectReaderAt } from '../support/reader';
import { renderSheet } from './notesSheet';
import { postNote } from './serverNotes';

// The sample editions move this rule to another page and never change it.
const MOVED_RULE = 'ORO.FTL.205';

let account, earlierDocument, currentDocument, changes;

async function findSection({ currentRevision }, sectionRef) {
  const { data: contents } = await account.api.get(`/revisions/${currentRevision.id}/sections`);
  return contents.find((section) => section.sectionRef === sectionRef);
}

async function postNoteOnRule(document, sectionRef) {
  const { id: sectionId, page } = await findSection(document, sectionRef);
  return postNote(account, document, { text: 'Audit finding closed', sectionId, page });
}

beforeAll(async () => {
  const reader = await createAccount();
  earlierDocument = await findDocument(reader, 'Part-ORO');
  await devApi.post('/dev/editions');
  currentDocument = await findDocument(reader, 'Part-ORO');
  changes = (await reader.api.get(`/revisions/${currentDocument.currentRevision.id}/changes`)).data;
});

beforeEach(async () => {
  account = await createAccount();
});

it('marks a note from an earlier revision, and links to that revision', async () => {
  const note = await postNoteOnRule(earlierDocument, MOVED_RULE);
  await renderSheet(account, currentDocument);
  expect(await screen.findByText('From earlier revision')).toBeVisible();

  await pressButton(`Open ${earlierDocument.currentRevision.label}`);

  await expectReaderAt('Part-ORO', note.page);
  const name = new RegExp(`^Part-ORO, ${earlierDocument.currentRevision.label}`);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('links to the page where the rule now is', async () => {
  await postNoteOnRule(earlierDocument, MOVED_RULE);
  const { page } = await findSection(currentDocument, MOVED_RULE);
  await renderSignedInApp({ account, url: 'readback://notes' });
  expect(await screen.findByText(/^Rule unchanged/)).toBeVisible();

  await pressButton(`Now on page ${page}`);

  await expectReaderAt('Part-ORO', page);
});

it.each(['changed', 'removed'])('says that the rule was %s', async (changeType) => {
  const { sectionRef } = changes.find((change) => change.changeType === changeType);
  await postNoteOnRule(earlierDocument, sectionRef);

  await renderSignedInApp({ account, url: 'readback://notes' });

  expect(
    await screen.findByText(`Rule ${changeType} in ${currentDocument.currentRevision.label}`),
  ).toBeVisible();
});

it('opens the Reader at the page of a tapped note', async () => {
  await postNote(account, currentDocument, { text: 'Check with QA', page: 7 });
  await renderSignedInApp({ account, url: 'readback://notes' });

  fireEvent.press(await screen.findByText('Check with QA'));

  await expectReaderAt('Part-ORO', 7);
});
