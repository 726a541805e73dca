import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../utils/theme';
import { Touchable } from '../buttons/Touchable';

/** `isRaised` is for a card on a sheet; `isFlush` drops the padding, for Rows. */
export function Card({ isRaised = false, isFlush = false, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, !isFlush && styles.padded, isRaised && styles.raised, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, padding: spacing.lg },
  raised: { backgroundColor: colors.surfaceRaised },
});
