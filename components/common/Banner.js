import { StyleSheet, View } from 'react-native';

import { layout, radii, spacing, tones } from '../../utils/theme';
import { TextLink } from '../buttons/TextLink';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted notice. `tone` is a key of `tones`. */
export function Banner({
  tone = 'accent',
  icon = 'information-circle-outline',
  title,
  message,
  actionLabel,
  onAction,
  style,
  ...viewProps
}) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor }, style]} {...viewProps}>
      <Icon name={icon} size={18} style={{ color }} />
      <View style={[layout.fill, styles.text]}>
        {Boolean(title) && (
          <AppText variant="captionStrong" style={{ color }}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
        {onAction && <TextLink label={actionLabel} onPress={onAction} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  text: { gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});
