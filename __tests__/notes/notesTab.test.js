import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  changeAppState,
  createAccount,
  findDocument,
  network,
  pressButton,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  typeInto,
} from '../support';
import { insertNotes, patchNote, postNote } from './serverNotes';

const NOTES_URL = 'readback://notes';
const LIVE_SYNC_TIMEOUT_MS = 10_000;

let account, part145;

const openNotesTab = () => renderSignedInApp({ account, url: NOTES_URL });

/** Leaves the app without live notices, as behind a proxy that drops WebSockets. */
function disableLiveSocket() {
  jest.spyOn(WebSocket.prototype, 'send').mockImplementation(() => {});
}

beforeEach(async () => {
  account = await createAccount();
  part145 = await findDocument(account, 'Part-145');
});

afterEach(() => WebSocket.prototype.send.mockRestore?.());

it('says how to write the first note', async () => {
  await openNotesTab();

  expect(await screen.findByText('No notes yet; tap the pen in any document')).toBeVisible();
});

it('groups notes under their documents', async () => {
  await postNote(account, part145, { text: 'Older on 145' });
  await postNote(account, await findDocument(account, 'SERA'), { text: 'On SERA' });
  await postNote(account, part145, { text: 'Newer on 145' });

  await openNotesTab();
  await screen.findByRole('heading', { name: 'SERA' });

  const rows = screen.getAllByText(/^(Part-145|SERA|\w+ on 145|On SERA)$/);
  expect(rows.map((row) => row.props.children)).toEqual([
    'Part-145',
    'Newer on 145',
    'Older on 145',
    'SERA',
    'On SERA',
  ]);
});

it('filters by every typed word, whatever its case, accents and quotes', async () => {
  await postNote(account, part145, { text: "José's audit" });
  await postNote(account, part145, { text: 'Another audit' });
  await openNotesTab();
  await screen.findByText('Another audit');

  await typeInto('Filter notes', ' AUDIT jose’s');

  await waitFor(() => expect(screen.queryByText('Another audit')).toBeNull());
  expect(screen.getByText("José's audit")).toBeVisible();
});

it('offers to clear a filter that matches nothing', async () => {
  await postNote(account, part145, { text: 'Check with QA' });
  await openNotesTab();
  await screen.findByText('Check with QA');
  await typeInto('Filter notes', 'pizza');

  await pressButton('Clear filter');

  expect(await screen.findByText('Check with QA')).toBeVisible();
});

it('shortens a long note until asked for more', async () => {
  const text = `${'Long note. '.repeat(100)}End`;
  await postNote(account, part145, { text });
  await openNotesTab();
  await screen.findByText(/^Long note.*…$/);

  await pressButton('Show more');

  expect(await screen.findByText(text)).toBeVisible();
});

it('renders only a window of 5,000 notes', async () => {
  insertNotes(account, part145, 5000);

  await openNotesTab();
  await screen.findByText('Note 5000');

  expect(screen.getAllByText(/^Note \d+$/).length).toBeLessThan(50);
});

it('shows stored notes after a restart without a connection', async () => {
  await postNote(account, part145, { text: 'Check with QA' });
  await openNotesTab();
  await screen.findByRole('heading', { name: 'Part-145' });

  setAirplaneMode(true);
  await restartApp({ url: NOTES_URL });

  expect(await screen.findByText('Check with QA')).toBeVisible();
});

it('does not claim that there are no notes when the first sync fails', async () => {
  network.setReachable(false);

  await openNotesTab();

  expect(await screen.findByText('Could not load your notes')).toBeVisible();
});

it('says offline that the notes have not reached this device yet', async () => {
  setAirplaneMode(true);

  await openNotesTab();

  expect(await screen.findByText('Your notes are not on this device yet')).toBeVisible();
});

describe('a change on another device', () => {
  let note;

  async function openTabWithNote() {
    note = await postNote(account, part145, { text: 'Original' });
    await openNotesTab();
    await screen.findByText('Original');
  }

  it('appears within 10 s without a refresh', async () => {
    await openTabWithNote();

    await patchNote(account, note, 'Edited');

    expect(await screen.findByText('Edited', {}, { timeout: LIVE_SYNC_TIMEOUT_MS })).toBeVisible();
  });

  it('appears after the connection dropped unannounced', async () => {
    await openTabWithNote();
    network.setReachable(false);
    await patchNote(account, note, 'Edited');

    network.setReachable(true);

    expect(await screen.findByText('Edited')).toBeVisible();
  });

  it('appears on pull-to-refresh', async () => {
    disableLiveSocket();
    await openTabWithNote();
    await patchNote(account, note, 'Edited');

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Edited')).toBeVisible();
  });

  it('appears when the app returns to the foreground', async () => {
    disableLiveSocket();
    await openTabWithNote();
    await patchNote(account, note, 'Edited');

    changeAppState('active');

    expect(await screen.findByText('Edited')).toBeVisible();
  });
});
