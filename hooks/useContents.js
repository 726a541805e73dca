import { useQuery } from '@tanstack/react-query';

import { fetchContents } from '../services/readingService';
import { STALE_TIME } from './queryConfig';

/** The contents of a large Part run to 400 KB, too much for the persisted query cache. */
export function getContentsQuery(revisionId) {
  return {
    queryKey: ['contents', revisionId],
    queryFn: ({ signal }) => fetchContents(revisionId, signal),
    enabled: Boolean(revisionId),
    staleTime: STALE_TIME.immutable,
    meta: { isPersisted: false },
  };
}

export function useContents(revisionId) {
  return useQuery(getContentsQuery(revisionId));
}
