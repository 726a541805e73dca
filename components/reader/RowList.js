import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  findContextStart,
  findRowAtOffset,
  getRowWindow,
  listChunkStarts,
} from '../../utils/rowWindow';
import { sizes, spacing } from '../../utils/theme';
import { AppText } from '../common';
import { AnchoredScrollView } from './AnchoredScrollView';

// A row counts as read once less than this much of it shows.
const READING_LINE_OFFSET = 24;
// A phone throttles longer intervals by dropping events, the last of a scroll among them.
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Shows `target.rowIndex` whenever `target` is a new object: at the top, or if marked below its context. */
export function RowList({ rows, target, textScale, ...windowProps }) {
  const { width, height, fontScale } = useWindowLayout();
  const viewport = useMemo(
    () => ({ width: Math.min(width, sizes.contentWidth), height }),
    [width, height],
  );
  const chunkStarts = useMemo(() => listChunkStarts(rows, viewport), [rows, viewport]);
  const [jump, setJump] = useState({ target, count: 0 });
  if (jump.target !== target) setJump({ target, count: jump.count + 1 });

  function findInitialIndex() {
    if (!target.isMarked) return target.rowIndex;
    return findContextStart(rows, target.rowIndex, viewport, textScale * fontScale);
  }

  return (
    <RowWindow
      key={jump.count}
      getInitialIndex={findInitialIndex}
      targetIndex={target.rowIndex}
      viewportHeight={height}
      {...{ rows, chunkStarts, ...windowProps }}
    />
  );
}

/**
 * Renders only the rows around the current one. FlashList and FlatList place rows by estimated
 * heights, so their jumps miss by pages below a long table. This starts with the jump's row as
 * its first one, and the scroll view keeps the text still while rows come and go above it.
 */
function RowWindow({
  rows,
  chunkStarts,
  getInitialIndex,
  targetIndex,
  viewportHeight,
  renderRow,
  onRowChange,
}) {
  const [initialIndex] = useState(getInitialIndex);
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
    // The context can start on an earlier page, which must not replace the target's.
    const isContext = initialIndex <= row.index && row.index < targetIndex;
    onRowChange(isContext ? targetIndex : row.index);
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
