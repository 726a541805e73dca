import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, layout, radii, spacing } from '../../utils/theme';
import { Card } from '../cards/Card';

const PULSE_DURATION_MS = 800;
const DIMMED_OPACITY = 0.45;
const DISC_SIZE = 40;

function Skeleton({ width = '100%', height = 12, style }) {
  return <View style={[styles.shape, { width, height }, style]} />;
}

/** Pulses its skeletons together, and announces them as one busy element. */
function SkeletonGroup({ label = 'Loading', style, children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Cards in the shape of a `row` with an icon disc, or of a `text` excerpt. */
export function ListSkeleton({ variant = 'row', count = 4, label }) {
  const Shape = variant === 'row' ? RowSkeleton : TextSkeleton;
  return (
    <SkeletonGroup label={label}>
      {Array.from({ length: count }, (_, index) => (
        <Shape key={index} />
      ))}
    </SkeletonGroup>
  );
}

function RowSkeleton() {
  return (
    <Card style={styles.row}>
      <Skeleton width={DISC_SIZE} height={DISC_SIZE} />
      <View style={[layout.fill, styles.lines]}>
        <Skeleton width="75%" height={14} />
        <Skeleton width="40%" height={10} />
      </View>
    </Card>
  );
}

function TextSkeleton() {
  return (
    <Card style={styles.group}>
      <View style={layout.row}>
        <Skeleton width={40} height={18} />
        <Skeleton width="50%" height={14} />
      </View>
      <Skeleton />
      <Skeleton width="92%" />
      <Skeleton width="60%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.pill, backgroundColor: colors.outline },
  group: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { gap: spacing.sm },
});
