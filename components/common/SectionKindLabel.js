import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECTION_KINDS } from '../../utils/sectionKinds';
import { layout, sizes, spacing } from '../../utils/theme';
import { Touchable } from '../buttons/Touchable';
import { Sheet } from '../modals/Sheet';
import { AppText } from './AppText';
import { Badge } from './Badge';

/** Rule, CS, AMC or GM. A tap explains its legal weight; use `isStatic` inside another button. */
export function SectionKindLabel({ kind, isStatic = false }) {
  const [isExplained, setIsExplained] = useState(false);
  const { label, name, weight, explanation } = SECTION_KINDS[kind];
  const badge = <Badge label={label} tone={kind} />;
  if (isStatic) return badge;

  return (
    <>
      <Touchable
        aria-label={`${label}: explain its legal weight`}
        onPress={() => setIsExplained(true)}
        style={styles.target}
      >
        {badge}
      </Touchable>
      <Sheet isVisible={isExplained} title={name} onClose={() => setIsExplained(false)}>
        <View style={layout.row}>
          {badge}
          <AppText variant="bodyStrong" style={layout.fill}>
            {weight}
          </AppText>
        </View>
        <AppText color="textSecondary">{explanation}</AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target that takes only the badge's space.
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
