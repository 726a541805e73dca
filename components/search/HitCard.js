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
      <View style={layout.row}>
        <SectionKindLabel isStatic kind={hit.sectionKind} />
        <AppText variant="reference" style={layout.fill}>
          {hit.sectionRef}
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
      <View style={styles.source}>
        <AppText variant="caption" color="textMuted">
          {`${hit.documentCode} · page\u00A0${hit.page}`}
        </AppText>
        <ApplicabilityBadge applicableFrom={hit.applicableFrom} />
        {isSuperseded && <Badge label={`Earlier revision: ${hit.revisionLabel}`} tone="warning" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { ...layout.row, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  text: { gap: spacing.xs },
});
