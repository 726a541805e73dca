import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDownloadStore } from '../stores/downloadStore';
import { searchSections } from '../utils/offlineSearch';
import { listDocumentCopies } from '../utils/revisions';
import { useDocuments } from './useDocuments';
import { getSectionsQuery, STORED_QUERY_OPTIONS } from './useOpenRevision';

/** Searches the newest stored revision of each document. The hits are shaped like the API's. */
export function useOfflineSearch({ query, categoryId, documentCode, isEnabled }) {
  const queryClient = useQueryClient();
  const { data: documents = [] } = useDocuments();
  const copies = useDownloadStore((state) => state.copies);
  const sources = documents
    .filter((document) => !categoryId || document.categoryId === categoryId)
    .filter((document) => !documentCode || document.code === documentCode)
    .map((document) => ({ document, copy: listDocumentCopies(copies, document.id)[0] }))
    .filter(({ copy }) => copy);

  async function readSource({ document, copy }) {
    const sections = await queryClient.fetchQuery(getSectionsQuery(copy));
    return { document, revision: copy.revision, sections };
  }

  return useQuery({
    ...STORED_QUERY_OPTIONS,
    queryKey: ['offlineSearch', query, sources.map(({ copy }) => copy.revision.id)],
    queryFn: async () => searchSections(await Promise.all(sources.map(readSource)), query),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}
