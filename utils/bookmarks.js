import { locateAnchor } from './contents';

/** The server keeps one bookmark for each page of a revision. */
export const getBookmarkKey = ({ revisionId, page }) => `${revisionId}:${page}`;

export const formatBookmarkTitle = ({ section, page }) => section?.ref ?? `Page ${page}`;

/** Returns `bookmarks` as they will be once the server has `changes`. */
export function applyBookmarkChanges(bookmarks, changes) {
  const changedKeys = new Set(changes.map(({ bookmark }) => getBookmarkKey(bookmark)));
  return [
    ...changes
      .filter(({ type }) => type === 'addBookmark')
      .map(({ bookmark }) => bookmark)
      .reverse(),
    ...bookmarks.filter((bookmark) => !changedKeys.has(getBookmarkKey(bookmark))),
  ];
}

/** Returns the Reader's params: the bookmark's page, or its rule in a newer revision. */
export function getBookmarkLocation({ documentId, revisionId, page, section }, document) {
  if (section && revisionId !== document.currentRevision.id) {
    return { documentId, sectionKey: section.key, sectionRef: section.ref };
  }
  return { documentId, revisionId, page, sectionKey: section?.key };
}

/**
 * Returns where a bookmark stands in the open revision. `page` is null when its rule is not there.
 * @returns {{status: 'own' | 'unchanged' | 'changed' | 'removed', page: number | null}}
 */
export function locateBookmark(bookmark, revisionId, sections) {
  if (bookmark.revisionId === revisionId) return { status: 'own', page: bookmark.page };
  if (!bookmark.section) return { status: 'removed', page: null };
  const { status, section } = locateAnchor(sections, bookmark.section);
  return { status, page: section?.page ?? null };
}
