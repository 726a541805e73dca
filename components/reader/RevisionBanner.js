import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useDownloadState } from '../../hooks/useDownloads';
import { layout, sizes, spacing, tones } from '../../utils/theme';
import { Touchable } from '../buttons';
import { AppText, Icon } from '../common';

const TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };

/** Says that the open revision is not the current one, and leads there when it can be opened. */
export function RevisionBanner({ document, revision, onSwitch }) {
  const isOnline = useIsOnline();
  const { status } = useDownloadState(document);
  const { currentRevision } = document;
  if (revision.id === currentRevision.id) return null;
  const canSwitch = isOnline || status === 'downloaded';

  return (
    <View style={styles.banner}>
      <Icon name="time-outline" size={18} color="warning" />
      <View style={styles.text}>
        <AppText variant="captionStrong" color="warning" {...TEXT_PROPS}>
          Earlier revision
        </AppText>
        <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
          {currentRevision.label} is current.{!canSwitch && ' Connect to download it.'}
        </AppText>
      </View>
      {canSwitch && (
        <Touchable onPress={() => onSwitch(currentRevision.id)} style={styles.action}>
          <AppText variant="captionStrong" color="accent" {...TEXT_PROPS}>
            Open current
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    paddingHorizontal: spacing.lg,
    backgroundColor: tones.warning.backgroundColor,
  },
  text: { flex: 1, paddingVertical: 6 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
