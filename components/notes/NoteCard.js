import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { reportStorageFailure, useNoteActions } from '../../hooks/useNotes';
import { formatNoteLocation } from '../../utils/noteGroups';
import { formatNotePreview } from '../../utils/noteText';
import { colors, layout, sizes, spacing } from '../../utils/theme';
import { IconButton, TextLink, Touchable } from '../buttons';
import { Card } from '../cards';
import { AppText, Badge, Banner, Icon } from '../common';
import { RevisionNotice } from './RevisionNotice';

/**
 * `revision` is the one that the user is looking at: the open or else the current revision.
 * With `onEdit` and `onDelete` the card has those two buttons.
 */
export function NoteCard({ note, revision, isRaised, isEdited, onOpenLocation, onEdit, onDelete }) {
  const { retryNote } = useNoteActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = formatNotePreview(note.text);
  const { documentId, revisionId, page } = note;
  const openNote = () => onOpenLocation({ documentId, revisionId, page });

  return (
    <Card isRaised={isRaised} style={isEdited && styles.editedCard}>
      <View>
        <Touchable
          accessibilityHint="Opens the page of this note"
          onPress={openNote}
          style={styles.body}
        >
          <AppText>{isExpanded ? note.text : preview}</AppText>
          <View style={[styles.details, onEdit && styles.detailsBesideActions]}>
            <AppText variant="caption" color="textMuted" style={styles.location}>
              {formatNoteLocation(note)}
            </AppText>
            {note.syncState === 'pending' && <Badge label="Pending" tone="warning" />}
            {note.syncState === 'synced' && (
              <View accessible role="img" aria-label="Synced">
                <Icon name="cloud-done-outline" size={16} color="success" />
              </View>
            )}
          </View>
        </Touchable>
        {/* A sibling of the card's button, since a button inside a button is unreachable. */}
        {onEdit && (
          <View style={styles.actions}>
            <IconButton
              icon="create-outline"
              label="Edit note"
              size={19}
              color="textMuted"
              disabled={isEdited}
              onPress={() => onEdit(note)}
            />
            <IconButton
              icon="trash-outline"
              label="Delete note"
              size={19}
              color="textMuted"
              disabled={isEdited}
              onPress={() => onDelete(note)}
            />
          </View>
        )}
      </View>
      {preview !== note.text && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Show more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
      {revision && revision.id !== note.revisionId && (
        <RevisionNotice
          note={note}
          revision={revision}
          onOpenNote={openNote}
          onOpenLocation={onOpenLocation}
        />
      )}
      {note.syncState === 'refused' && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="Saved on this device only"
          message={note.refusal}
          actionLabel="Try again"
          onAction={() => retryNote(note).catch(reportStorageFailure)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  editedCard: { borderColor: colors.accent },
  body: { gap: spacing.sm },
  details: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  detailsBesideActions: {
    justifyContent: 'flex-start',
    paddingRight: 2 * sizes.touchTarget - spacing.md,
  },
  location: { flexShrink: 1 },
  actions: { position: 'absolute', right: -spacing.md, bottom: -spacing.md, flexDirection: 'row' },
  toggle: { alignSelf: 'flex-start' },
});
