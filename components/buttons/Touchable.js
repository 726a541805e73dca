import { Pressable, StyleSheet } from 'react-native';

/** A button with pressed and hover feedback, and no look of its own. */
export function Touchable({ isSelected, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      // Phones announce a selected button, and browsers a pressed one.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.62 },
});
