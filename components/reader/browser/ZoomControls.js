import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { colors, radii, shadows, spacing } from '../../../utils/theme';
import { IconButton } from '../../buttons';
import { AppText } from '../../common';

export const DEFAULT_ZOOM = 1;
const ZOOM_LEVELS = [0.5, 0.75, DEFAULT_ZOOM, 1.25, 1.5, 2, 3];

export const stepZoom = (zoom, offset) => ZOOM_LEVELS[ZOOM_LEVELS.indexOf(zoom) + offset] ?? zoom;

/** In a narrow window the buttons would cover the page, which a pinch or the keys zoom there. */
export function ZoomControls({ zoom, onChange }) {
  if (!useWindowLayout().isWide) return null;
  const largerZoom = stepZoom(zoom, 1);
  const smallerZoom = stepZoom(zoom, -1);

  return (
    <View style={styles.controls}>
      <IconButton
        icon="add"
        label="Zoom in"
        disabled={largerZoom === zoom}
        onPress={() => onChange(largerZoom)}
      />
      <AppText variant="label" color="textSecondary" aria-live="polite">
        {zoom * 100}%
      </AppText>
      <IconButton
        icon="remove"
        label="Zoom out"
        disabled={smallerZoom === zoom}
        onPress={() => onChange(smallerZoom)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...shadows.floating,
    position: 'absolute',
    top: spacing.md,
    right: spacing.lg,
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
