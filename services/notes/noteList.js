import { getContent, toContent } from './noteRecord';

/**
 * A note as the screens show it.
 *
 * @typedef {import('./noteRecord').NoteContent & {
 *   id: string,
 *   createdTime: number,
 *   syncState: 'synced' | 'pending' | 'conflict' | 'refused',
 *   serverContent: import('./noteRecord').NoteContent | null,
 *   refusal: string | null,
 *   record: import('./noteRecord').NoteRecord,
 * }} Note
 */

// An unchanged record keeps its Note object, so that its memoised card does not render again.
const notesByRecord = new WeakMap();

function getSyncState(record) {
  if (record.hasConflict) return 'conflict';
  if (record.refusal !== null) return 'refused';
  return record.local === null ? 'synced' : 'pending';
}

/** @returns {Note} */
function toNote(record) {
  if (!notesByRecord.has(record)) {
    notesByRecord.set(record, {
      ...getContent(record),
      id: record.id,
      createdTime: Date.parse(record.createdAt),
      syncState: getSyncState(record),
      serverContent: record.hasConflict ? toContent(record.server) : null,
      refusal: record.refusal,
      record,
    });
  }
  return notesByRecord.get(record);
}

export const requiresUserAction = ({ syncState }) =>
  syncState === 'conflict' || syncState === 'refused';

/** Returns the notes to show: those that wait for the user first, then from the newest. */
export function listNotes(records) {
  return [...records.values()]
    .map(toNote)
    .filter((note) => !note.isDeleted || requiresUserAction(note))
    .sort(
      (first, second) =>
        requiresUserAction(second) - requiresUserAction(first) ||
        second.createdTime - first.createdTime,
    );
}
