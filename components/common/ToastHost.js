import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, registerToastHost, useToastStore } from '../../stores/toastStore';
import { colors, motion, radii, shadows, sizes, spacing } from '../../utils/theme';
import { TextLink } from '../buttons/TextLink';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;
// Clears the tab bar and the follow-up box.
const BOTTOM_OFFSET = 104;

export function ToastHost() {
  const hostId = useId();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function runAction() {
    hideToast();
    toast.onAction();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottom + BOTTOM_OFFSET - spacing.lg }}
      style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View role="status" entering={FadeInDown.duration(motion.fast)} style={styles.toast}>
        <AppText variant="captionStrong" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onAction && <TextLink label={toast.actionLabel} onPress={runAction} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
});
