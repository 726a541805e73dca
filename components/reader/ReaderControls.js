import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNoteCount } from '../../hooks/useNotes';
import { formatCount } from '../../utils/text';
import { colors, radii, shadows, sizes, spacing } from '../../utils/theme';
import { Touchable } from '../buttons';
import { AppText, Gradient, Icon } from '../common';

const PEN_SIZE = 56;
const MAX_SHOWN_NOTE_COUNT = 99;
// The controls cover the page, so their text grows less than the text that is read.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

/** The height that the controls cover, above the bottom inset. */
export const CONTROLS_HEIGHT = PEN_SIZE + 2 * spacing.md;

/** The page indicator, the view switch and the pen, floating over the document. */
export function ReaderControls({
  revision,
  position,
  isTextView,
  onGoToPage,
  onToggleView,
  onToggleNotes,
}) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { bottom: bottom + spacing.md }]}>
      <View style={[styles.pill, styles.indicatorPill]}>
        <PageIndicator revision={revision} position={position} onPress={onGoToPage} />
      </View>
      <View style={[styles.pill, styles.viewSwitchPill]}>
        <Touchable
          aria-label={isTextView ? 'Show as PDF' : 'Show as text'}
          onPress={onToggleView}
          style={styles.viewSwitch}
        >
          <Icon
            name={isTextView ? 'document-outline' : 'reorder-four-outline'}
            size={17}
            color="text"
          />
          <AppText variant="label" {...TEXT_PROPS}>
            {isTextView ? 'PDF' : 'Text'}
          </AppText>
        </Touchable>
      </View>
      <Pen documentId={revision.documentId} onPress={onToggleNotes} />
    </View>
  );
}

function PageIndicator({
  revision: { pageCount, bookPages },
  position: { page, section },
  onPress,
}) {
  const printedPage = bookPages[page - 1];
  const description = [
    `Page ${page} of ${pageCount}`,
    section?.sectionRef,
    printedPage && `EASA page ${printedPage}`,
  ];

  return (
    <Touchable
      aria-label={`${description.filter(Boolean).join(', ')}. Go to page`}
      onPress={onPress}
      style={styles.indicator}
    >
      {section && (
        <AppText variant="reference" color="accent" {...TEXT_PROPS}>
          {section.sectionRef}
        </AppText>
      )}
      <AppText variant="label" {...TEXT_PROPS}>
        {page} / {pageCount}
        {Boolean(printedPage) && (
          <AppText variant="footnote" color="textSecondary" {...TEXT_PROPS}>
            {` · EASA p. ${printedPage}`}
          </AppText>
        )}
      </AppText>
    </Touchable>
  );
}

function Pen({ documentId, onPress }) {
  const noteCount = useNoteCount(documentId);
  return (
    <Touchable
      aria-label="Notes"
      accessibilityHint={formatCount(noteCount, 'note')}
      onPress={onPress}
      style={styles.pen}
    >
      <Gradient name="button" style={styles.penGradient} />
      <Icon name="pencil" size={24} color="onButton" />
      {noteCount > 0 && (
        <View style={styles.noteCount}>
          <AppText variant="label" color="onAccent" {...TEXT_PROPS}>
            {noteCount > MAX_SHOWN_NOTE_COUNT ? `${MAX_SHOWN_NOTE_COUNT}+` : noteCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // The fill is outside the button, whose pressed state would let the page show through.
  pill: {
    ...shadows.floating,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  indicatorPill: { flexShrink: 1 },
  indicator: { justifyContent: 'center', minHeight: sizes.control, paddingHorizontal: spacing.lg },
  viewSwitchPill: { marginLeft: 'auto' },
  viewSwitch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
  },
  pen: {
    ...shadows.floating,
    alignItems: 'center',
    justifyContent: 'center',
    width: PEN_SIZE,
    height: PEN_SIZE,
    borderRadius: radii.pill,
  },
  penGradient: { ...StyleSheet.absoluteFill, borderRadius: radii.pill },
  noteCount: {
    position: 'absolute',
    top: -2,
    right: -2,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
