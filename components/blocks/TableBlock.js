import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layOutTable, measureColumns } from '../../utils/tables';
import { joinDigitGroups } from '../../utils/text';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

// Inter's average glyph width, as a share of the font size, with a margin for bold digits.
const CHARACTER_WIDTH_RATIO = 0.62;
const CELL_PADDING = spacing.sm;
const BORDER_WIDTH = 1;

const ROW_KINDS = {
  header: {
    role: 'columnheader',
    variant: 'captionStrong',
    color: 'text',
    fill: colors.surfaceRaised,
  },
  highlighted: { role: 'cell', variant: 'caption', color: 'highlightText', fill: colors.highlight },
  plain: { role: 'cell', variant: 'caption', fill: colors.surface },
};

/** A table that scrolls sideways when it does not fit. A narrow first column stays in view. */
export function TableBlock({ block, textColor, textStyle }) {
  const { rows, headerRowCount, highlightedRows = [] } = block;
  const { fontScale } = useWindowLayout();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const scrollOffset = useSharedValue(0);
  const recordScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(scrollOffset.get(), 0) }],
  }));

  const characterCounts = useMemo(
    () => measureColumns(rows, headerRowCount),
    [rows, headerRowCount],
  );
  const characterWidth = textStyle.fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const { columnWidths, tableWidth, isScrollable, snapOffsets } = layOutTable(
    characterCounts.map((count) => Math.ceil(count * characterWidth) + 2 * CELL_PADDING),
    viewportWidth - 2 * BORDER_WIDTH,
  );
  const isPinned = snapOffsets !== undefined;

  function getRowKind(rowIndex) {
    if (rowIndex < headerRowCount) return ROW_KINDS.header;
    return highlightedRows.includes(rowIndex) ? ROW_KINDS.highlighted : ROW_KINDS.plain;
  }

  return (
    <View style={styles.container}>
      {isScrollable && (
        <View aria-hidden style={styles.hint}>
          <AppText variant="footnote" color="textMuted" style={styles.hintText}>
            Scroll for all {columnWidths.length} columns
          </AppText>
          <Icon name="arrow-forward" size={12} />
        </View>
      )}
      <Animated.ScrollView
        horizontal
        persistentScrollbar
        indicatorStyle="white"
        snapToOffsets={snapOffsets}
        decelerationRate="fast"
        style={[
          styles.viewport,
          isPinned && [styles.snapContainer, { scrollPaddingLeft: columnWidths[0] }],
        ]}
        contentContainerStyle={styles.growing}
        onScroll={recordScroll}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width || Infinity)}
      >
        <View role="table" style={[styles.growing, { width: tableWidth }]}>
          {rows.map((cells, rowIndex) => (
            <TableRow
              key={rowIndex}
              kind={getRowKind(rowIndex)}
              isFirst={rowIndex === 0}
              pinnedStyle={isPinned ? pinnedStyle : null}
              {...{ cells, columnWidths, textColor, textStyle }}
            />
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

function TableRow({ cells, kind, isFirst, columnWidths, pinnedStyle, textColor, textStyle }) {
  return (
    <View role="row" style={[styles.row, !isFirst && styles.laterRow]}>
      {columnWidths.map((width, columnIndex) => {
        const isPinned = columnIndex === 0 && pinnedStyle !== null;
        const Cell = isPinned ? Animated.View : View;
        return (
          <Cell
            key={columnIndex}
            role={kind.role}
            style={[
              styles.cell,
              columnIndex < columnWidths.length - 1 && styles.innerCell,
              { width, flexGrow: width, backgroundColor: kind.fill },
              isPinned ? [styles.pinnedCell, pinnedStyle] : styles.snapTarget,
            ]}
          >
            <AppText variant={kind.variant} color={kind.color ?? textColor} style={textStyle}>
              {joinDigitGroups(cells[columnIndex] ?? '')}
            </AppText>
          </Cell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  hintText: { flexShrink: 1 },
  viewport: { borderRadius: radii.button, borderWidth: BORDER_WIDTH, borderColor: colors.outline },
  // The browser's form of snapToOffsets.
  snapContainer: Platform.select({ web: { scrollSnapType: 'x mandatory' }, default: {} }),
  snapTarget: Platform.select({ web: { scrollSnapAlign: 'start' }, default: {} }),
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  laterRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
  innerCell: { borderRightWidth: 1, borderRightColor: colors.outline },
  pinnedCell: { zIndex: 1, borderRightColor: colors.inputBorder },
});
