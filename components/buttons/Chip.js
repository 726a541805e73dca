import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

export function Chip({ label, isSelected, icon, trailingIcon, style, ...pressableProps }) {
  const color = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable isSelected={isSelected} style={[styles.target, style]} {...pressableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines, or with `isScrollable` stay on one line that scrolls. */
export function ChipRow({ isScrollable = false, style, children }) {
  if (!isScrollable) return <View style={[styles.row, styles.wrappingRow, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={[styles.row, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  scrollingRow: { flexGrow: 0, flexShrink: 0 },
});
