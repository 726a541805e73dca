import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchBookmarks } from '../services/readingService';
import { useReadingStore } from '../stores/readingStore';
import { applyBookmarkChanges, getBookmarkKey, locateBookmark } from '../utils/bookmarks';

export const BOOKMARKS_KEY = ['bookmarks'];

/** The account's bookmarks, newest first, with the changes that are not sent yet. */
export function useBookmarks() {
  const query = useQuery({
    queryKey: BOOKMARKS_KEY,
    queryFn: ({ signal }) => fetchBookmarks(signal),
    meta: { isPinned: true },
  });
  const pendingChanges = useReadingStore((state) => state.pendingChanges);
  const data = useMemo(() => {
    const changes = pendingChanges.filter((change) => change.bookmark);
    if (!query.data && changes.length === 0) return undefined;
    return applyBookmarkChanges(query.data ?? [], changes).map((bookmark) => ({
      ...bookmark,
      key: getBookmarkKey(bookmark),
    }));
  }, [query.data, pendingChanges]);
  return { ...query, data };
}

/** A document's bookmarks, each with its `location` in the open revision, in page order. */
export function useLocatedBookmarks(revision, sections) {
  const { data: bookmarks } = useBookmarks();
  return useMemo(
    () =>
      (bookmarks ?? [])
        .filter(({ documentId }) => documentId === revision.documentId)
        .map((bookmark) => ({
          ...bookmark,
          location: locateBookmark(bookmark, revision.id, sections),
        }))
        .sort((first, second) => (first.location.page ?? 0) - (second.location.page ?? 0)),
    [bookmarks, revision, sections],
  );
}

const actions = {
  addBookmark(position) {
    const bookmark = { ...position, createdAt: new Date().toISOString() };
    useReadingStore.getState().changeBookmark('addBookmark', bookmark);
  },

  removeBookmark({ revisionId, page }) {
    useReadingStore.getState().changeBookmark('removeBookmark', { revisionId, page });
  },
};

/** Both actions take effect at once, also offline, and reach the server when it can be reached. */
export function useBookmarkActions() {
  return actions;
}
