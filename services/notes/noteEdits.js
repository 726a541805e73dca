/**
 * The user's changes to notes. Each is stored on the device; noteSync.js sends it afterwards.
 * `original` is the content that the user saw, which a sync or another tab may have replaced since.
 */
import { randomUUID } from 'expo-crypto';

import {
  createRecord,
  discardLocalChange,
  getContent,
  isSameContent,
  setDivergedChange,
  setLocalChange,
  toContent,
} from './noteRecord';

const reviseContent = (content, fields) => ({
  ...content,
  ...fields,
  editedAt: new Date().toISOString(),
});

function createEntry(content) {
  const id = randomUUID();
  return [id, createRecord(id, content)];
}

function changeNote(storage, id, original, content) {
  return storage.updateRecords([id], ([record]) => {
    if (record && isSameContent(getContent(record), original)) {
      return [[id, setLocalChange(record, content)]];
    }
    if (record && record.local === null) return [[id, setDivergedChange(record, content)]];
    // Another tab removed the note or holds an unsent change, and a record has room for only one.
    return content.isDeleted ? [] : [createEntry(content)];
  });
}

export async function addNote(storage, fields) {
  const content = reviseContent({ isDeleted: false }, fields);
  const [[id]] = await storage.updateRecords([], () => [createEntry(content)]);
  return id;
}

export function editNote(storage, id, original, fields) {
  return changeNote(storage, id, original, reviseContent(original, fields));
}

export function deleteNote(storage, id, original) {
  return changeNote(storage, id, original, reviseContent(original, { isDeleted: true }));
}

export function retryRefusedNote(storage, id) {
  return storage.updateRecord(id, (record) => ({ ...record, refusal: null }));
}

/**
 * Resolves a conflict, unless one of its two versions differs from what the user chose between.
 *
 * @param {import('./noteRecord').NoteRecord} shownRecord
 * @param {'local' | 'server' | 'both'} choice
 */
export function resolveConflict(storage, shownRecord, choice) {
  const { id } = shownRecord;
  return storage.updateRecords([id], ([record]) => {
    const isAsShown =
      record?.hasConflict &&
      record.server.updatedAt === shownRecord.server.updatedAt &&
      isSameContent(record.local, shownRecord.local);
    if (!isAsShown) return [];

    const serverEntry = [id, discardLocalChange(record)];
    if (choice === 'server' || (choice === 'both' && record.local.isDeleted)) return [serverEntry];
    // The server never revives a deleted id, so the local text then continues as a new note.
    if (choice === 'both' || toContent(record.server).isDeleted) {
      return [createEntry(record.local), serverEntry];
    }
    return [[id, { ...record, hasConflict: false }]];
  });
}
