import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { OMISSION_MARK, getApplicability } from '../../utils/blocks';
import { colors, layout, radii, spacing, typography } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { HighlightedText } from '../common/HighlightedText';
import { TableBlock } from './TableBlock';

const INDENT_WIDTH = 16;
// Deeper levels would leave a phone too little width; their markers still tell them apart.
const MAX_INDENT_LEVEL = 4;
const MARKER_WIDTH = 20;

const APPLICABILITY_STYLES = {
  future: { tone: 'future', textColor: 'futureText' },
  expired: { tone: 'neutral', textColor: 'textMuted' },
  current: { tone: 'neutral', textColor: 'textSecondary' },
};

function scaleTextStyle({ fontSize, lineHeight }, textScale) {
  return { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale };
}

/**
 * One block of a section. `baseDepth` is the depth that stands at the left edge, and `isMarked`
 * draws a bar beside the block. Set `isDateHidden` when the block above shows the same date.
 */
export const BlockView = memo(function BlockView({
  block,
  baseDepth = 0,
  textScale = 1,
  isMarked = false,
  isDateHidden = false,
  isAfterOmission = false,
  onLinkPress,
  onOpenPage,
}) {
  const applicability = block.kind === 'applicability' ? null : getApplicability(block);
  const { tone, textColor } = APPLICABILITY_STYLES[applicability?.state ?? 'current'];
  const level = block.kind === 'table' ? 0 : Math.min(block.depth - baseDepth, MAX_INDENT_LEVEL);

  return (
    <View style={[styles.block, { paddingLeft: Math.max(level, 0) * INDENT_WIDTH }]}>
      {isMarked && <View testID="marked-block" style={styles.mark} />}
      {isAfterOmission && (
        <AppText variant="caption" color="textMuted" aria-label="Text left out">
          {OMISSION_MARK}
        </AppText>
      )}
      {applicability && !isDateHidden && (
        <Badge label={applicability.label} tone={tone} icon="time-outline" style={styles.date} />
      )}
      <BlockContent {...{ block, textColor, textScale, onLinkPress, onOpenPage }} />
    </View>
  );
});

function BlockContent({ block, textColor, textScale, onLinkPress, onOpenPage }) {
  switch (block.kind) {
    case 'table':
      return (
        <TableBlock
          block={block}
          textColor={textColor}
          textStyle={scaleTextStyle(typography.caption, textScale)}
        />
      );
    case 'figure':
      return (
        <Banner
          tone="neutral"
          icon="image-outline"
          title="Figure or formula"
          message={block.text || 'Only the PDF shows it.'}
          actionLabel={`See it on page ${block.page}`}
          onAction={onOpenPage && (() => onOpenPage(block.page))}
        />
      );
    case 'applicability':
      return (
        <HighlightedText
          text={block.text}
          highlights={block.highlights}
          color="futureText"
          style={scaleTextStyle(typography.caption, textScale)}
        />
      );
    default:
      return <Paragraph {...{ block, textColor, textScale, onLinkPress }} />;
  }
}

function Paragraph({ block, textColor, textScale, onLinkPress }) {
  const { fontScale } = useWindowLayout();
  const isHeading = block.kind === 'heading';
  const textStyle = scaleTextStyle(typography.body, textScale);

  return (
    <View style={styles.paragraph}>
      {Boolean(block.marker) && (
        <AppText
          color="textMuted"
          style={[textStyle, { minWidth: MARKER_WIDTH * textScale * fontScale }]}
        >
          {block.marker}
        </AppText>
      )}
      <HighlightedText
        text={block.text}
        highlights={block.highlights}
        links={block.links}
        onLinkPress={onLinkPress}
        variant={isHeading ? 'bodyStrong' : 'body'}
        color={textColor}
        style={[layout.fill, textStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.md,
    width: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  date: { alignSelf: 'flex-start' },
  paragraph: { flexDirection: 'row', gap: 6 },
});
