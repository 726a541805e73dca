import { View } from 'react-native';

import { Chip, ChipRow } from '../buttons';
import { AppText } from '../common';

const LABEL = 'Rule for this note';

/** The section that a note follows into later revisions. Renders nothing if its page has only one. */
export function SectionPicker({ sections, selectedId, isReadOnly, onPick }) {
  if (sections.length < 2) return null;

  if (isReadOnly) {
    const selected = sections.find(({ id }) => id === selectedId);
    if (!selected) return null;
    return (
      <AppText variant="caption" color="textMuted">
        {LABEL}: {selected.sectionRef}
      </AppText>
    );
  }

  return (
    <View role="group" aria-label={LABEL}>
      <AppText variant="caption" color="textMuted">
        {LABEL}
      </AppText>
      <ChipRow>
        {sections.map(({ id, sectionRef }) => (
          <Chip
            key={id}
            label={sectionRef}
            isSelected={id === selectedId}
            onPress={() => onPick(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
