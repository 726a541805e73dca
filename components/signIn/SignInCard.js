import { StyleSheet } from 'react-native';

import { spacing } from '../../utils/theme';
import { Card } from '../cards';
import { AppText } from '../common';

export function SignInCard({ title, description, children }) {
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading" aria-level={2}>
        {title}
      </AppText>
      {description && (
        <AppText variant="caption" color="textMuted" style={styles.description}>
          {description}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl },
  description: { marginTop: -spacing.xs },
});
