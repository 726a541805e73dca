import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipRow } from '../components/buttons';
import {
  EmptyState,
  GradientHeader,
  ListSkeleton,
  Screen,
  SectionHeading,
  StateList,
} from '../components/common';
import { NoFollowsState } from '../components/library';
import { UpdateCard } from '../components/updates';
import { useFollowedDocuments } from '../hooks/useFollows';
import { useUpdates } from '../hooks/useUpdates';
import { formatDate } from '../utils/dates';
import { spacing } from '../utils/theme';

const EARLIER_LABEL = 'Show earlier revisions';

export function UpdatesScreen({ navigation, route }) {
  const isFollowedOnly = route.params?.filter === 'followed';
  const [isEarlierIncluded, setIsEarlierIncluded] = useState(false);
  const updates = useUpdates({ followed: isFollowedOnly, includeEarlier: isEarlierIncluded });
  const followsNothing = useFollowedDocuments()?.length === 0;
  const showEarlier = isEarlierIncluded ? undefined : () => setIsEarlierIncluded(true);
  const isAtEnd = updates.data?.length > 0 && !updates.hasNextPage;

  function renderUpdate({ item: update, index }) {
    const { documentId, revision, ingestedAt } = update;
    const day = formatDate(ingestedAt);
    const isFirstOfDay = index === 0 || formatDate(updates.data[index - 1].ingestedAt) !== day;
    return (
      <View style={styles.item}>
        {isFirstOfDay && <SectionHeading title={`Added ${day}`} />}
        <UpdateCard
          update={update}
          onOpenRevision={() =>
            navigation.navigate('Reader', { documentId, revisionId: revision.id })
          }
          onOpenChanges={() => navigation.navigate('Changes', { revisionId: revision.id })}
        />
      </View>
    );
  }

  const emptyState =
    isFollowedOnly && followsNothing ? (
      <NoFollowsState onOpenLibrary={() => navigation.navigate('Library')} />
    ) : (
      <EmptyState
        icon="checkmark-done-outline"
        title={isEarlierIncluded ? 'No revisions yet' : 'No revisions since you joined'}
        message={`When EASA revises a document${isFollowedOnly ? ' that you follow' : ''}, its changes appear here.`}
        actionLabel={EARLIER_LABEL}
        onAction={showEarlier}
      />
    );

  const filters = (
    <ChipRow style={styles.filters}>
      <Chip
        label="All"
        isSelected={!isFollowedOnly}
        onPress={() => navigation.setParams({ filter: undefined })}
      />
      <Chip
        label="Followed"
        isSelected={isFollowedOnly}
        onPress={() => navigation.setParams({ filter: 'followed' })}
      />
    </ChipRow>
  );

  return (
    <Screen>
      <GradientHeader title="Updates" subtitle="Revisions, rule by rule" />
      <StateList
        query={updates}
        keyExtractor={({ revision }) => revision.id}
        renderItem={renderUpdate}
        ListHeaderComponent={filters}
        ListFooterComponent={
          isAtEnd &&
          showEarlier && <Button variant="ghost" label={EARLIER_LABEL} onPress={showEarlier} />
        }
        empty={emptyState}
        skeleton={<ListSkeleton variant="text" />}
        errorTitle="Could not load the updates"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Chips have padding of their own, for their touch target.
  filters: { marginVertical: -spacing.xs },
  item: { gap: spacing.md },
});
