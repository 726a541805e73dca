import { ScrollView, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../utils/errors';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { Button } from '../buttons/Button';
import { AppText } from '../common/AppText';
import { FieldError } from '../inputs/FieldError';
import { ModalFrame } from './ModalFrame';

/** `error` is the failure of the confirmed action. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <ModalFrame isVisible={isVisible} label={title} onClose={onCancel}>
      <View style={styles.frame}>
        <View accessibilityViewIsModal onAccessibilityEscape={onCancel} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
            {children}
            {Boolean(error) && <FieldError message={getErrorMessage(error)} />}
            <View style={styles.actions}>
              <Button
                variant="secondary"
                label={cancelLabel}
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isLoading={isLoading}
                disabled={isConfirmDisabled}
                onPress={() => onConfirm()}
                style={styles.action}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: sizes.control,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1, maxWidth: '100%' },
});
