import { Platform, StyleSheet, Text, View } from 'react-native';

import { describeDiff, splitDiffParagraphs } from '../../utils/changes';
import { joinDigitGroups } from '../../utils/text';
import { spacing, tones } from '../../utils/theme';
import { AppText } from '../common';

// Only a browser has these roles. A phone's screen reader gets the paragraph's label instead.
const SEGMENT_ROLES = Platform.select({
  web: { added: 'insertion', removed: 'deletion' },
  default: {},
});

/** A word-level difference. Each paragraph is its own view, since iOS cannot draw a very tall text. */
export function DiffText({ segments, variant = 'body', color = 'textSecondary' }) {
  return (
    <View style={styles.paragraphs}>
      {splitDiffParagraphs(segments).map((paragraph, index) => (
        <AppText key={index} variant={variant} color={color} aria-label={describeDiff(paragraph)}>
          {paragraph.map((segment, segmentIndex) => (
            <Segment key={segmentIndex} {...segment} />
          ))}
        </AppText>
      ))}
    </View>
  );
}

function Segment({ type, text }) {
  const displayText = joinDigitGroups(text);
  if (type === 'equal') return displayText;
  // The spaces around a segment stay unmarked, so that removed and added words do not touch.
  const [, leadingSpace, words, trailingSpace] = /^(\s*)(.*?)(\s*)$/s.exec(displayText);
  return (
    <>
      {leadingSpace}
      <Text role={SEGMENT_ROLES[type]} style={styles[type]}>
        {words}
      </Text>
      {trailingSpace}
    </>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.xs },
  added: { ...tones.success, textDecorationLine: 'underline', borderRadius: 3 },
  removed: { ...tones.danger, textDecorationLine: 'line-through', borderRadius: 3 },
});
