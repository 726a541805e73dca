import { StyleSheet } from 'react-native';

import { colors, layout, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

/** A full-width link to a page of a document. */
export function CitationChip({ label, style, ...pressableProps }) {
  return (
    <Touchable style={[styles.chip, style]} {...pressableProps}>
      <Icon name="book-outline" size={16} color="accent" />
      <AppText variant="reference" color="accent" style={[layout.fill, styles.label]}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  label: { letterSpacing: -0.6 },
});
