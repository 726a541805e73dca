import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').RevisionDetail[]>} */
export async function fetchRevisions(documentId, signal) {
  const response = await httpClient.get(`/documents/${documentId}/revisions`, { signal });
  return response.data;
}

/** @returns {Promise<import('./schema').SectionSummary[]>} */
export async function fetchContents(revisionId, signal) {
  const response = await httpClient.get(`/revisions/${revisionId}/sections`, { signal });
  return response.data;
}

export async function saveView({ documentId, revisionId, page, sectionId }) {
  await httpClient.put(`/documents/${documentId}/view`, { revisionId, page, sectionId });
}

/** @returns {Promise<import('./schema').BookmarkOut[]>} */
export async function fetchBookmarks(signal) {
  const response = await httpClient.get('/bookmarks', { signal });
  return response.data;
}

export async function saveBookmark({ documentId, revisionId, page, sectionId }) {
  await httpClient.put('/bookmarks', { documentId, revisionId, page, sectionId });
}

/** Looks the bookmark up by its page, because one that was made offline has no id. */
export async function deleteBookmark({ revisionId, page }) {
  const bookmarks = await fetchBookmarks();
  const stored = bookmarks.find((entry) => entry.revisionId === revisionId && entry.page === page);
  if (stored) await httpClient.delete(`/bookmarks/${stored.id}`);
}
