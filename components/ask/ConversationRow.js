import { StyleSheet, View } from 'react-native';

import { formatRecentTime } from '../../utils/dates';
import { colors, radii, spacing } from '../../utils/theme';
import { Row } from '../cards';
import { Divider, SectionHeading } from '../common';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete conversation' }];

/** One row of a day's card. The list is virtualised by row, so each draws its part of the card. */
export function ConversationRow({ conversation, groupTitle, isFirst, isLast, onOpen, onDelete }) {
  const { title, documentCode, updatedAt } = conversation;
  return (
    <View>
      {isFirst && <SectionHeading title={groupTitle} style={styles.heading} />}
      <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
        {!isFirst && <Divider style={styles.divider} />}
        <Row
          icon="chatbubble-outline"
          title={title}
          titleLineCount={3}
          subtitle={[documentCode, formatRecentTime(updatedAt)].filter(Boolean).join(' · ')}
          onPress={onOpen}
          onLongPress={onDelete}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.md },
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { marginHorizontal: spacing.lg },
});
