import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPdfSource, readSections } from '../services/offline/revisionCopies';
import { useDownloadStore } from '../stores/downloadStore';
import { useReadingStore } from '../stores/readingStore';
import { listDocumentCopies } from '../utils/revisions';
import { buildTextRows } from '../utils/textRows';
import { STALE_TIME } from './queryConfig';
import { useIsOnline } from './useConnectivity';
import { getContentsQuery } from './useContents';
import { useDocuments } from './useDocuments';

// A large Part holds tens of megabytes once parsed, so it leaves the memory soon after use.
const TEXT_GC_TIME_MS = 60_000;

/** The options of a query that reads a stored revision. It needs no connection. */
export const STORED_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: STALE_TIME.immutable,
  gcTime: TEXT_GC_TIME_MS,
  structuralSharing: false,
  meta: { isPersisted: false },
};

export function getSectionsQuery({ revision, downloadedAt }) {
  return {
    ...STORED_QUERY_OPTIONS,
    queryKey: ['storedSections', revision.id, downloadedAt],
    queryFn: () => readSections(revision.id),
  };
}

function useStoredContent(copy) {
  const queryClient = useQueryClient();
  return useQuery({
    ...STORED_QUERY_OPTIONS,
    queryKey: ['storedContent', copy?.revision.id, copy?.downloadedAt],
    enabled: Boolean(copy),
    queryFn: async () => {
      const { revision } = copy;
      const sections = await queryClient.fetchQuery(getSectionsQuery(copy));
      // Gives the notes their contents with no request.
      await queryClient.prefetchQuery({
        ...getContentsQuery(revision.id),
        networkMode: 'always',
        queryFn: () => sections.map(({ blocks, ...summary }) => summary),
      });
      const pdfSource = await getPdfSource(revision.id);
      return { revision, sections, rows: buildTextRows(sections), pdfSource };
    },
  });
}

/**
 * Downloads a revision unless it is stored, and reads it. Without `requestedRevisionId` that is the
 * current revision, or offline the newest stored one. `content` is set once the revision can show.
 */
export function useOpenRevision(documentId, requestedRevisionId) {
  const isOnline = useIsOnline();
  const documentsQuery = useDocuments();
  const isReadingStateRestored = useReadingStore((state) => state.isRestored);
  const areCopiesRestored = useDownloadStore((state) => state.isRestored);
  const copies = useDownloadStore((state) => state.copies);
  const { downloadRevision, removeCopies } = useDownloadStore.getState();

  const document = documentsQuery.data?.find(({ id }) => id === documentId);
  const storedRevision = listDocumentCopies(copies, documentId)[0]?.revision;
  const defaultRevision = (!isOnline && storedRevision) || document?.currentRevision;
  const revisionId = requestedRevisionId ?? defaultRevision?.id;
  const copy = copies[revisionId]?.revision.documentId === documentId ? copies[revisionId] : null;
  const download = useDownloadStore((state) => state.downloads[revisionId]);
  const contentQuery = useStoredContent(copy);

  const shouldDownload = Boolean(document) && areCopiesRestored && !copy && isOnline;
  useEffect(() => {
    if (shouldDownload) downloadRevision(documentId, revisionId);
  }, [shouldDownload, downloadRevision, documentId, revisionId]);

  function getFailure() {
    if (!areCopiesRestored) return null;
    if (!document) {
      if (documentsQuery.isPaused) return 'offline';
      if (documentsQuery.isFetching || documentsQuery.isPending) return null;
      return documentsQuery.isError ? 'download' : 'missing';
    }
    if (copy) return contentQuery.isError ? 'damaged' : null;
    if (copies[revisionId]) return 'missing';
    if (!isOnline) return 'offline';
    return download && download.status !== 'downloading' ? 'download' : null;
  }

  async function retry() {
    if (!document) return documentsQuery.refetch();
    if (!copy) return downloadRevision(documentId, revisionId);
    // Removing a copy downloads it again. Without the server, what still works of it must stay.
    const isServerReachable = isOnline && (await documentsQuery.refetch()).isSuccess;
    return isServerReachable ? removeCopies([copy]) : contentQuery.refetch();
  }

  return {
    document,
    content: document && isReadingStateRestored ? contentQuery.data : undefined,
    progress: download?.progress,
    failure: getFailure(),
    otherStoredRevision: storedRevision?.id === revisionId ? undefined : storedRevision,
    retry,
  };
}
