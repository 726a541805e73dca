import { StyleSheet } from 'react-native';

import { spacing } from '../../utils/theme';
import { AppText } from './AppText';

export function SectionHeading({ title, style }) {
  return (
    <AppText
      variant="label"
      color="textMuted"
      role="heading"
      aria-level={2}
      style={[styles.heading, style]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, letterSpacing: 0.8, textTransform: 'uppercase' },
});
