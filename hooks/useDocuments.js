import { useQuery } from '@tanstack/react-query';

import { fetchDocuments } from '../services/libraryService';

export const DOCUMENTS_KEY = ['documents'];

export function useDocuments() {
  return useQuery({
    queryKey: DOCUMENTS_KEY,
    queryFn: ({ signal }) => fetchDocuments(signal),
    meta: { isPinned: true },
  });
}
