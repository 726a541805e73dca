import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { IconButton } from '../components/buttons';
import {
  EmptyState,
  GradientHeader,
  ListSkeleton,
  Screen,
  SectionHeading,
  StateList,
} from '../components/common';
import { SearchInput } from '../components/inputs';
import { NoteItem } from '../components/notes';
import { useDocuments } from '../hooks/useDocuments';
import { useExportNotes, useNotes, useNoteSyncStatus } from '../hooks/useNotes';
import { filterGroups, groupNotes } from '../utils/noteGroups';

const NEVER_SYNCED_TEXT = {
  title: 'Your notes are not on this device yet',
  message: 'They arrive when you connect. You can write new ones in any downloaded document.',
};

const toRows = ({ document, notes }) => [
  { key: document.id, document },
  ...notes.map((note) => ({ key: note.id, document, note })),
];

export function NotesScreen({ navigation }) {
  const notes = useNotes();
  const syncStatus = useNoteSyncStatus();
  const exportNotes = useExportNotes();
  const { data: documents } = useDocuments();
  const [filter, setFilter] = useState('');
  const deferredFilter = useDeferredValue(filter);

  const groups = useMemo(() => groupNotes(notes, documents), [notes, documents]);
  const rows = useMemo(
    () => filterGroups(groups, deferredFilter).flatMap(toRows),
    [groups, deferredFilter],
  );
  const openReader = useCallback(
    (location) => navigation.navigate('Reader', location),
    [navigation],
  );

  const renderRow = ({ item: { document, note } }) =>
    note ? (
      <NoteItem note={note} revision={document.currentRevision} onOpenLocation={openReader} />
    ) : (
      <SectionHeading title={document.code} />
    );

  const emptyState =
    notes.length === 0 ? (
      <EmptyState
        icon="pencil"
        title="No notes yet; tap the pen in any document"
        message="Each note stays with its rule and page, and works offline."
        actionLabel="Open the library"
        onAction={() => navigation.navigate('Library')}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title="No notes match"
        message="Try another word, a rule number or a document."
        actionLabel="Clear filter"
        onAction={() => setFilter('')}
      />
    );

  return (
    <Screen>
      <GradientHeader
        title="Notes"
        subtitle="Private, on all your devices"
        actions={
          notes.length > 0 && (
            <IconButton
              variant="disc"
              icon="share-outline"
              label="Export notes"
              onPress={exportNotes}
            />
          )
        }
      >
        <SearchInput label="Filter notes" value={filter} onChangeText={setFilter} />
      </GradientHeader>
      <StateList
        query={syncStatus}
        data={rows}
        renderItem={renderRow}
        empty={emptyState}
        skeleton={<ListSkeleton variant="text" />}
        errorTitle="Could not load your notes"
        offlineText={NEVER_SYNCED_TEXT}
      />
    </Screen>
  );
}
