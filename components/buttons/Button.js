import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onButton', backgroundColor: colors.primary },
  secondary: { color: 'text', backgroundColor: colors.surfaceRaised },
  danger: { color: 'danger', backgroundColor: tones.danger.backgroundColor },
  ghost: { color: 'accent', backgroundColor: colors.transparent },
  dangerGhost: { color: 'danger', backgroundColor: colors.transparent },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { backgroundColor, color: enabledColor } =
    VARIANTS[disabled && variant === 'primary' ? 'secondary' : variant];
  const color = disabled ? 'textMuted' : enabledColor;

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor }, style]}
      {...pressableProps}
    >
      {variant === 'primary' && !disabled && <Gradient name="button" style={styles.gradient} />}
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.button },
  label: { flexShrink: 1, textAlign: 'center' },
});
