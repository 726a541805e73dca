import { StyleSheet, View } from 'react-native';

import { mergeHighlights } from '../../utils/search';
import { layout, spacing } from '../../utils/theme';
import { ApplicabilityBadge } from '../blocks';
import { Card } from '../cards';
import { AppText, Badge, HighlightedText, SectionKindLabel } from '../common';

/** `isSuperseded` marks a hit in a downloaded revision that is no longer the current one. */
export function HitCard({ hit, isSuperseded, onOpen }) {
  return (
    <Card onPress={() => onOpen(hit)}>
      <View style={styles.source}>
        <View style={[layout.row, styles.reference]}>
          <SectionKindLabel isStatic kind={hit.sectionKind} />
          <AppText variant="reference" style={styles.reference}>
            {hit.sectionRef}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {`${hit.documentCode} · p.\u00A0${hit.page}`}
        </AppText>
      </View>
      <View style={styles.text}>
        {Boolean(hit.sectionTitle) && (
          <AppText variant="bodyStrong" numberOfLines={3}>
            {hit.sectionTitle}
          </AppText>
        )}
        {Boolean(hit.snippet) && (
          <HighlightedText
            text={hit.snippet}
            highlights={mergeHighlights(hit.snippet, hit.highlights)}
          />
        )}
      </View>
      <ApplicabilityBadge applicableFrom={hit.applicableFrom} />
      {isSuperseded && (
        <Badge
          label={`Earlier revision: ${hit.revisionLabel}`}
          tone="warning"
          style={styles.badge}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  reference: { flexShrink: 1, maxWidth: '100%' },
  text: { gap: spacing.xs },
  badge: { alignSelf: 'flex-start' },
});
