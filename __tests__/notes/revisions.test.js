import { fireEvent, screen } from '@testing-library/react-native';

import { createAccount, findDocument, pressButton, renderSignedInApp } from '../support';
import { fetchChanges } from '../support/library';
import { expectReaderAt, fetchSection, findPageIndicator, publishEdition } from '../support/reader';
import { renderSheet } from './notesSheet';
import { postNote } from './serverNotes';

// The sample editions move this rule to another page and never change it.
const MOVED_RULE = 'ORO.FTL.205';

let account, earlierDocument, currentDocument, changes;

async function postNoteOnRule(document, sectionRef) {
  const { id: sectionId, page } = await fetchSection(
    account,
    document.currentRevision.id,
    sectionRef,
  );
  return postNote(account, document, { text: 'Audit finding closed', sectionId, page });
}

beforeAll(async () => {
  const setupAccount = await createAccount();
  earlierDocument = await findDocument(setupAccount, 'Part-ORO');
  currentDocument = await publishEdition(setupAccount);
  changes = await fetchChanges(setupAccount, currentDocument);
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
  const { page } = await fetchSection(account, currentDocument.currentRevision.id, MOVED_RULE);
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

it('opens the Reader at the rule of a tapped note, also below another rule on its page', async () => {
  const { id } = currentDocument.currentRevision;
  const { data: contents } = await account.api.get(`/revisions/${id}/sections`);
  const { sectionRef } = contents.find(({ page }, index) => page === contents[index - 1]?.page);
  await postNoteOnRule(currentDocument, sectionRef);
  await renderSignedInApp({ account, url: 'readback://notes' });

  fireEvent.press(await screen.findByText('Audit finding closed'));

  expect((await findPageIndicator()).props.accessibilityLabel).toContain(`, ${sectionRef},`);
});
