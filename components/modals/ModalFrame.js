import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { colors, layout } from '../../utils/theme';
import { ToastHost } from '../common/ToastHost';

const ORIENTATIONS = ['portrait', 'landscape'];

/** A dimmed modal above the keyboard. The scrim, Android's Back and Escape call `onClose`. */
export function ModalFrame({ isVisible, label, onClose, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      {/* A modal is its own native window, so it needs its own gesture root and insets. */}
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider>
          <View
            aria-hidden
            style={styles.scrim}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={layout.fill}>
            {children}
          </KeyboardAvoidingView>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
});
