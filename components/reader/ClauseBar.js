import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSharing } from '../../hooks/useSharing';
import { formatQuote, formatReference } from '../../utils/citations';

import { colors, radii, shadows, sizes, spacing } from '../../utils/theme';
import { IconButton } from '../buttons';
import { AppText } from '../common';
import { CONTROLS_HEIGHT } from './ReaderControls';

/** Copies or shares the clause that starts at `row`, with its lead-in and its citation. */
export function ClauseBar({ document, revision, row, clause, onClose }) {
  const { bottom } = useSafeAreaInsets();
  const { copyText, shareText } = useSharing();
  const { currentRevision } = document;
  const { section, blockIndex } = row;
  const { page } = section.blocks[blockIndex] ?? section;
  const source = {
    ...clause,
    bookTitle: revision.bookTitle,
    revisionLabel: revision.label,
    supersededBy: revision.id === currentRevision.id ? null : currentRevision.label,
    documentCode: document.code,
    sectionRef: section.sectionRef,
    bookPage: revision.bookPages[page - 1],
  };

  useAndroidBack(onClose);

  function sendQuote(send) {
    send(formatQuote(source));
    onClose();
  }

  return (
    <View style={[styles.frame, { bottom: bottom + CONTROLS_HEIGHT }]}>
      <View role="toolbar" style={styles.bar}>
        <AppText
          variant="reference"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.reference}
        >
          {formatReference(source)}
        </AppText>
        <IconButton
          icon="copy-outline"
          label="Copy with citation"
          color="accent"
          size={20}
          onPress={() => sendQuote(copyText)}
        />
        <IconButton
          icon="share-outline"
          label="Share with citation"
          color="accent"
          size={20}
          onPress={() => sendQuote(shareText)}
        />
        <IconButton icon="close" label="Clear the selection" color="textMuted" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  reference: { flex: 1 },
});
