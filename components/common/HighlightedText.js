import { StyleSheet, Text } from 'react-native';

import { joinDigitGroups, splitTextByRanges } from '../../utils/text';
import { colors } from '../../utils/theme';
import { AppText } from './AppText';

/** Text with highlighted and linked ranges, in code points. Links need `onLinkPress`. */
export function HighlightedText({ text, highlights, links, onLinkPress, ...textProps }) {
  const segments = splitTextByRanges(
    joinDigitGroups(text),
    highlights ?? [],
    (onLinkPress && links) || [],
  );
  return (
    <AppText color="textSecondary" {...textProps}>
      {segments.map((segment, index) =>
        segment.link || segment.isHighlighted ? (
          <Segment key={index} {...segment} onLinkPress={onLinkPress} />
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

function Segment({ text, isHighlighted, link, onLinkPress }) {
  const linkProps = link && {
    role: 'link',
    onPress: () => onLinkPress(link),
    // A browser activates a link by keyboard only when it has an href.
    onKeyDown: (event) => event.key === 'Enter' && onLinkPress(link),
  };
  return (
    <Text
      testID={isHighlighted ? 'highlight' : undefined}
      style={[link && styles.link, isHighlighted && styles.highlight]}
      {...linkProps}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  highlight: { color: colors.highlightText, backgroundColor: colors.highlight, borderRadius: 3 },
  link: { color: colors.accent, textDecorationLine: 'underline' },
});
