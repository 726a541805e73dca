import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `tone` is a key of `tones`. */
export function Badge({ label, tone = 'accent', icon, style }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={12} style={{ color }} />}
      <AppText variant="label" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
