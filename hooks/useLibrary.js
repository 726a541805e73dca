import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchCategories, fetchLibraryStatus } from '../services/libraryService';
import { groupDocuments } from '../utils/library';
import { useDocuments } from './useDocuments';

/** The categories, each with its `documents`, in the shape of a react-query result. */
export function useLibrary() {
  const documents = useDocuments();
  const categories = useQuery({
    queryKey: ['categories'],
    queryFn: ({ signal }) => fetchCategories(signal),
    meta: { isPinned: true },
  });
  const data = useMemo(
    () => categories.data && documents.data && groupDocuments(categories.data, documents.data),
    [categories.data, documents.data],
  );
  return {
    data,
    isError: categories.isError || documents.isError,
    error: categories.error ?? documents.error,
    refetch: () => Promise.all([categories.refetch(), documents.refetch()]),
  };
}

/** `{lastCheckedAt, failedBookCount}` of the server's last check for new editions. */
export function useLibraryStatus() {
  return useQuery({
    queryKey: ['libraryStatus'],
    queryFn: ({ signal }) => fetchLibraryStatus(signal),
  });
}
