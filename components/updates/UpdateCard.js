import { StyleSheet, View } from 'react-native';

import { countChanges, formatRevisionSpan } from '../../utils/changes';
import { layout, radii, spacing } from '../../utils/theme';
import { TextLink, Touchable } from '../buttons';
import { Card, Row } from '../cards';
import { AppText, Badge, Icon } from '../common';
import { ChangeCounts } from './ChangeCounts';

export function UpdateCard({ update, onOpenRevision, onOpenChanges }) {
  const hasChanges = countChanges(update) > 0;
  return (
    <Card isFlush>
      <Touchable onPress={onOpenRevision} style={styles.target}>
        <Row
          icon={hasChanges ? 'git-compare-outline' : 'checkmark-done-outline'}
          title={update.documentCode}
          titleAccessory={update.isFollowed && <Badge label="Following" icon="star" />}
          subtitle={formatRevisionSpan(update)}
          trailing={<Icon name="chevron-forward" size={18} />}
          style={styles.heading}
        />
        {Boolean(update.summary) && (
          <AppText color="textSecondary" style={styles.summary}>
            {update.summary}
          </AppText>
        )}
      </Touchable>
      {hasChanges && (
        <View style={styles.footer}>
          <ChangeCounts update={update} />
          <TextLink
            label="See changes"
            aria-label={`See changes to ${update.documentCode}, ${update.revision.label}`}
            onPress={onOpenChanges}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.card },
  heading: { paddingBottom: spacing.sm },
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    ...layout.row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
