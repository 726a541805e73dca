import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSetFollowed } from '../../hooks/useFollows';
import { useRevisions } from '../../hooks/useRevisions';
import { formatCount } from '../../utils/text';
import { colors, radii, spacing } from '../../utils/theme';
import { TextLink } from '../buttons';
import { Row } from '../cards';
import { AppText, Badge, Icon, SectionHeading } from '../common';
import { Toggle } from '../inputs';
import { Sheet } from '../modals';

/** The document's title, its follow switch and its revisions. */
export function RevisionSheet({ isVisible, onClose, document, ...listProps }) {
  const setFollowed = useSetFollowed();
  return (
    <Sheet isVisible={isVisible} title={document.code} onClose={onClose}>
      <AppText color="textSecondary">{document.title}</AppText>
      <Row
        icon="notifications-outline"
        title="Follow"
        subtitle="Hear of each new revision"
        style={styles.card}
        trailing={
          <Toggle
            label={`Follow ${document.code}`}
            value={document.isFollowed}
            onValueChange={(isFollowed) => setFollowed(document, isFollowed)}
          />
        }
      />
      <SectionHeading title="Revisions" />
      <RevisionList document={document} onClose={onClose} {...listProps} />
    </Sheet>
  );
}

function RevisionList({ document, revision: openRevision, onSwitch, onClose }) {
  const navigation = useNavigation();
  const { revisions, isComplete, isLoading } = useRevisions(document);

  function selectRevision(revisionId) {
    onClose();
    if (revisionId !== openRevision.id) onSwitch(revisionId);
  }

  function openChanges(revisionId) {
    onClose();
    navigation.navigate('Changes', { revisionId });
  }

  return (
    <>
      {revisions.map((revision, index) => (
        <RevisionCard
          key={revision.id}
          revision={revision}
          isOpen={revision.id === openRevision.id}
          isCurrent={revision.id === document.currentRevision.id}
          onSelect={() => selectRevision(revision.id)}
          onOpenChanges={index < revisions.length - 1 && (() => openChanges(revision.id))}
        />
      ))}
      {isLoading && <ActivityIndicator aria-label="Loading revisions" color={colors.accent} />}
      {!isLoading && !isComplete && (
        <AppText variant="caption" color="textMuted">
          Other revisions need a connection.
        </AppText>
      )}
    </>
  );
}

function RevisionCard({ revision, isOpen, isCurrent, onSelect, onOpenChanges }) {
  const details = [
    formatCount(revision.pageCount, 'page'),
    revision.isDownloaded && 'Available offline',
  ];
  return (
    <View style={[styles.card, isOpen && styles.openCard]}>
      <Row
        title={revision.label}
        titleAccessory={isCurrent && <Badge label="Current" tone="success" />}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={isOpen ? <Icon name="checkmark-circle" size={22} color="accent" /> : undefined}
        isSelected={isOpen}
        onPress={onSelect}
      />
      {onOpenChanges && (
        <View style={styles.changes}>
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {revision.summary}
          </AppText>
          <TextLink label="See changes" onPress={onOpenChanges} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceRaised,
  },
  openCard: { borderColor: colors.accent },
  changes: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
});
