import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { findRelatedSections } from '../../utils/outline';
import { findRanges } from '../../utils/plainMatching';
import { SECTION_KINDS } from '../../utils/sectionKinds';
import { colors, layout, radii, spacing, typography } from '../../utils/theme';
import { Chip, IconButton } from '../buttons';
import { AppText, HighlightedText, SectionKindLabel } from '../common';

/** Returns "3 AMC · 1 GM" for a rule, and the rule's number for its AMC or GM. */
function describeRelated(section, relatedSections) {
  if (section.sectionKind === 'amc' || section.sectionKind === 'gm') {
    return relatedSections.length === 1
      ? relatedSections[0].sectionRef
      : `${relatedSections.length} rules`;
  }
  return Object.entries(SECTION_KINDS)
    .map(([kind, { label }]) => [
      relatedSections.filter((other) => other.sectionKind === kind).length,
      label,
    ])
    .filter(([count]) => count > 0)
    .map((parts) => parts.join(' '))
    .join(' · ');
}

/** A section's heading, below the titles of the subparts that start with it. */
export const HeadingRow = memo(function HeadingRow({
  row,
  sections,
  pattern,
  textScale,
  isSelected,
  onSelect,
  onOpenRelated,
}) {
  const { section, titles } = row;
  const { sectionKind, sectionRef, sectionTitle, sourceAct } = section;
  const relatedSections = findRelatedSections(sections, section);
  const { fontSize, lineHeight } = typography.heading;

  return (
    <View style={[layout.content, styles.row]}>
      {titles.map((title) => (
        <AppText key={title} variant="captionStrong" color="textMuted" style={styles.subpart}>
          {title}
        </AppText>
      ))}
      <View style={[styles.heading, { borderTopColor: colors[sectionKind] }]}>
        <View style={layout.row}>
          <SectionKindLabel kind={sectionKind} />
          <HighlightedText
            variant="reference"
            color="text"
            text={sectionRef}
            highlights={findRanges(sectionRef, pattern)}
            style={layout.fill}
          />
          <IconButton
            icon="share-outline"
            label={`Quote ${sectionRef}`}
            size={18}
            color={isSelected ? 'accent' : 'textMuted'}
            onPress={() => onSelect(row)}
            style={styles.quoteButton}
          />
        </View>
        {Boolean(sectionTitle) && (
          <HighlightedText
            role="heading"
            aria-level={2}
            variant="heading"
            color="text"
            text={sectionTitle}
            highlights={findRanges(sectionTitle, pattern)}
            style={{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }}
          />
        )}
        <View style={styles.details}>
          {Boolean(sourceAct) && (
            <AppText variant="footnote" color="textMuted" style={styles.sourceAct}>
              {sourceAct}
            </AppText>
          )}
          {relatedSections.length > 0 && (
            <Chip
              label={describeRelated(section, relatedSections)}
              trailingIcon="chevron-forward"
              onPress={() => onOpenRelated(section)}
              style={styles.related}
            />
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  subpart: { paddingHorizontal: spacing.md, textAlign: 'center' },
  heading: {
    gap: 6,
    padding: spacing.md,
    borderTopWidth: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
  quoteButton: { margin: -spacing.md, marginLeft: 0 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  sourceAct: { flexShrink: 1 },
  related: { marginVertical: -spacing.xs },
});
