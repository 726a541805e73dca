import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount, findDocument, pressButton, renderSignedInApp } from '../support';
import { expectRevisionAt, fetchChanges } from '../support/library';
import { expectReaderAt, fetchSection, publishEdition } from '../support/reader';
import { LIBRARY_URL } from './libraryScreen';

// The sample editions move this rule to another page and never change it.
const MOVED_RULE = 'ORO.FTL.205';

let account, earlierDocument, currentDocument, changes;

const findChangedRef = (changeType) =>
  changes.find((change) => change.changeType === changeType).sectionRef;

async function openBookmarks() {
  await renderSignedInApp({ account, url: LIBRARY_URL });
  await pressButton(/^Bookmarks/);
}

/** Bookmarks a rule and opens the sheet. Returns the bookmark's row and page. */
async function renderBookmark({ id: documentId, currentRevision }, sectionRef) {
  const revisionId = currentRevision.id;
  const { id: sectionId, page } = await fetchSection(account, revisionId, sectionRef);
  await account.api.put('/bookmarks', { documentId, revisionId, page, sectionId });
  await openBookmarks();
  return { row: await screen.findByRole('button', { name: new RegExp(`^${sectionRef}`) }), page };
}

beforeAll(async () => {
  account = await createAccount();
  earlierDocument = await findDocument(account, 'Part-ORO');
  currentDocument = await publishEdition(account);
  changes = await fetchChanges(account, currentDocument);
});

beforeEach(async () => {
  account = await createAccount();
});

it('explains how to make the first bookmark', async () => {
  await openBookmarks();

  expect(await screen.findByText('No bookmarks yet')).toBeVisible();
});

it('opens a bookmark at its page', async () => {
  const { row, page } = await renderBookmark(currentDocument, MOVED_RULE);

  fireEvent.press(row);

  await expectReaderAt('Part-ORO', page);
});

it('removes a bookmark', async () => {
  await renderBookmark(currentDocument, MOVED_RULE);

  await pressButton(`Remove the bookmark on ${MOVED_RULE}`);

  await screen.findByText('No bookmarks yet');
  await waitFor(async () => expect((await account.api.get('/bookmarks')).data).toEqual([]));
});

describe('from an earlier revision', () => {
  it('opens at the page where its rule now is', async () => {
    const { page } = await fetchSection(account, currentDocument.currentRevision.id, MOVED_RULE);
    await renderBookmark(earlierDocument, MOVED_RULE);

    fireEvent.press(await screen.findByText(`Part-ORO · now on page ${page}`));

    await expectReaderAt('Part-ORO', page);
  });

  it.each(['changed', 'removed'])('says that its rule was %s', async (changeType) => {
    await renderBookmark(earlierDocument, findChangedRef(changeType));

    expect(await screen.findByText(`Rule ${changeType}`)).toBeVisible();
  });

  it('opens a removed rule in the bookmark’s own revision', async () => {
    const { page } = await renderBookmark(earlierDocument, findChangedRef('removed'));

    fireEvent.press(await screen.findByText('Rule removed'));

    await expectRevisionAt(earlierDocument.currentRevision.label, page);
  });
});
