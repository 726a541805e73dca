import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Touchable } from './Touchable';

export function TextLink({ label, color = 'accent', disabled = false, style, ...pressableProps }) {
  return (
    <Touchable disabled={disabled} style={[styles.target, style]} {...pressableProps}>
      <AppText variant="captionStrong" color={disabled ? 'textMuted' : color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target that takes only the text's space.
  target: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
});
