import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { findRanges, getTableRowText } from '../../utils/plainMatching';
import { colors, layout, spacing } from '../../utils/theme';
import { BlockView } from '../blocks';
import { TextLink } from '../buttons';
import { AppText } from '../common';

/** Returns the act that last amended a block, where it differs from that of the text above. */
function findOwnSourceAct({ section, block, blockIndex }) {
  const previousAct = section.blocks[blockIndex - 1]?.sourceAct ?? section.sourceAct;
  return block.sourceAct === previousAct ? null : block.sourceAct;
}

/** The link "66.A.20(a)(1)" names the section 66.A.20 and its paragraph (a)(1). */
function getLinkLocation({ text }, { start, end, documentId, sectionRef }) {
  const linkText = Array.from(text).slice(start, end).join('');
  return { documentId, sectionRef, paragraph: linkText.slice(sectionRef.length) || undefined };
}

function highlightMatches(block, pattern) {
  if (!pattern) return block;
  if (!block.rows) return { ...block, highlights: findRanges(block.text, pattern) };
  const isMatch = (rowIndex) => getTableRowText(block.rows[rowIndex]).search(pattern) >= 0;
  return { ...block, highlightedRows: [...block.rows.keys()].filter(isMatch) };
}

export const BlockRow = memo(function BlockRow({
  row,
  pattern,
  isSelected,
  onSelect,
  onLinkPress,
  onOpenPage,
  ...viewProps
}) {
  const { block } = row;
  const sourceAct = findOwnSourceAct(row);

  const style = [layout.content, styles.row, isSelected && styles.selectedRow];
  const content = (
    <>
      {Boolean(sourceAct) && (
        <AppText variant="footnote" color="textMuted" style={styles.sourceAct}>
          {sourceAct}
        </AppText>
      )}
      <BlockView
        block={highlightMatches(block, pattern)}
        onLinkPress={(link) => onLinkPress(getLinkLocation(block, link))}
        onOpenPage={onOpenPage}
        {...viewProps}
      />
    </>
  );

  // On a phone, a scroll view cannot scroll while a Pressable around it holds the touch.
  if (block.kind === 'table') {
    return (
      <View style={style}>
        {content}
        <View style={styles.tableLinks}>
          <TextLink label="Quote the table" onPress={() => onSelect(row)} />
          {/* The text view repeats a merged cell in each of its rows and columns. */}
          <TextLink
            label={`See the table on page ${block.page}`}
            onPress={() => onOpenPage(block.page)}
          />
        </View>
      </View>
    );
  }

  return (
    // Not one accessible element, so that a screen reader reaches the links.
    <Pressable accessible={false} tabIndex={-1} onPress={() => onSelect(row)} style={style}>
      {content}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl, paddingVertical: 6, cursor: 'auto' },
  selectedRow: { backgroundColor: colors.surfaceRaised },
  tableLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xxl,
    marginTop: spacing.sm,
  },
  sourceAct: { marginBottom: spacing.xs, textAlign: 'right' },
});
