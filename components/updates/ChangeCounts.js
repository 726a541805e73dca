import { StyleSheet, View } from 'react-native';

import { CHANGE_TYPES } from '../../utils/changes';
import { spacing } from '../../utils/theme';
import { Badge } from '../common';

/** Badges with the numbers of added, changed and removed sections. */
export function ChangeCounts({ update }) {
  return (
    <View style={styles.counts}>
      {Object.entries(CHANGE_TYPES).map(([changeType, { tone }]) => {
        const count = update[`${changeType}Count`];
        return count > 0 && <Badge key={changeType} label={`${count} ${changeType}`} tone={tone} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
});
