import { z } from 'zod';

/** Statuses with which the API refuses a write that would be refused again if it were resent. */
const REFUSAL_STATUSES = [400, 403, 413, 422];

// A captive portal answers 200 with its own page, which must never pass for an acknowledgement.
const noteSchema = z.looseObject({
  id: z.string(),
  updatedAt: z.string(),
  history: z.array(z.string()),
});
const feedPageSchema = z.object({
  notes: z.array(noteSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  isFullSync: z.boolean(),
});

function buildWriteRequest(id, content, base) {
  const { documentId, revisionId, sectionId, page, text, isDeleted } = content;
  if (base === null) {
    const data = { id, documentId, revisionId, sectionId, page, text };
    return { method: 'POST', url: '/notes', data };
  }
  const { updatedAt } = base;
  if (isDeleted) return { method: 'DELETE', url: `/notes/${id}`, params: { updatedAt } };
  return { method: 'PATCH', url: `/notes/${id}`, data: { sectionId, page, text, updatedAt } };
}

/** Returns the reply that `error` stands for, and rethrows a failure that a retry can overcome. */
function interpretWriteError(error) {
  if (error.code === 'note_conflict') {
    return { outcome: 'conflict', note: noteSchema.parse(error.body.note) };
  }
  if (error.code === 'note_not_found') return { outcome: 'missing' };
  if (REFUSAL_STATUSES.includes(error.status) && error.code) {
    return { outcome: 'refused', reason: error.body.message };
  }
  throw error;
}

/** Binds `token`, so that a sync that outlives a sign-out cannot reach the next account. */
export function createNoteApi(httpClient, token) {
  const headers = { Authorization: `Bearer ${token}` };

  return {
    /** Creates, edits or deletes a note; `base` is the server version that `content` replaces. */
    async sendWrite(id, content, base) {
      try {
        const response = await httpClient.request({
          ...buildWriteRequest(id, content, base),
          headers,
        });
        return { outcome: 'stored', note: noteSchema.parse(response.data) };
      } catch (error) {
        return interpretWriteError(error);
      }
    },

    async fetchFeedPage(cursor) {
      const response = await httpClient.request({
        url: '/notes',
        params: { since: cursor },
        headers,
      });
      return feedPageSchema.parse(response.data);
    },
  };
}
