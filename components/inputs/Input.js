import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../utils/theme';
import { AppText, MAX_FONT_SCALE } from '../common/AppText';
import { Icon } from '../common/Icon';
import { FieldError } from './FieldError';

// Mobile Safari zooms the page when a field with smaller text takes the focus.
const INPUT_FONT_SIZE = 16;

/** A text field. `label` is its accessible name; `error` or else `hint` shows below it. */
export function Input({
  label,
  icon,
  prefix,
  trailing,
  error,
  hint,
  containerStyle,
  fieldStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, containerStyle]}>
      <View
        style={[
          styles.field,
          isFocused && styles.focusedField,
          Boolean(error) && styles.invalidField,
          fieldStyle,
        ]}
      >
        {icon && <Icon name={icon} size={18} style={styles.leading} />}
        {prefix && (
          <AppText variant="caption" color="textMuted" aria-hidden style={styles.leading}>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={prefix ? undefined : label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          cursorColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            Boolean(icon || prefix) && styles.inputAfterLeading,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.danger },
  leading: { marginLeft: spacing.md },
  // No line height: on iOS it moves the text of a single-line field off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: INPUT_FONT_SIZE,
    color: colors.text,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterLeading: { paddingLeft: spacing.sm },
  multilineInput: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
