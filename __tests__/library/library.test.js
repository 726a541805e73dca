import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  createAccount,
  findDocument,
  network,
  pressButton,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
} from '../support';
import { runSql } from '../support/database';
import { followDocuments } from '../support/library';
import { disk, files } from '../support/native/fileSystem';
import { expectReaderAt, publishEdition, scrollPdfTo } from '../support/reader';
import { findDocumentRow, LIBRARY_URL, renderCategory } from './libraryScreen';

const isFollowedOnServer = async (account, code) => (await findDocument(account, code)).isFollowed;

describe('categories', () => {
  it('lists each with its number of documents', async () => {
    await renderSignedInApp({ url: LIBRARY_URL });

    const category = await screen.findByRole('button', { name: /^Continuing Airworthiness/ });

    expect(category).toHaveTextContent(/2 documents/);
    expect(category).toBeCollapsed();
  });

  it('shows a document’s code, title and revision date when expanded', async () => {
    const account = await renderCategory({ name: 'Continuing Airworthiness' });
    const { title } = await findDocument(account, 'Part-145');

    const row = within(await findDocumentRow('Part-145'));

    expect(row.getByText(title)).toBeVisible();
    expect(row.getByText(/^Sep 2025/)).toBeVisible();
  });

  it('collapses on a second tap', async () => {
    await renderCategory();
    await findDocumentRow('Part-ORO');

    await pressButton(/^Air Operations/);

    await waitFor(() => expect(screen.queryByText('Part-ORO')).toBeNull());
  });

  it('stays listed and expanded after an offline restart', async () => {
    await renderCategory();
    await findDocumentRow('Part-ORO');
    setAirplaneMode(true);

    await restartApp({ url: LIBRARY_URL });

    expect(await findDocumentRow('Part-ORO')).toBeVisible();
  });

  it('offers a retry when the server is unreachable', async () => {
    const account = await createAccount();
    network.setReachable(false);
    await renderSignedInApp({ account, url: LIBRARY_URL });
    await screen.findByText('Could not load the library');
    network.setReachable(true);

    await pressButton('Retry');

    expect(await screen.findByText('Air Operations')).toBeVisible();
  });
});

describe('reading', () => {
  it('opens the Reader from a document', async () => {
    await renderCategory();

    fireEvent.press(await findDocumentRow('Part-ORO'));

    await expectReaderAt('Part-ORO', 1);
  });

  it('names the last page in "Continue reading" after leaving the Reader', async () => {
    await renderCategory();
    fireEvent.press(await findDocumentRow('Part-ORO'));
    await scrollPdfTo(7);

    await pressButton('Back');

    expect(await screen.findByText(/^Part-ORO · .* · page 7$/)).toBeVisible();
  });

  it('continues in the document that was read last, on any device', async () => {
    const account = await createAccount();
    for (const code of ['Part-FCL', 'Part-145']) {
      const { id, currentRevision } = await findDocument(account, code);
      await account.api.put(`/documents/${id}/view`, { revisionId: currentRevision.id, page: 5 });
    }
    await renderSignedInApp({ account, url: LIBRARY_URL });

    await pressButton(/^Continue reading/);

    await expectReaderAt('Part-145', 5);
  });
});

describe('following', () => {
  it('follows a document', async () => {
    const account = await renderCategory();

    await pressButton('Follow Part-ORO');

    expect(await screen.findByText('Following Part-ORO')).toBeVisible();
    expect(await isFollowedOnServer(account, 'Part-ORO')).toBe(true);
  });

  it('unfollows a document', async () => {
    const account = await createAccount();
    await followDocuments(account, 'Part-ORO');
    await renderCategory({ account });

    await pressButton('Unfollow Part-ORO');

    await waitFor(async () => expect(await isFollowedOnServer(account, 'Part-ORO')).toBe(false));
  });

  it('undoes and reports a follow that did not reach the server', async () => {
    await renderCategory();
    setAirplaneMode(true);

    await pressButton('Follow Part-ORO');

    expect(await screen.findByText(/^Could not follow Part-ORO/)).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Follow Part-ORO' })).toBeVisible();
  });

  it('counts the updated documents on a collapsed category', async () => {
    const account = await createAccount();
    await followDocuments(account, 'Part-ORO');
    await publishEdition(account);

    await renderSignedInApp({ account, url: LIBRARY_URL });

    expect(await screen.findByRole('button', { name: /^Air Operations/ })).toHaveTextContent(
      /1 updated/,
    );
  });
});

describe('downloads', () => {
  async function downloadPartOro() {
    const account = await renderCategory();
    await pressButton('Download Part-ORO');
    await screen.findByText('Available offline');
    return account;
  }

  it('opens a downloaded document offline', async () => {
    await downloadPartOro();
    setAirplaneMode(true);

    fireEvent.press(await findDocumentRow('Part-ORO'));

    await expectReaderAt('Part-ORO', 1);
  });

  it('shows progress, and no offline mark, while downloading', async () => {
    disk.pauseAtByte = 1000;
    await renderCategory();

    await pressButton('Download Part-ORO');

    expect(await screen.findByRole('progressbar', { name: 'Downloading Part-ORO' })).toBeVisible();
    expect(screen.queryByText('Available offline')).toBeNull();
  });

  it('offers a retry after a failed download', async () => {
    await renderCategory();
    disk.isFull = true;
    await pressButton('Download Part-ORO');
    await screen.findByText('Could not download Part-ORO');
    disk.isFull = false;

    await pressButton('Retry the download of Part-ORO');

    expect(await screen.findByText('Available offline')).toBeVisible();
  });

  it('says when the download is of an older revision', async () => {
    const account = await downloadPartOro();

    await publishEdition(account);

    expect(await screen.findByText('Older revision offline')).toBeVisible();
  });

  it('removes a download after a confirmation', async () => {
    await downloadPartOro();
    await pressButton('Remove the download of Part-ORO');

    await pressButton('Remove');

    await screen.findByRole('button', { name: 'Download Part-ORO' });
    expect([...files.keys()]).toEqual([]);
  });
});

describe('the check for new editions', () => {
  const recordCheck = (failedBookCount) =>
    runSql(`
      INSERT INTO library_checks (id, started_at, finished_at, failed_book_count)
      VALUES (gen_random_uuid(), now(), now(), ${failedBookCount})`);

  afterEach(() => runSql('DELETE FROM library_checks'));

  it('says when it last ran', async () => {
    recordCheck(0);

    await renderSignedInApp({ url: LIBRARY_URL });

    expect(await screen.findByText(/^Checked for new editions today at/)).toBeVisible();
  });

  it('warns of editions that could not be loaded', async () => {
    recordCheck(2);

    await renderSignedInApp({ url: LIBRARY_URL });

    expect(await screen.findByText('2 new editions could not be loaded yet')).toBeVisible();
  });
});
