import { httpClient } from './httpClient';

export async function fetchContents(revisionId, signal) {
  const response = await httpClient.get(`/revisions/${revisionId}/sections`, { signal });
  return response.data;
}
