import { useCallback, useMemo } from 'react';

import * as noteEdits from '../services/notes/noteEdits';
import { requiresUserAction } from '../services/notes/noteList';
import { getContent } from '../services/notes/noteRecord';
import { useNoteStore } from '../stores/noteStore';
import { showToast } from '../stores/toastStore';
import { formatNoteExport } from '../utils/noteExport';
import { groupNotes } from '../utils/noteGroups';
import { splitNoteText } from '../utils/noteText';
import { useDocuments } from './useDocuments';
import { useSharing } from './useSharing';

export const STORAGE_FAILURE_MESSAGE =
  'Could not save on this device. Free some storage and try again.';

/** @returns {import('../services/notes/noteList').Note[]} All notes, or one document's. */
export function useNotes(documentId) {
  const notes = useNoteStore((state) => state.notes);
  return useMemo(
    () => (documentId ? notes.filter((note) => note.documentId === documentId) : notes),
    [notes, documentId],
  );
}

/** A document's notes, with those that wait for the user and those on the open page first. */
export function usePageFirstNotes(documentId, revisionId, page) {
  const notes = useNotes(documentId);
  return useMemo(() => {
    const isFirst = (note) =>
      requiresUserAction(note) || (note.revisionId === revisionId && note.page === page);
    return [...notes.filter(isFirst), ...notes.filter((note) => !isFirst(note))];
  }, [notes, revisionId, page]);
}

export function useNoteCount(documentId) {
  return useNotes(documentId).length;
}

/** Counts the notes with a change that the server does not have. */
export function useUnsentNoteCount() {
  const records = useNoteStore((state) => state.records);
  return useMemo(() => [...records.values()].filter(({ local }) => local).length, [records]);
}

export function useNotesBySectionKey(documentId) {
  const notes = useNotes(documentId);
  return useMemo(() => {
    const notesByKey = new Map();
    for (const note of notes.filter(({ section }) => section?.key)) {
      notesByKey.set(note.section.key, [...(notesByKey.get(note.section.key) ?? []), note]);
    }
    return notesByKey;
  }, [notes]);
}

/** Returns the functions that change notes. Each rejects if the device cannot store the change. */
export function useNoteActions() {
  const storage = useNoteStore((state) => state.storage);
  const requestSync = useNoteStore((state) => state.requestSync);

  return useMemo(() => {
    const bindEdit =
      (edit) =>
      async (...parameters) => {
        await edit(storage, ...parameters);
        requestSync();
      };
    return {
      addNote: bindEdit(noteEdits.addNote),
      editNote: bindEdit(noteEdits.editNote),
      deleteNote: (note) => bindEdit(noteEdits.deleteNote)(note.id, getContent(note.record)),
      retryNote: (note) => bindEdit(noteEdits.retryRefusedNote)(note.id),
      resolveConflict: (note, choice) => bindEdit(noteEdits.resolveConflict)(note.record, choice),
    };
  }, [storage, requestSync]);
}

export function reportStorageFailure() {
  showToast(STORAGE_FAILURE_MESSAGE);
}

/** Returns a function that saves `text` at a citation, as several notes if one cannot hold it. */
export function useAddNote() {
  const { addNote } = useNoteActions();
  return useCallback(
    async ({ documentId, revisionId, revisionLabel, sectionId, sectionRef, page, text }) => {
      // The server's reply completes the revision and the section.
      const location = {
        documentId,
        revisionId,
        revision: { label: revisionLabel },
        sectionId: sectionId ?? null,
        section: sectionRef ? { ref: sectionRef } : null,
        page,
      };
      for (const part of splitNoteText(text)) await addNote({ ...location, text: part });
    },
    [addNote],
  );
}

export function useExportNotes() {
  const { data: documents } = useDocuments();
  const { exportFile } = useSharing();
  return () => {
    const groups = groupNotes(useNoteStore.getState().notes, documents);
    if (groups.length === 0) return showToast('No notes to export yet');
    const content = formatNoteExport(groups);
    return exportFile({ fileName: 'readback-notes.txt', mimeType: 'text/plain', content });
  };
}

/** Returns a function that erases this account's notes from the device, also after sign-out. */
export function useEraseNotes() {
  const storage = useNoteStore((state) => state.storage);
  return useCallback(() => storage.erase(), [storage]);
}

/** Describes loading and syncing in the shape of a react-query result, for `StateList`. */
export function useNoteSyncStatus() {
  const isComplete = useNoteStore((state) => state.hasSynced || state.notes.length > 0);
  const notes = useNotes();
  const error = useNoteStore((state) => state.syncError);
  const refetch = useNoteStore((state) => state.requestSync);
  return { data: isComplete ? notes : undefined, isError: error !== null, error, refetch };
}

export function useAreNotesLoaded() {
  return useNoteStore((state) => state.isLoaded);
}

export function useHasSyncedNotes() {
  return useNoteStore((state) => state.hasSynced);
}
