import { StyleSheet, View } from 'react-native';

import { TEXT_SCALES } from '../../hooks/useReaderPreferences';
import { layout } from '../../utils/theme';
import { Button } from '../buttons';
import { AppText } from '../common';
import { Sheet } from '../modals';

export function TextSizeSheet({ isVisible, onClose, textScale, onChange }) {
  const smallerScale = TEXT_SCALES.findLast((scale) => scale < textScale);
  const largerScale = TEXT_SCALES.find((scale) => scale > textScale);

  return (
    <Sheet isVisible={isVisible} title="Text size" onClose={onClose}>
      <View style={layout.row}>
        <Button
          variant="secondary"
          label="A−"
          aria-label="Smaller text"
          disabled={!smallerScale}
          onPress={() => onChange(smallerScale)}
          style={layout.fill}
        />
        <AppText variant="heading" aria-live="polite" style={styles.value}>
          {Math.round(textScale * 100)}%
        </AppText>
        <Button
          variant="secondary"
          label="A+"
          aria-label="Larger text"
          disabled={!largerScale}
          onPress={() => onChange(largerScale)}
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: '30%', textAlign: 'center' },
});
