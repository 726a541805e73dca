import { StyleSheet, View } from 'react-native';

import { reportStorageFailure, useNoteActions } from '../../hooks/useNotes';
import { formatRecentTime } from '../../utils/dates';
import { formatNoteLocation } from '../../utils/noteGroups';
import { colors, layout, spacing } from '../../utils/theme';
import { Button } from '../buttons';
import { Card } from '../cards';
import { AppText, Badge } from '../common';

const CHOICE_LABELS = { local: 'Keep local', server: 'Keep server', both: 'Keep both' };

function describeConflict({ isDeleted, serverContent }) {
  if (isDeleted) return 'Deleted here, changed elsewhere';
  return serverContent.isDeleted ? 'Changed here, deleted elsewhere' : 'Changed on two devices';
}

/** Shows both versions in full, because the choice discards one of them. */
export function ConflictCard({ note }) {
  const { resolveConflict } = useNoteActions();
  const hasTwoTexts = !note.isDeleted && !note.serverContent.isDeleted;
  const choices = hasTwoTexts ? ['local', 'server', 'both'] : ['local', 'server'];

  return (
    <Card style={styles.card}>
      <View style={styles.wrappingRow}>
        <Badge label="Conflict" tone="danger" />
        <AppText variant="caption" color="textMuted" style={styles.description}>
          {describeConflict(note)}
        </AppText>
      </View>
      <Version source="This device" content={note} />
      <Version source="Server" content={note.serverContent} />
      <View style={styles.wrappingRow}>
        {choices.map((choice) => (
          <Button
            key={choice}
            variant="secondary"
            label={CHOICE_LABELS[choice]}
            onPress={() => resolveConflict(note, choice).catch(reportStorageFailure)}
            style={[styles.choice, choice === 'both' && styles.fullWidthChoice]}
          />
        ))}
      </View>
    </Card>
  );
}

function Version({ source, content }) {
  const details = [source, formatRecentTime(content.editedAt)];
  if (!content.isDeleted) details.push(formatNoteLocation(content));
  return (
    <View style={styles.version}>
      <AppText variant="caption" color="textMuted">
        {details.join(' · ')}
      </AppText>
      {content.isDeleted ? (
        <AppText color="danger">Deleted</AppText>
      ) : (
        <AppText selectable>{content.text}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderColor: colors.danger },
  wrappingRow: { ...layout.row, flexWrap: 'wrap' },
  description: { flexShrink: 1 },
  version: { gap: spacing.xs },
  choice: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
  fullWidthChoice: { width: '100%' },
});
