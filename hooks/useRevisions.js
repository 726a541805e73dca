import { useQuery } from '@tanstack/react-query';

import { fetchRevisions } from '../services/readingService';
import { useDownloadStore } from '../stores/downloadStore';
import { compareRevisions, listDocumentCopies } from '../utils/revisions';

/** A document's revisions, newest first. Offline, they are the stored ones and the current one. */
export function useRevisions(document) {
  const copies = useDownloadStore((state) => state.copies);
  const query = useQuery({
    queryKey: ['revisions', document.id],
    queryFn: ({ signal }) => fetchRevisions(document.id, signal),
    meta: { isPersisted: false },
  });
  const knownRevisions = [
    document.currentRevision,
    ...listDocumentCopies(copies, document.id).map(({ revision }) => revision),
    ...(query.data ?? []),
  ];
  const revisions = [...new Map(knownRevisions.map((entry) => [entry.id, entry])).values()]
    .sort(compareRevisions)
    .map((revision) => ({ ...revision, isDownloaded: revision.id in copies }));
  return { revisions, isComplete: query.isSuccess, isLoading: query.isLoading };
}
