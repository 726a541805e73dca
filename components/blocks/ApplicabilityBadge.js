import { StyleSheet } from 'react-native';

import { getApplicability } from '../../utils/blocks';
import { Badge } from '../common/Badge';

/** "Applies from" or "Applies until" with its date. Text in force with no end date has no badge. */
export function ApplicabilityBadge({ applicableFrom, applicableUntil }) {
  const applicability = getApplicability({ applicableFrom, applicableUntil });
  if (!applicability) return null;
  return (
    <Badge
      label={applicability.label}
      tone={applicability.state === 'future' ? 'future' : 'neutral'}
      icon="time-outline"
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
