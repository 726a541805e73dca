import { StyleSheet } from 'react-native';

import { spacing } from '../../utils/theme';
import { Button } from '../buttons/Button';
import { Card } from '../cards/Card';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
}) {
  return (
    <Card style={styles.card}>
      <IconDisc icon={icon} size={64} color={iconColor} />
      <AppText variant="heading" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
      {onAction && (
        <Button
          variant="secondary"
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          style={styles.action}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
  text: { maxWidth: 420, textAlign: 'center' },
  action: { marginTop: spacing.xs },
});
