import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { findRanges } from '../../utils/plainMatching';
import { MAX_QUERY_LENGTH } from '../../utils/search';
import { colors, layout, sizes, spacing, typography } from '../../utils/theme';
import { IconButton } from '../buttons';
import { AppText, HighlightedText } from '../common';
import { Input } from '../inputs';

const SNIPPET_LINE_COUNT = 2;

/** Takes the bar's place. A phone's PDF viewer cannot highlight, so `hasSnippet` quotes the match. */
export function FindBar({ find, hasSnippet }) {
  const { top } = useSafeAreaInsets();
  const { query, pattern, matchIndex, matchCount, snippet } = find;
  useAndroidBack(find.close);

  function goToMatch(showMatch) {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    showMatch();
  }

  function handleKeyPress({ nativeEvent: { key, shiftKey } }) {
    if (key === 'Escape') find.close();
    if (key === 'Enter' && Platform.OS === 'web') (shiftKey ? find.showPrevious : find.showNext)();
  }

  return (
    <View role="toolbar" style={[styles.bar, { paddingTop: top + spacing.xs }]}>
      <View style={[layout.content, styles.controls]}>
        <IconButton icon="close" label="Close find" size={24} onPress={find.close} />
        <Input
          autoFocus
          role="searchbox"
          label="Find in this document"
          placeholder="Find"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          blurOnSubmit={Platform.OS !== 'web'}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={1.4}
          value={query}
          onChangeText={find.setQuery}
          onKeyPress={handleKeyPress}
          containerStyle={layout.fill}
          fieldStyle={styles.field}
          style={styles.input}
          trailing={
            pattern && (
              <AppText
                variant="caption"
                color={matchCount > 0 ? 'textMuted' : 'danger'}
                aria-live="polite"
                maxFontSizeMultiplier={1.2}
                style={styles.count}
              >
                {matchCount > 0 ? `${matchIndex + 1} of ${matchCount}` : 'No matches'}
              </AppText>
            )
          }
        />
        <IconButton
          icon="chevron-up"
          label="Previous match"
          disabled={matchCount === 0}
          onPress={() => goToMatch(find.showPrevious)}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          disabled={matchCount === 0}
          onPress={() => goToMatch(find.showNext)}
        />
      </View>
      {hasSnippet && Boolean(snippet) && <Snippet text={snippet} pattern={pattern} />}
    </View>
  );
}

/** Its height is fixed, because a change would lay out the PDF again. */
function Snippet({ text, pattern }) {
  const { fontScale, isShort } = useWindowLayout();
  const lineCount = isShort ? 1 : SNIPPET_LINE_COUNT;
  const minHeight = lineCount * typography.caption.lineHeight * fontScale;
  return (
    <View style={[layout.content, styles.snippet]}>
      <HighlightedText
        variant="caption"
        numberOfLines={lineCount}
        text={text}
        highlights={findRanges(text, pattern)}
        style={{ minHeight }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  controls: { flexDirection: 'row', alignItems: 'center' },
  field: { minHeight: sizes.touchTarget },
  input: { paddingVertical: spacing.sm, paddingRight: spacing.xs },
  count: { marginRight: spacing.md },
  snippet: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
