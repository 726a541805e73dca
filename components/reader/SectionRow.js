import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getSubject } from '../../utils/outline';
import { layout, radii, sizes, spacing, tones } from '../../utils/theme';
import { Touchable } from '../buttons';
import { AppText, SectionKindLabel } from '../common';

/** A section in a list: its kind, number, page and title. `trailing` is a button of its own. */
export function SectionRow({ section, isCurrent = false, trailing, style, onPress }) {
  const { sectionKind, sectionRef, sectionTitle, page } = section;
  const { isLargeText } = useWindowLayout();
  const title = getSubject(section) || sectionTitle;
  return (
    <View style={[styles.row, isCurrent && styles.currentRow, style]}>
      <Touchable
        aria-label={`${sectionRef} ${title}, page ${page}`}
        isSelected={isCurrent}
        onPress={onPress}
        style={styles.button}
      >
        <View style={[layout.row, isLargeText && styles.wrappingRow]}>
          <SectionKindLabel kind={sectionKind} isStatic />
          <AppText
            variant="reference"
            color={isCurrent ? 'accent' : 'text'}
            style={styles.reference}
          >
            {sectionRef}
          </AppText>
          <AppText
            variant="footnote"
            color={isCurrent ? 'textSecondary' : 'textMuted'}
            style={styles.page}
          >
            {`p.\u00a0${page}`}
          </AppText>
        </View>
        {Boolean(title) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radii.button },
  currentRow: { backgroundColor: tones.accent.backgroundColor },
  button: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  page: { flexShrink: 0 },
  wrappingRow: { flexWrap: 'wrap', rowGap: 2 },
  reference: { flexShrink: 1, maxWidth: '100%' },
});
