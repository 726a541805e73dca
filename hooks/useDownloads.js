import { useMemo } from 'react';

import { useDownloadStore } from '../stores/downloadStore';
import { showToast } from '../stores/toastStore';
import { listDocumentCopies } from '../utils/revisions';
import { formatCount } from '../utils/text';

const sumBytes = (copies) => copies.reduce((sum, copy) => sum + copy.byteCount, 0);

/** Each stored document's newest revision and size, and the size of all. */
export function useOfflineDocuments() {
  const copies = useDownloadStore((state) => state.copies);
  return useMemo(() => {
    const byDocumentId = new Map();
    for (const { revision } of Object.values(copies)) {
      const documentCopies = listDocumentCopies(copies, revision.documentId);
      byDocumentId.set(revision.documentId, {
        revision: documentCopies[0].revision,
        byteCount: sumBytes(documentCopies),
      });
    }
    return { byDocumentId, totalByteCount: sumBytes(Object.values(copies)) };
  }, [copies]);
}

/** `status` is 'none', 'downloading', 'failed', 'outdated' or 'downloaded'. */
export function useDownloadState({ id, currentRevision }) {
  const copies = useDownloadStore((state) => state.copies);
  const download = useDownloadStore((state) => state.downloads[currentRevision.id]);
  if (copies[currentRevision.id]) return { status: 'downloaded', progress: 1 };
  if (download?.status === 'downloading') return download;
  if (listDocumentCopies(copies, id).length > 0) return { status: 'outdated', progress: 0 };
  return download?.status === 'failed' ? download : { status: 'none', progress: 0 };
}

/** The progress of `downloadDocuments`, or null while it does not run. */
export function useDownloadBatch() {
  const batch = useDownloadStore((state) => state.batch);
  const progress = useDownloadStore((state) => state.downloads[batch?.revisionId]?.progress ?? 0);
  return batch && { ...batch, progress: (batch.finishedCount + progress) / batch.totalCount };
}

function reportFailures(documents) {
  if (documents.length === 0) return;
  const subject =
    documents.length === 1 ? documents[0].code : formatCount(documents.length, 'document');
  showToast(`Could not download ${subject}`, {
    actionLabel: 'Retry',
    onAction: () => actions.downloadDocuments(documents),
  });
}

async function removeCopies(selectCopies) {
  const store = useDownloadStore.getState();
  await store
    .removeCopies(selectCopies(store.copies))
    .catch(() => showToast('Could not remove the download'));
}

const actions = {
  async downloadDocument(document) {
    const { downloadRevision } = useDownloadStore.getState();
    const outcome = await downloadRevision(document.id, document.currentRevision.id);
    if (outcome === 'failed') reportFailures([document]);
  },

  async downloadDocuments(documents) {
    reportFailures(await useDownloadStore.getState().downloadDocuments(documents));
  },

  cancelDownloads: () => useDownloadStore.getState().cancelDownloads(),

  removeDocument: (documentId) => removeCopies((copies) => listDocumentCopies(copies, documentId)),

  async removeAllDocuments() {
    await actions.cancelDownloads();
    await removeCopies(Object.values);
  },
};

/** Actions that report their failures in a toast and never reject. */
export function useDownloadActions() {
  return actions;
}
