import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../utils/theme';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

const DISC_INSET = 2;

/** `variant` is `plain`, `disc` (on the gradient header) or `primary`. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = 22,
  isSelected,
  disabled = false,
  style,
  ...pressableProps
}) {
  const enabledColor = color ?? (isSelected ? 'accent' : 'text');
  const isPrimary = variant === 'primary';

  return (
    <Touchable
      aria-label={label}
      isSelected={isSelected}
      disabled={disabled}
      style={[styles.button, style]}
      {...pressableProps}
    >
      {variant === 'disc' && <View style={[styles.disc, styles.headerDisc]} />}
      {isPrimary && disabled && <View style={[styles.disc, styles.disabledDisc]} />}
      {isPrimary && !disabled && <Gradient name="button" style={styles.disc} />}
      <Icon name={icon} size={size} color={disabled ? 'inputBorder' : enabledColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  disc: { ...StyleSheet.absoluteFill, margin: DISC_INSET, borderRadius: radii.pill },
  headerDisc: { backgroundColor: colors.headerDisc },
  disabledDisc: { backgroundColor: colors.surfaceRaised },
});
