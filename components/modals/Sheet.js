import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, layout, motion, radii, spacing } from '../../utils/theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../common/AppText';
import { ModalFrame } from './ModalFrame';

const ENTRY_OFFSET = 96;
const DRAG_START_DISTANCE = 8;
const DRAG_CLOSE_DISTANCE = 80;
const SHEET_WIDTH = 560;

/**
 * A bottom sheet, centred in a wide window. Pass `isScrollable={false}` when the children bring
 * their own list, and `isTall` to fill the height whatever the content.
 */
export function Sheet({ isVisible, ...panelProps }) {
  return (
    <ModalFrame isVisible={isVisible} label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </ModalFrame>
  );
}

function SheetPanel({ title, onClose, isScrollable = true, isTall = false, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: motion.normal }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: motion.normal }));
      if (translationY > DRAG_CLOSE_DISTANCE) onClose();
    });

  const bodyStyle = [styles.body, { paddingBottom: bottom + spacing.lg }];

  return (
    <View
      style={[
        styles.frame,
        { paddingTop: top + spacing.xxl, paddingLeft: left, paddingRight: right },
        isWide && styles.wideFrame,
      ]}
    >
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.panel, isTall && layout.fill, isWide && styles.widePanel, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, isWide && styles.hiddenHandle]} />
            <View style={styles.titleRow}>
              <AppText variant="heading" role="heading" numberOfLines={2} style={layout.fill}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={bodyStyle}>
            {children}
          </ScrollView>
        ) : (
          <View style={[bodyStyle, styles.fixedBody]}>{children}</View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center', paddingBottom: spacing.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SHEET_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  widePanel: { borderRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  hiddenHandle: { height: 0 },
  titleRow: { ...layout.row, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fixedBody: { flexGrow: 1, flexShrink: 1 },
});
