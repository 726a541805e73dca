import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').ConversationSummary[]>} */
export async function fetchConversations({ limit, offset, signal }) {
  return (await httpClient.get('/conversations', { params: { limit, offset }, signal })).data;
}

/** @returns {Promise<import('./schema').ConversationOut>} */
export async function fetchConversation(conversationId, signal) {
  return (await httpClient.get(`/conversations/${encodeURIComponent(conversationId)}`, { signal }))
    .data;
}

/** @returns {Promise<import('./schema').ConversationSummary>} */
export async function createConversation(scopes) {
  return (await httpClient.post('/conversations', { scopes })).data;
}

export async function deleteConversation(conversationId) {
  try {
    await httpClient.delete(`/conversations/${encodeURIComponent(conversationId)}`);
  } catch (error) {
    // Another device, or an attempt whose reply was lost, has deleted it already.
    if (error.code !== 'not_found') throw error;
  }
}
