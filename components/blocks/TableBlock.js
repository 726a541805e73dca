import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { measureColumns } from '../../utils/tables';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

// Inter's average glyph width, as a share of the font size, with a margin for bold digits.
const CHARACTER_WIDTH_RATIO = 0.62;
const CELL_PADDING = spacing.sm;

/** A table that scrolls sideways when its columns do not fit. */
export function TableBlock({ block, textColor, textStyle }) {
  const { rows, headerRowCount, highlightedRows = [] } = block;
  const { fontScale } = useWindowLayout();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const characterCounts = useMemo(
    () => measureColumns(rows, headerRowCount),
    [rows, headerRowCount],
  );
  const characterWidth = textStyle.fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const columnWidths = characterCounts.map(
    (count) => Math.ceil(count * characterWidth) + 2 * CELL_PADDING,
  );
  const tableWidth = columnWidths.reduce((sum, width) => sum + width, 0);

  return (
    <View style={styles.container}>
      {tableWidth > viewportWidth && (
        <View aria-hidden style={styles.hint}>
          <AppText variant="footnote" color="textMuted">
            Scroll sideways for all {columnWidths.length} columns
          </AppText>
          <Icon name="arrow-forward" size={12} />
        </View>
      )}
      <ScrollView
        horizontal
        persistentScrollbar
        indicatorStyle="white"
        style={styles.viewport}
        contentContainerStyle={styles.scrollContent}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      >
        <View role="table" style={[styles.table, { width: tableWidth }]}>
          {rows.map((cells, rowIndex) => {
            const isHeader = rowIndex < headerRowCount;
            const isHighlighted = highlightedRows.includes(rowIndex);
            const bodyColor = isHighlighted ? 'highlightText' : textColor;
            return (
              <View
                key={rowIndex}
                role="row"
                style={[
                  styles.row,
                  rowIndex > 0 && styles.laterRow,
                  isHeader && styles.headerRow,
                  isHighlighted && styles.highlightedRow,
                ]}
              >
                {columnWidths.map((width, columnIndex) => (
                  <View
                    key={columnIndex}
                    role={isHeader ? 'columnheader' : 'cell'}
                    style={[
                      styles.cell,
                      columnIndex > 0 && styles.laterCell,
                      { width, flexGrow: width },
                    ]}
                  >
                    <AppText
                      variant={isHeader ? 'captionStrong' : 'caption'}
                      color={isHeader ? 'text' : bodyColor}
                      style={textStyle}
                    >
                      {cells[columnIndex]}
                    </AppText>
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  hint: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  viewport: { borderRadius: radii.button, borderWidth: 1, borderColor: colors.outline },
  scrollContent: { flexGrow: 1 },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  laterRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  headerRow: { backgroundColor: colors.surfaceRaised },
  highlightedRow: { backgroundColor: colors.highlight },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
  laterCell: { borderLeftWidth: 1, borderLeftColor: colors.outline },
});
