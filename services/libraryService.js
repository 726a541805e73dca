import { httpClient } from './httpClient';

// Short, because Search falls back to the downloaded documents when no reply arrives.
const SEARCH_TIMEOUT_MS = 8000;

/** @returns {Promise<import('./schema').CategoryOut[]>} */
export async function fetchCategories(signal) {
  return (await httpClient.get('/categories', { signal })).data;
}

/** @returns {Promise<import('./schema').DocumentOut[]>} */
export async function fetchDocuments(signal) {
  return (await httpClient.get('/documents', { signal })).data;
}

/** @returns {Promise<import('./schema').LibraryStatus>} */
export async function fetchLibraryStatus(signal) {
  return (await httpClient.get('/library/status', { signal })).data;
}

export async function saveFollow({ documentId, isFollowed }) {
  await httpClient.request({
    method: isFollowed ? 'PUT' : 'DELETE',
    url: `/follows/${documentId}`,
  });
}

/** @returns {Promise<import('./schema').SearchHit[]>} */
export async function searchLibrary({ query, categoryId, documentCode }, { signal, ...page }) {
  const params = { q: query, category: categoryId, part: documentCode, ...page };
  return (await httpClient.get('/search', { params, signal, timeout: SEARCH_TIMEOUT_MS })).data;
}
