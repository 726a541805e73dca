import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useChanges, useExportChanges } from '../../hooks/useChanges';
import { useNotesBySectionKey } from '../../hooks/useNotes';
import { countChanges, formatRevisionSpan } from '../../utils/changes';
import { colors, sizes, spacing } from '../../utils/theme';
import { IconButton } from '../buttons';
import { EmptyState, FlatBar, ListSkeleton, SectionHeading, StateList } from '../common';
import { ChangeCounts } from '../updates';
import { ChangeCard } from './ChangeCard';
import { ChangeFilters } from './ChangeFilters';

// A card is about half a screen tall.
const INITIAL_CARD_COUNT = 6;

const NO_FILTERS = { rulesOnly: undefined, withNotes: undefined, subpart: undefined };

function describeNoMatch({ rulesOnly, subpart, withNotes }) {
  const subject = `No ${rulesOnly ? 'binding rule' : 'section'}${withNotes ? ' with your notes' : ''}`;
  return `${subject} changed in this ${subpart ? 'subpart' : 'revision'}.`;
}

/** The bar, the filters and the list of a loaded `comparison`. */
export function RevisionChanges({ comparison, filters }) {
  const navigation = useNavigation();
  const { documentId, documentCode, revision, sectionKeys } = comparison;
  const notesByKey = useNotesBySectionKey(documentId);
  const changeFilter = {
    binding: filters.rulesOnly,
    subpart: filters.subpart,
    sectionKeys: filters.withNotes ? sectionKeys.filter((key) => notesByKey.has(key)) : undefined,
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
      message={describeNoMatch(filters)}
      actionLabel="Show all changes"
      onAction={() => navigation.setParams(NO_FILTERS)}
    />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      title="No rule text changed"
      message={`${documentCode} reads the same as in ${comparison.previousRevision.label}. Figures and formulas are not compared.`}
      actionLabel={`Open ${revision.label}`}
      onAction={() => openReader({ revisionId: revision.id })}
    />
  );

  const header = (
    <View style={styles.header}>
      <ChangeCounts update={comparison} />
      <ChangeFilters
        subparts={comparison.subparts}
        filters={filters}
        onChange={(params) => navigation.setParams(params)}
      />
    </View>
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
        ListHeaderComponent={hasChanges ? header : null}
        empty={emptyState}
        skeleton={<ListSkeleton variant="text" />}
        errorTitle="Could not load the changes"
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.xs },
  item: { gap: spacing.md },
  progress: { width: sizes.touchTarget },
});
