import { ActivityIndicator, StyleSheet } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, sizes } from '../../utils/theme';
import { IconButton } from '../buttons';
import { Input } from '../inputs';

const TALL_HEIGHT = 100;
const MAX_HEIGHT_RATIO = 0.2;
const BUTTON_MARGIN = 2;

/** The box for a question or a follow-up. `form` comes from useQuestionForm. */
export function QuestionBox({
  form,
  label,
  placeholder,
  disabledReason,
  hint,
  error,
  isTall = false,
  isBusy = false,
}) {
  const { height, isShort } = useWindowLayout();
  const isDisabled = Boolean(disabledReason);
  const minHeight = isTall && !isShort ? TALL_HEIGHT : undefined;
  // Typed text hides the placeholder, so the reason moves below the box.
  const reasonHint = form.question ? disabledReason : null;

  return (
    <Input
      multiline
      // Makes Enter send on phones and in the browser; react-native-web lacks submitBehavior.
      blurOnSubmit
      label={label}
      placeholder={disabledReason ?? placeholder}
      editable={!isDisabled}
      aria-disabled={isDisabled}
      enterKeyHint="send"
      value={form.question}
      onChangeText={form.changeQuestion}
      onSubmitEditing={() => !isBusy && form.submitQuestion()}
      error={isDisabled ? null : (form.error ?? error)}
      hint={reasonHint ?? form.counter ?? hint}
      fieldStyle={[styles.field, isDisabled && styles.disabledField]}
      style={{ minHeight, maxHeight: Math.max(height * MAX_HEIGHT_RATIO, minHeight ?? 0) }}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} style={styles.button} />
        ) : (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label="Send"
            size={20}
            color="onButton"
            disabled={isDisabled}
            onPress={form.submitQuestion}
            style={styles.button}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'flex-end' },
  disabledField: { borderColor: colors.outline },
  button: { width: sizes.touchTarget, height: sizes.touchTarget, margin: BUTTON_MARGIN },
});
