import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useChanges, useExportChanges } from '../../hooks/useChanges';
import { useNotesBySectionKey } from '../../hooks/useNotes';
import { countChanges, formatRevisionSpan } from '../../utils/changes';
import { colors, sizes, spacing } from '../../utils/theme';
import { IconButton } from '../buttons';
import { EmptyState, FlatBar, ListSkeleton, SectionHeading, StateList } from '../common';
import { ChangeCard } from './ChangeCard';
import { ChangeFilters } from './ChangeFilters';

// A card is about half a screen tall.
const INITIAL_CARD_COUNT = 6;

const NO_MATCH_MESSAGES = {
  rules: 'No binding rule changed here, only CS, AMC or GM.',
  notes: 'No rule with one of your notes changed here.',
};

/** The bar, the filters and the list of a loaded `comparison`. */
export function RevisionChanges({ comparison, filter, subpart }) {
  const navigation = useNavigation();
  const { documentId, documentCode, revision, sectionKeys } = comparison;
  const notesByKey = useNotesBySectionKey(documentId);
  const notedKeys = sectionKeys.filter((key) => notesByKey.has(key));
  const changeFilter = {
    subpart,
    ...(filter === 'rules' && { binding: true }),
    ...(filter === 'notes' && { sectionKeys: notedKeys }),
  };
  const changes = useChanges(revision.id, changeFilter);
  const exportChanges = useExportChanges(comparison, changeFilter);
  const hasChanges = countChanges(comparison) > 0;

  // Pushing keeps this screen, also when it was opened from a Reader.
  const openReader = (location) => navigation.push('Reader', { documentId, ...location });

  function renderChange({ item: change, index }) {
    const startsSubpart = change.subpart && change.subpart !== changes.data[index - 1]?.subpart;
    return (
      <View style={styles.item}>
        {Boolean(startsSubpart) && <SectionHeading title={change.subpart} />}
        <ChangeCard
          change={change}
          comparison={comparison}
          notes={notesByKey.get(change.sectionKey)}
          onOpenLocation={openReader}
        />
      </View>
    );
  }

  const emptyState = hasChanges ? (
    <EmptyState
      icon="funnel-outline"
      title="No changes match"
      message={NO_MATCH_MESSAGES[filter]}
      actionLabel="Show all changes"
      onAction={() => navigation.setParams({ filter: undefined, subpart: undefined })}
    />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      title="No rule text changed"
      message={`${documentCode} reads the same as in ${comparison.previousRevision.label}.`}
      actionLabel={`Open ${revision.label}`}
      onAction={() => openReader({ revisionId: revision.id })}
    />
  );

  const filters = (
    <ChangeFilters
      {...{ comparison, filter, subpart }}
      notedCount={notedKeys.length}
      onChange={(params) => navigation.setParams(params)}
    />
  );

  return (
    <>
      <FlatBar title={`${documentCode} changes`} subtitle={formatRevisionSpan(comparison)}>
        {exportChanges.isPending ? (
          <ActivityIndicator aria-label="Exporting" color={colors.accent} style={styles.progress} />
        ) : (
          <IconButton
            icon="share-outline"
            label="Export as CSV"
            disabled={!changes.data?.length}
            onPress={() => exportChanges.mutate()}
          />
        )}
      </FlatBar>
      <StateList
        query={changes}
        renderItem={renderChange}
        initialNumToRender={INITIAL_CARD_COUNT}
        ListHeaderComponent={hasChanges ? filters : null}
        empty={emptyState}
        skeleton={<ListSkeleton variant="text" />}
        errorTitle="Could not load the changes"
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  progress: { width: sizes.touchTarget },
});
