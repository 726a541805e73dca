import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { reportStorageFailure, useNoteActions } from '../../hooks/useNotes';
import { formatNoteLocation, getNoteLocation } from '../../utils/noteGroups';
import { formatNotePreview } from '../../utils/noteText';
import { colors, layout, spacing } from '../../utils/theme';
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
  const openNote = () => onOpenLocation(getNoteLocation(note));

  return (
    <Card isRaised={isRaised} style={isEdited && styles.editedCard}>
      <Touchable
        accessibilityHint="Opens the page of this note"
        onPress={openNote}
        style={styles.text}
      >
        <AppText>{isExpanded ? note.text : preview}</AppText>
      </Touchable>
      {preview !== note.text && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Show more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
      <View style={styles.footer}>
        {/* Repeats the action of the text for a finger, so keyboards and screen readers skip it. */}
        <Touchable
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={openNote}
          style={[
            styles.details,
            !onEdit && styles.spreadDetails,
            note.syncState === 'pending' && styles.wrappingDetails,
          ]}
        >
          <AppText variant="caption" color="textMuted" style={styles.location}>
            {formatNoteLocation(note)}
          </AppText>
          {note.syncState === 'pending' && <Badge label="Pending" tone="warning" />}
          {note.syncState === 'synced' && (
            <View accessible role="img" aria-label="Synced">
              <Icon name="cloud-done-outline" size={16} color="success" />
            </View>
          )}
        </Touchable>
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
          style={styles.refusal}
          onAction={() => retryNote(note).catch(reportStorageFailure)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  editedCard: { borderColor: colors.accent },
  // Extends the touch target over the card's padding.
  text: {
    margin: -spacing.lg,
    marginBottom: -spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  toggle: { alignSelf: 'flex-start' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: spacing.xxl,
    marginBottom: -spacing.xs,
  },
  details: {
    ...layout.row,
    flex: 1,
    alignSelf: 'stretch',
    alignContent: 'center',
    rowGap: spacing.xs,
  },
  spreadDetails: { justifyContent: 'space-between' },
  wrappingDetails: { flexWrap: 'wrap' },
  refusal: { marginTop: spacing.xs },
  location: { flexShrink: 1 },
  actions: { flexDirection: 'row', marginVertical: -spacing.md, marginRight: -spacing.md },
});
