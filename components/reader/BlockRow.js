import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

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

  return (
    // Not one accessible element, so that a screen reader reaches the links and the table cells.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onSelect(row)}
      style={[layout.content, styles.row, isSelected && styles.selectedRow]}
    >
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
      {block.kind === 'table' && (
        // The text view repeats a merged cell in each of its rows and columns, and a form loses its shape.
        <TextLink
          label={`See the table on page ${block.page}`}
          onPress={() => onOpenPage(block.page)}
          style={styles.tableLink}
        />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xl, paddingVertical: 6, cursor: 'auto' },
  selectedRow: { backgroundColor: colors.surfaceRaised },
  tableLink: { alignSelf: 'flex-end' },
  sourceAct: { marginBottom: spacing.xs, textAlign: 'right' },
});
