import { StyleSheet, View } from 'react-native';

import { useContents } from '../../hooks/useContents';
import { locateAnchor } from '../../utils/contents';
import { colors, layout, spacing } from '../../utils/theme';
import { TextLink } from '../buttons';
import { AppText, Badge } from '../common';

const STATUS_LABELS = {
  unchanged: { text: 'Rule unchanged', color: 'textMuted' },
  changed: { text: 'Rule changed', color: 'warning' },
  removed: { text: 'Rule removed', color: 'danger' },
};

/** Says that `note` belongs to another revision, and what became of its rule in `revision`. */
export function RevisionNotice({ note, revision, onOpenNote, onOpenLocation }) {
  const { data: contents } = useContents(revision.id);
  const isFromLaterRevision = note.revision.publishedAt > revision.publishedAt;
  const location =
    !isFromLaterRevision && contents && note.section?.key && locateAnchor(contents, note.section);

  function openSection() {
    const { id: sectionId, page } = location.section;
    onOpenLocation({ documentId: note.documentId, revisionId: revision.id, page, sectionId });
  }

  return (
    <View style={styles.notice}>
      <View style={styles.line}>
        <Badge
          label={isFromLaterRevision ? 'From later revision' : 'From earlier revision'}
          tone="future"
        />
        <TextLink label={`Open ${note.revision.label ?? 'it'}`} onPress={onOpenNote} />
      </View>
      {Boolean(location) && (
        <View style={styles.line}>
          <AppText variant="caption" color={STATUS_LABELS[location.status].color}>
            {STATUS_LABELS[location.status].text} in {revision.label}
          </AppText>
          {location.section && (
            <TextLink label={`Now on page ${location.section.page}`} onPress={openSection} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  line: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between' },
});
