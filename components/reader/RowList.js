import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../utils/theme';
import { AppText } from '../common';

// A row counts as read once less than this much of it shows.
const READING_LINE_OFFSET = 24;

const getRowKey = (row, index) => String(index);
const getRowType = (row) => row.block?.kind ?? row.type;

/** A virtualised list that shows `target.rowIndex` at its top whenever `target` is a new object. */
export function RowList({ target, ...listProps }) {
  const [jump, setJump] = useState({ target, count: 0 });
  if (jump.target !== target) setJump({ target, count: jump.count + 1 });
  return <AnchoredList key={jump.count} initialIndex={target.rowIndex} {...listProps} />;
}

function AnchoredList({ rows, initialIndex, renderRow, onRowChange }) {
  const listRef = useRef(null);
  const { height } = useWindowLayout();

  function handleScroll({ nativeEvent }) {
    const list = listRef.current;
    const readingLine = nativeEvent.contentOffset.y + READING_LINE_OFFSET;
    let index = list.getFirstVisibleIndex();
    while (list.getLayout(index + 1)?.y <= readingLine) index += 1;
    if (rows[index]) onRowChange(index);
  }

  return (
    <FlashList
      ref={listRef}
      testID="text-view"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      initialScrollIndex={initialIndex}
      onScroll={handleScroll}
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      ListFooterComponent={
        // Lets the last rows reach the top, where a jump puts them.
        <View style={[styles.footer, { height }]}>
          <AppText variant="caption" color="textMuted">
            End of the document
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.xxxl },
});
