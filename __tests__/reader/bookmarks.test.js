import { screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  findDocument,
  network,
  pressButton,
  restartApp,
  setAirplaneMode,
} from '../support';
import {
  expectReaderAt,
  fetchSection,
  getReaderUrl,
  openReader,
  publishEdition,
  scrollPdfTo,
} from '../support/reader';

const fetchBookmarks = async ({ api }) => (await api.get('/bookmarks')).data;

async function expectServerPages(account, pages) {
  await waitFor(async () => {
    expect((await fetchBookmarks(account)).map(({ page }) => page)).toEqual(pages);
  });
}

async function createAccountWithBookmark(sectionRef) {
  const account = await createAccount();
  const document = await findDocument(account, 'Part-ORO');
  const { id, page } = await fetchSection(account, document.currentRevision.id, sectionRef);
  await account.api.put('/bookmarks', { documentId: document.id, page, sectionId: id });
  return account;
}

it('bookmarks the page with its rule', async () => {
  const { account } = await openReader({ sectionRef: 'GM1 ORO.FTL.205(b)(1)' });

  await pressButton('Bookmark this page');

  await waitFor(async () => {
    expect(await fetchBookmarks(account)).toMatchObject([
      { section: { ref: 'GM1 ORO.FTL.205(b)(1)' } },
    ]);
  });
});

it('shows the bookmark on its own page only', async () => {
  await openReader({ page: 3 });
  await pressButton('Bookmark this page');
  await screen.findByRole('button', { name: 'Remove bookmark' });

  await scrollPdfTo(4);

  expect(await screen.findByRole('button', { name: 'Bookmark this page' })).toBeOnTheScreen();
});

it('removes a bookmark', async () => {
  const account = await createAccountWithBookmark('ORO.FTL.205');
  await openReader({ account, sectionRef: 'ORO.FTL.205' });

  await pressButton('Remove bookmark');

  await expectServerPages(account, []);
});

it('keeps an offline bookmark over a restart, and sends it on reconnecting', async () => {
  const { account, document } = await openReader({ page: 3 });
  setAirplaneMode(true);
  await pressButton('Bookmark this page');
  await restartApp({ url: getReaderUrl(document) });
  await screen.findByRole('button', { name: 'Remove bookmark' });

  setAirplaneMode(false);

  await expectServerPages(account, [3]);
});

it('removes a bookmark whose reply was lost', async () => {
  const { account } = await openReader({ page: 3 });
  network.dropNextResponse(/^PUT \/bookmarks/);
  await pressButton('Bookmark this page');
  await expectServerPages(account, [3]);

  await pressButton('Remove bookmark');

  await expectServerPages(account, []);
});

it('does not send an unsent bookmark as another account', async () => {
  await openReader({ page: 3 });
  setAirplaneMode(true);
  await pressButton('Bookmark this page');
  screen.unmount();
  setAirplaneMode(false);

  const { account } = await openReader({ page: 5 });
  await pressButton('Bookmark this page');

  await expectServerPages(account, [5]);
});

it('opens a bookmark of an earlier revision where its rule now is', async () => {
  const account = await createAccountWithBookmark('ORO.FTL.205');
  const { currentRevision } = await publishEdition(account);
  await openReader({ account });

  await pressButton('Contents');
  await pressButton('Bookmarks (1)');
  await pressButton(/^ORO.FTL.205/);

  const { page } = await fetchSection(account, currentRevision.id, 'ORO.FTL.205');
  await expectReaderAt('Part-ORO', page);
});
