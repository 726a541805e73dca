import { useQuery } from '@tanstack/react-query';

import { fetchDocuments } from '../services/libraryService';
import { STALE_TIME } from './queryConfig';

export function useDocuments() {
  return useQuery({
    queryKey: ['documents'],
    queryFn: ({ signal }) => fetchDocuments(signal),
    staleTime: STALE_TIME.short,
    meta: { isPinned: true },
  });
}
