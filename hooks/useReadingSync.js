import { useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useState } from 'react';

import { isOnline } from '../services/connectivity';
import { deleteBookmark, saveBookmark, saveView } from '../services/readingService';
import { useDownloadStore } from '../stores/downloadStore';
import { useReadingStore } from '../stores/readingStore';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { applyBookmarkChanges } from '../utils/bookmarks';
import { getErrorMessage } from '../utils/errors';
import { BOOKMARKS_KEY } from './useBookmarks';
import { DOCUMENTS_KEY } from './useDocuments';
import { useDownloadActions } from './useDownloads';
import { useResume } from './useResume';

const RETRY_INTERVAL_MS = 30_000;
// The server will never accept a change that it refused with one of these.
const FINAL_ERROR_CODES = ['bookmark_limit', 'not_found', 'invalid_request'];

/** Shows a view in the library: its position, and whether the "Updated" badge remains. */
export function applyView(queryClient, view) {
  queryClient.setQueryData(DOCUMENTS_KEY, (documents) =>
    documents?.map((document) =>
      document.id === view.documentId
        ? {
            ...document,
            lastView: view,
            isUpdated: view.revisionId !== document.currentRevision.id,
          }
        : document,
    ),
  );
}

async function sendChange(queryClient, change) {
  if (change.type === 'view') {
    await saveView(change.view);
    // A refresh that started before the server had the view has restored the earlier one.
    applyView(queryClient, useReadingStore.getState().views[change.view.documentId] ?? change.view);
    return;
  }
  await (change.type === 'addBookmark' ? saveBookmark : deleteBookmark)(change.bookmark);
  queryClient.setQueryData(BOOKMARKS_KEY, (bookmarks = []) =>
    applyBookmarkChanges(bookmarks, [change]),
  );
  queryClient.invalidateQueries({ queryKey: BOOKMARKS_KEY });
}

async function sendPendingChanges(queryClient, userId) {
  const isAccountOpen = () => useSessionStore.getState().user?.id === userId;
  while (isOnline() && isAccountOpen()) {
    const { pendingChanges, dequeueChange } = useReadingStore.getState();
    const [change] = pendingChanges;
    if (!change) return;
    try {
      await sendChange(queryClient, change);
    } catch (error) {
      if (!FINAL_ERROR_CODES.includes(error.code)) return;
      if (change.bookmark) showToast(`Bookmark not saved. ${getErrorMessage(error)}`);
    }
    dequeueChange(change);
  }
}

/** Loads the downloads and the account's positions, and sends its unsent changes. Mount it once. */
export function useReadingSync() {
  const queryClient = useQueryClient();
  const userId = useSessionStore((state) => state.user?.id);
  const pendingChanges = useReadingStore((state) => state.pendingChanges);
  const [mutex] = useState(() => new Mutex());

  useEffect(() => {
    if (!userId) return undefined;
    const { restoreDownloads, cancelDownloads } = useDownloadStore.getState();
    const { openAccount, closeAccount } = useReadingStore.getState();
    restoreDownloads();
    openAccount(userId);
    return () => {
      cancelDownloads();
      closeAccount();
    };
  }, [userId]);

  const sendChanges = useCallback(
    () => mutex.runExclusive(() => sendPendingChanges(queryClient, userId)),
    [mutex, queryClient, userId],
  );

  useEffect(() => {
    if (pendingChanges.length === 0) return undefined;
    sendChanges();
    const timer = setInterval(sendChanges, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pendingChanges, sendChanges]);

  useResume(sendChanges);
}

/** Returns a function that erases this account's positions and the downloads from the device. */
export function useEraseReadingData() {
  const userId = useSessionStore((state) => state.user?.id);
  const { removeAllDocuments } = useDownloadActions();
  return useCallback(async () => {
    await useReadingStore.getState().eraseAccount(userId);
    await removeAllDocuments();
  }, [userId, removeAllDocuments]);
}
