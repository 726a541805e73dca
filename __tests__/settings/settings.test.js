import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { FULL_NOTICE_STATEMENTS } from '../../utils/notice';
import { SCOPE_LABELS } from '../../utils/scopes';
import { postNote } from '../notes/serverNotes';
import {
  createAccount,
  createConversation,
  findDocument,
  pressButton,
  renderSignedInApp,
  setAirplaneMode,
} from '../support';
import { findExportedFile, followDocuments } from '../support/library';
import { disk, files } from '../support/native/fileSystem';

let account;

const renderSettings = () => renderSignedInApp({ account, url: 'readback://settings' });
const fetchProfile = async () => (await account.api.get('/me')).data;
const findToggle = () => screen.findByLabelText('Revision notifications');

beforeEach(async () => {
  account = await createAccount();
});

describe('the account', () => {
  it('shows the address and the questions left', async () => {
    await createConversation(account, 'What is the maximum daily FDP?');

    await renderSettings();

    expect(await screen.findByText('49 of 50 questions left')).toBeVisible();
    expect(screen.getByText(account.email)).toBeVisible();
  });

  it('shows the full independence notice', async () => {
    await renderSettings();

    for (const { text } of FULL_NOTICE_STATEMENTS) expect(screen.getByText(text)).toBeVisible();
  });

  it('saves every choice of what the user flies or maintains', async () => {
    await renderSettings();
    await pressButton(/^What I fly or maintain/);

    for (const label of Object.values(SCOPE_LABELS)) {
      await pressButton(label);
      await screen.findByRole('button', { name: label, selected: true });
    }

    await waitFor(async () =>
      expect(new Set((await fetchProfile()).scopes)).toEqual(new Set(Object.keys(SCOPE_LABELS))),
    );
  });

  it('exports the notes', async () => {
    await postNote(account, await findDocument(account, 'Part-145'), { text: 'Check with QA' });
    await renderSettings();
    await screen.findByText('1 note, with rule and page');

    await pressButton(/^Export notes/);

    expect(await findExportedFile(/notes/)).toContain('Check with QA');
  });
});

describe('revisions', () => {
  it('turns notifications off', async () => {
    await renderSettings();

    fireEvent(await findToggle(), 'valueChange', false);

    await waitFor(async () => expect((await fetchProfile()).notifyRevisions).toBe(false));
  });

  it('undoes and reports a toggle that did not reach the server', async () => {
    await renderSettings();
    setAirplaneMode(true);

    fireEvent(await findToggle(), 'valueChange', false);

    expect(await screen.findByText(/^Not saved/)).toBeVisible();
    await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
  });

  it('keeps an unfollowed document listed, to follow it again', async () => {
    await followDocuments(account, 'Part-145');
    await renderSettings();
    await pressButton(/^Followed documents/);

    await pressButton('Unfollow Part-145');

    await waitFor(async () =>
      expect((await findDocument(account, 'Part-145')).isFollowed).toBe(false),
    );
    expect(screen.getByRole('button', { name: 'Follow Part-145' })).toBeVisible();
  });
});

describe('offline documents', () => {
  async function downloadFollowed() {
    await followDocuments(account, 'Part-145', 'SERA');
    await renderSettings();
    await pressButton(/^Offline documents/);
    await pressButton('Download all followed (2)');
  }

  it('downloads all followed documents', async () => {
    await downloadFollowed();

    expect(await screen.findByText('All followed documents are downloaded')).toBeVisible();
    expect(screen.getByText(/^2 documents · \d/)).toBeOnTheScreen();
  });

  it('cancels the downloads', async () => {
    disk.pauseAtByte = 1000;
    await downloadFollowed();
    await screen.findByText('Downloading 1 of 2');

    await pressButton('Cancel');

    expect(await screen.findByText('Download all followed (2)')).toBeVisible();
  });

  it('removes one document', async () => {
    await downloadFollowed();
    await screen.findByText('All followed documents are downloaded');
    await pressButton('Remove SERA from this device');

    await pressButton('Remove');

    expect(await screen.findByText('Download all followed (1)')).toBeVisible();
  });

  it('removes all documents after a confirmation', async () => {
    await downloadFollowed();
    await screen.findByText('All followed documents are downloaded');
    await pressButton('Remove all downloads');

    await pressButton('Remove');

    await waitFor(() => expect([...files.keys()]).toEqual([]));
  });
});
