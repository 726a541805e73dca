import { screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  findDocument,
  network,
  pressButton,
  renderSignedInApp,
  restartApp,
  setAirplaneMode,
  setFaults,
  typeInto,
} from '../support';
import { disk, files } from '../support/native/fileSystem';
import {
  expectReaderAt,
  expectTopRow,
  findPageIndicator,
  getReaderUrl,
  openReader,
  publishEdition,
} from '../support/reader';

const FILE_REQUEST = /^GET \/revisions\/.*\/file/;

const findFileUri = (suffix) => [...files.keys()].find((uri) => uri.endsWith(suffix));

/** Starts the app in the Reader, without waiting for the document. `prepare` takes the document. */
async function startOpening(prepare) {
  const account = await createAccount();
  const document = await findDocument(account, 'Part-145');
  prepare(document);
  await renderSignedInApp({ account, url: getReaderUrl(document) });
  return document;
}

function pauseHalfway({ currentRevision }) {
  disk.pauseAtByte = Math.ceil(currentRevision.fileSize / 2);
}

async function restartOffline(document, params) {
  setAirplaneMode(true);
  await restartApp({ url: getReaderUrl(document, params) });
}

describe('a download', () => {
  it('shows its progress', async () => {
    await startOpening(pauseHalfway);

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  });

  it('does not count as stored when the app is killed halfway', async () => {
    const document = await startOpening(pauseHalfway);
    await screen.findByRole('progressbar', { value: { now: 50 } });
    const filesWhenKilled = [...files];
    screen.unmount();
    await waitFor(() => expect(files.size).toBe(0));
    for (const [uri, content] of filesWhenKilled) files.set(uri, content);
    setAirplaneMode(true);

    await renderSignedInApp({ url: getReaderUrl(document) });

    expect(await screen.findByText('Document unavailable')).toBeOnTheScreen();
    expect(filesWhenKilled).not.toEqual([]);
    expect(files.size).toBe(0);
  });

  it('stores nothing when the connection drops', async () => {
    await startOpening(() => network.dropNextResponse(FILE_REQUEST));

    expect(await screen.findByText('Document unavailable')).toBeOnTheScreen();
    expect(files.size).toBe(0);
  });

  it('succeeds on retry', async () => {
    await startOpening(() => network.dropNextResponse(FILE_REQUEST));

    await pressButton('Retry');

    await expectReaderAt('Part-145', 1);
  });

  it('mentions the storage when the disk is full', async () => {
    await startOpening(() => (disk.isFull = true));

    expect(await screen.findByText(/your free storage/)).toBeOnTheScreen();
  });

  it('ends an expired session', async () => {
    await startOpening(() => network.dropNextResponse(FILE_REQUEST));
    await screen.findByText('Document unavailable');
    await setFaults({ unauthorized: true });

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('starts by itself when the connection returns', async () => {
    const { account } = await openReader();
    await restartOffline(await findDocument(account, 'Part-66'));
    await screen.findByText(/not on this device yet/);

    setAirplaneMode(false);

    await expectReaderAt('Part-66', 1);
  });
});

describe('a stored document', () => {
  it('opens offline after a restart', async () => {
    const { document } = await openReader({ page: 4 });

    await restartOffline(document);

    await expectReaderAt('Part-ORO', 4);
  });

  it('is not downloaded a second time', async () => {
    const { document } = await openReader();

    await restartApp({ url: getReaderUrl(document) });

    await findPageIndicator();
    expect(network.getRequests(FILE_REQUEST)).toHaveLength(1);
  });

  it('has its contents and its text offline', async () => {
    const { document } = await openReader();
    await restartOffline(document, { viewMode: 'text' });

    await pressButton('Contents');
    await typeInto('Filter by number or title', 'ftl.205');
    await pressButton(/^ORO.FTL.205 /);

    await expectTopRow('Flight duty period (FDP)');
  });

  it('has find offline', async () => {
    const { document } = await openReader({ code: 'Part-145' });
    await restartOffline(document);

    await pressButton('Find in this document');
    await typeInto('Find in this document', 'paper ledger');

    expect(await findPageIndicator(/^Page 9 of/)).toBeOnTheScreen();
  });

  it('opens offline and names the newer revision that is known', async () => {
    const { account, document } = await openReader();
    const { currentRevision } = await publishEdition(account);
    await screen.findByText('Earlier revision');

    await restartOffline(document);

    const notice = `${currentRevision.label} is current. Connect to download it.`;
    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });

  it('is offered when the requested revision cannot be downloaded', async () => {
    const { account, document } = await openReader();
    const { currentRevision } = await publishEdition(account);
    await restartOffline(document, { revisionId: currentRevision.id, sectionRef: 'ORO.FTL.205' });

    await pressButton(`Open the downloaded ${document.currentRevision.label} revision`);

    expect(await findPageIndicator(/ORO.FTL.205/)).toBeOnTheScreen();
  });

  it.each(['.pdf', '.text.v1.json'])('is replaced on retry when %s is damaged', async (suffix) => {
    const { document } = await openReader({ page: 4 });
    files.set(findFileUri(suffix), Buffer.from('damaged'));
    await restartApp({ url: getReaderUrl(document) });

    await pressButton('Retry');

    await expectReaderAt('Part-ORO', 4);
  });

  it('keeps its text when a damaged PDF is retried offline', async () => {
    const { document } = await openReader({ code: 'Part-145', sectionRef: '145.A.55' });
    files.set(findFileUri('.pdf'), Buffer.from('damaged'));
    await restartOffline(document);

    await pressButton('Retry');
    await pressButton('Show as text');

    await expectTopRow('Record-keeping');
  });

  it('is downloaded again when its PDF has disappeared', async () => {
    const { document } = await openReader();
    files.delete(findFileUri('.pdf'));

    await restartApp({ url: getReaderUrl(document) });

    await expectReaderAt('Part-ORO', 1);
  });
});

it('says that the library has no document with an unknown id', async () => {
  await renderSignedInApp({ url: getReaderUrl({ id: 'unknown' }) });

  expect(await screen.findByText('The library has no such document.')).toBeOnTheScreen();
});
