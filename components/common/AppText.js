import { Text } from 'react-native';

import { colors, typography } from '../../utils/theme';

export const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
