import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { findRowAtOffset, getRowWindow, listChunkStarts } from '../../utils/rowWindow';
import { sizes, spacing } from '../../utils/theme';
import { AppText } from '../common';
import { AnchoredScrollView } from './AnchoredScrollView';

// A row counts as read once less than this much of it shows.
const READING_LINE_OFFSET = 24;
// A phone throttles longer intervals by dropping events, the last of a scroll among them.
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Shows `target.rowIndex` at its top whenever `target` is a new object. */
export function RowList({ rows, target, ...windowProps }) {
  const { width, height } = useWindowLayout();
  const chunkStarts = useMemo(
    () => listChunkStarts(rows, { width: Math.min(width, sizes.contentWidth), height }),
    [rows, width, height],
  );
  const [jump, setJump] = useState({ target, count: 0 });
  if (jump.target !== target) setJump({ target, count: jump.count + 1 });
  // A section's first clause reads better below its heading.
  const isBelowHeading =
    target.isMarked && rows[target.rowIndex].block && !rows[target.rowIndex - 1].block;

  return (
    <RowWindow
      key={jump.count}
      initialIndex={target.rowIndex - (isBelowHeading ? 1 : 0)}
      viewportHeight={height}
      {...{ rows, chunkStarts, ...windowProps }}
    />
  );
}

/**
 * Renders only the rows around the current one. FlashList and FlatList place rows by estimated
 * heights, so their jumps miss by pages below a long table. This starts with the target as its
 * first row, and the scroll view keeps the text still while rows come and go above it.
 */
function RowWindow({ rows, chunkStarts, initialIndex, viewportHeight, renderRow, onRowChange }) {
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const heightsRef = useRef(new Map());
  const scrollRef = useRef(null);

  const { start, end } = getRowWindow(chunkStarts, currentIndex);
  const shownRows = rows.slice(isLaidOut ? start : initialIndex, end);

  function updateCurrentRow() {
    if (!scrollRef.current) return;
    const { contentOffset, contentSize } = scrollRef.current;
    const heights = shownRows.map(({ index }) => heightsRef.current.get(index));
    const offset = contentOffset.y + READING_LINE_OFFSET;
    const row = shownRows[findRowAtOffset(heights, offset, contentSize.height)];
    if (!row) return;
    scrollRef.current = null;
    setCurrentIndex(row.index);
    onRowChange(row.index);
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize } }) {
    // On the web these are getters, which would later give another layout's values.
    scrollRef.current = {
      contentOffset: { y: contentOffset.y },
      contentSize: { height: contentSize.height },
    };
    updateCurrentRow();
  }

  function handleRowLayout(row, { height }) {
    // A screen below the top of the stack has no size.
    if (height === 0) return;
    heightsRef.current.set(row.index, height);
    setIsLaidOut(true);
    updateCurrentRow();
  }

  return (
    <AnchoredScrollView
      testID="text-view"
      aria-label="Document text"
      // Both would refer to the rendered rows, not to the document.
      showsVerticalScrollIndicator={false}
      scrollsToTop={false}
      keyboardDismissMode="on-drag"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
    >
      {shownRows.map((row) => (
        <View
          key={row.index}
          testID="text-row"
          collapsable={false}
          onLayout={({ nativeEvent }) => handleRowLayout(row, nativeEvent.layout)}
        >
          {renderRow(row)}
          {row === rows.at(-1) && <DocumentEnd height={viewportHeight} />}
        </View>
      ))}
    </AnchoredScrollView>
  );
}

/** Its height lets the last rows stay at the top, where a jump puts them. */
function DocumentEnd({ height }) {
  return (
    <View style={[styles.end, { height }]}>
      <AppText variant="caption" color="textMuted">
        End of the document
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', paddingTop: spacing.xxxl },
});
