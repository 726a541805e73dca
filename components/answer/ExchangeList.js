import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatCount } from '../../utils/text';
import { layout, spacing } from '../../utils/theme';
import { Button } from '../buttons';
import { ExchangeView } from './ExchangeView';

const INITIAL_EXCHANGE_COUNT = 5;

/** Keeps the newest question at the top of the view, so that its answer is read from its start. */
export function ExchangeList({ exchanges, onRetry }) {
  const scrollRef = useRef(null);
  const measuredRequestIdRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [lastOffset, setLastOffset] = useState(0);
  const [hiddenCount, setHiddenCount] = useState(
    Math.max(exchanges.length - INITIAL_EXCHANGE_COUNT, 0),
  );
  const lastRequestId = exchanges.at(-1).requestId;
  const isMeasured = viewportHeight > 0;

  useEffect(() => {
    if (isMeasured) scrollRef.current.scrollTo({ y: lastOffset, animated: !isMotionReduced });
  }, [lastOffset, isMeasured, isMotionReduced]);

  // Only a new exchange scrolls the view. The last one also moves when a quote above it expands.
  function recordLastOffset({ nativeEvent }) {
    if (measuredRequestIdRef.current === lastRequestId) return;
    measuredRequestIdRef.current = lastRequestId;
    setLastOffset(nativeEvent.layout.y);
  }

  function recordViewportHeight({ nativeEvent }) {
    // In a browser, a screen that another covers has no height.
    if (nativeEvent.layout.height > 0) setViewportHeight(nativeEvent.layout.height);
  }

  return (
    <ScrollView
      ref={scrollRef}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={recordViewportHeight}
      contentContainerStyle={layout.content}
    >
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          label={`Show ${formatCount(hiddenCount, 'earlier question')}`}
          onPress={() => setHiddenCount(0)}
        />
      )}
      {exchanges.slice(hiddenCount).map((exchange) => {
        const isLast = exchange.requestId === lastRequestId;
        return (
          <View
            key={exchange.requestId}
            onLayout={isLast ? recordLastOffset : undefined}
            style={[styles.item, isLast && { minHeight: viewportHeight }]}
          >
            <ExchangeView exchange={exchange} onRetry={isLast ? onRetry : undefined} />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  item: { padding: spacing.lg },
});
