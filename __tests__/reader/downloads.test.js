import { waitFor } from '@testing-library/react-native';

import { useDownloadStore } from '../../stores/downloadStore';
import { network, renderSignedInApp } from '../support';
import { disk, files } from '../support/native/fileSystem';

const FILE_REQUEST = /^GET \/revisions\/.*\/file/;

const getStore = () => useDownloadStore.getState();
const listStoredIds = () =>
  Object.values(getStore().copies).map((copy) => copy.revision.documentId);

async function startWithDocuments() {
  const { api } = await renderSignedInApp();
  return (await api.get('/documents')).data.slice(0, 2);
}

it('goes on after a document that fails, and returns it', async () => {
  const [first, second] = await startWithDocuments();
  network.dropNextResponse(FILE_REQUEST);

  const failedDocuments = await getStore().downloadDocuments([first, second]);

  expect(failedDocuments).toEqual([first]);
  expect(listStoredIds()).toEqual([second.id]);
});

it('starts no further document after it is cancelled', async () => {
  const documents = await startWithDocuments();
  disk.pauseAtByte = 100;
  const batch = getStore().downloadDocuments(documents);
  await waitFor(() => expect(network.getRequests(FILE_REQUEST)).toHaveLength(1));

  await getStore().cancelDownloads();

  expect(await batch).toEqual([]);
  expect(network.getRequests(FILE_REQUEST)).toHaveLength(1);
});

it('downloads a revision once for two callers', async () => {
  const [{ id, currentRevision }] = await startWithDocuments();

  await Promise.all([1, 2].map(() => getStore().downloadRevision(id, currentRevision.id)));

  expect(network.getRequests(FILE_REQUEST)).toHaveLength(1);
});

it('frees all the files of a removed copy', async () => {
  const documents = await startWithDocuments();
  await getStore().downloadDocuments(documents);
  expect(files.size).toBeGreaterThan(0);

  await getStore().removeCopies(Object.values(getStore().copies));

  expect(files.size).toBe(0);
});
