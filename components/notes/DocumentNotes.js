import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useNoteEditor } from '../../hooks/useNoteEditor';
import {
  reportStorageFailure,
  useAreNotesLoaded,
  useHasSyncedNotes,
  useNoteActions,
  usePageFirstNotes,
} from '../../hooks/useNotes';
import { formatNotePreview } from '../../utils/noteText';
import { spacing } from '../../utils/theme';
import { AppText, ListSkeleton } from '../common';
import { ConfirmDialog } from '../modals';
import { NoteForm } from './NoteForm';
import { NoteItem } from './NoteItem';

/**
 * The note form above a document's notes.
 *
 * @param {object} props
 * @param {{ id: string, code: string }} props.document
 * @param {import('../../services/schema').RevisionOut} props.revision The open revision.
 * @param {import('../../services/schema').SectionOut[]} props.sections Those of the open revision.
 * @param {number} props.page
 * @param {import('../../services/schema').SectionSummary} [props.section] The section being read.
 * @param {(location: { documentId, revisionId, page, sectionId }) => void} props.onOpenLocation
 */
export function DocumentNotes(props) {
  // The editor reads the stored draft when it mounts.
  if (!useAreNotesLoaded()) return <ListSkeleton count={2} />;
  return <LoadedDocumentNotes key={props.document.id} {...props} />;
}

function LoadedDocumentNotes({
  document,
  revision,
  sections,
  page,
  section,
  listStyle,
  onOpenLocation,
}) {
  const notes = usePageFirstNotes(document.id, revision.id, page);
  const hasSynced = useHasSyncedNotes();
  const { deleteNote } = useNoteActions();
  const editor = useNoteEditor({ document, revision, sections, page, section });
  const [noteToDelete, setNoteToDelete] = useState(null);
  const listRef = useRef(null);

  function startEdit(note) {
    editor.startEdit(note);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function confirmDeletion() {
    setNoteToDelete(null);
    deleteNote(noteToDelete).catch(reportStorageFailure);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={notes}
        keyExtractor={(note) => note.id}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        // Android detaches clipped rows by default, and a detached form cannot take the focus.
        removeClippedSubviews={false}
        ListHeaderComponent={<NoteForm editor={editor} revision={revision} />}
        ListEmptyComponent={
          <AppText variant="caption" color="textMuted" style={styles.empty}>
            {hasSynced
              ? `No notes on ${document.code} yet. Notes are private and appear on all your devices.`
              : 'Notes from your other devices have not arrived yet. You can write one now.'}
          </AppText>
        }
        renderItem={({ item: note }) => (
          <NoteItem
            isRaised
            note={note}
            revision={revision}
            isEdited={note.id === editor.editedNoteId}
            onOpenLocation={onOpenLocation}
            onEdit={startEdit}
            onDelete={setNoteToDelete}
          />
        )}
        style={listStyle}
        contentContainerStyle={styles.content}
      />
      {noteToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title="Delete this note?"
          message={`“${formatNotePreview(noteToDelete.text)}” will be removed from all your devices.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setNoteToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.sm },
  empty: { padding: spacing.md, textAlign: 'center' },
});
