import { StyleSheet, View } from 'react-native';

import { layout, radii, sizes, spacing, tones } from '../../utils/theme';
import { Touchable } from '../buttons';
import { AppText, SectionKindLabel } from '../common';

/** A section in a list: its kind, number, title and page. */
export function SectionRow({ section, isCurrent = false, isIndented = false, onPress }) {
  const { sectionKind, sectionRef, sectionTitle, page } = section;
  return (
    <Touchable
      aria-label={`${sectionRef} ${sectionTitle}, page ${page}`}
      aria-selected={isCurrent}
      aria-current={isCurrent}
      onPress={onPress}
      style={[styles.row, isIndented && styles.indentedRow, isCurrent && styles.currentRow]}
    >
      <View style={styles.text}>
        <View style={layout.row}>
          <SectionKindLabel kind={sectionKind} isStatic />
          <AppText variant="reference" color={isCurrent ? 'accent' : 'text'} style={layout.fill}>
            {sectionRef}
          </AppText>
        </View>
        {Boolean(sectionTitle) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {sectionTitle}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color={isCurrent ? 'accent' : 'textMuted'}>
        {page}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  indentedRow: { paddingLeft: spacing.xxl },
  currentRow: { backgroundColor: tones.accent.backgroundColor },
  text: { flex: 1, gap: spacing.xs },
});
