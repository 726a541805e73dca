import { create } from 'zustand';

import { deleteCopy, downloadCopy, restoreCopies } from '../services/offline/revisionCopies';
import { findEvictableCopies } from '../utils/revisions';

// Progress arrives for every chunk; the screens show whole percents.
const PROGRESS_STEP = 0.01;

const omitKey = ({ ...entries }, key) => {
  delete entries[key];
  return entries;
};

/** The revisions on this device. They are public text, so its accounts share them. */
export const useDownloadStore = create((set, get) => {
  function updateDownload(revisionId, changes) {
    set(({ downloads }) => ({
      downloads: { ...downloads, [revisionId]: { ...downloads[revisionId], ...changes } },
    }));
  }

  async function loadCopies() {
    // Unreadable storage shows as no copies; a download then reports the failure.
    const storedCopies = await restoreCopies().catch(() => []);
    set({ copies: Object.fromEntries(storedCopies.map((copy) => [copy.revision.id, copy])) });
    // No Reader is open yet, so no file is deleted while it shows.
    await get().removeCopies(findEvictableCopies(storedCopies));
    set({ isRestored: true });
  }

  async function runDownload(documentId, revisionId, signal) {
    const onProgress = (progress) => {
      const isVisibleStep = progress - get().downloads[revisionId]?.progress >= PROGRESS_STEP;
      if (isVisibleStep) updateDownload(revisionId, { progress });
    };
    try {
      const copy = await downloadCopy(documentId, revisionId, { signal, onProgress });
      set(({ copies, downloads }) => ({
        copies: { ...copies, [revisionId]: copy },
        downloads: omitKey(downloads, revisionId),
      }));
      return 'downloaded';
    } catch (error) {
      const status = signal.aborted ? 'cancelled' : 'failed';
      updateDownload(revisionId, { status, error });
      return status;
    }
  }

  return {
    isRestored: false,
    restoration: null,
    /** By revision id. */
    copies: {},
    /** Running and unsuccessful downloads, by revision id: `{status, progress, error}`. */
    downloads: {},
    batch: null,

    restoreDownloads() {
      if (!get().restoration) set({ restoration: loadCopies() });
      return get().restoration;
    },

    /** Resolves to 'downloaded', 'failed' or 'cancelled'. A second call joins the first. */
    async downloadRevision(documentId, revisionId) {
      await get().restoreDownloads();
      const { copies, downloads } = get();
      if (copies[revisionId]) return 'downloaded';
      if (downloads[revisionId]?.status === 'downloading') return downloads[revisionId].outcome;

      const controller = new AbortController();
      const outcome = runDownload(documentId, revisionId, controller.signal);
      const download = { status: 'downloading', progress: 0, error: null, controller, outcome };
      updateDownload(revisionId, download);
      return outcome;
    },

    /** Downloads current revisions in turn, and returns the documents that failed. */
    async downloadDocuments(documents) {
      if (get().batch) return [];
      const missingDocuments = documents.filter(
        ({ currentRevision }) => !get().copies[currentRevision.id],
      );
      const totalCount = missingDocuments.length;
      const failedDocuments = [];
      for (const [finishedCount, document] of missingDocuments.entries()) {
        const revisionId = document.currentRevision.id;
        set({ batch: { revisionId, finishedCount, totalCount } });
        const outcome = await get().downloadRevision(document.id, revisionId);
        if (outcome === 'cancelled') break;
        if (outcome === 'failed') failedDocuments.push(document);
      }
      set({ batch: null });
      return failedDocuments;
    },

    async cancelDownloads() {
      const downloads = Object.values(get().downloads);
      for (const { controller } of downloads) controller.abort();
      await Promise.all(downloads.map(({ outcome }) => outcome));
    },

    async removeCopies(removedCopies) {
      for (const { revision } of removedCopies) {
        await deleteCopy(revision.id);
        set(({ copies }) => ({ copies: omitKey(copies, revision.id) }));
      }
    },
  };
});
