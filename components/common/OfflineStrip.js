import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useConnectivity';
import { colors, spacing } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineStrip() {
  const { top } = useSafeAreaInsets();
  if (useIsOnline()) return null;

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.strip, { paddingTop: top + spacing.xs }]}
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText variant="captionStrong" color="warning">
        Offline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.offlineStrip,
  },
});
