import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').DocumentOut[]>} */
export async function fetchDocuments(signal) {
  const response = await httpClient.get('/documents', { signal });
  return response.data;
}

export async function saveFollow({ documentId, isFollowed }) {
  await httpClient.request({
    method: isFollowed ? 'PUT' : 'DELETE',
    url: `/follows/${documentId}`,
  });
}
