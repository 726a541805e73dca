import { useLayoutEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { focusUnlessTyping } from './browser/focus';

/** The browser's own anchoring is off at the top of a scroller, and Safari has none. */
function anchorScroller(scroller) {
  const content = scroller.firstElementChild;
  let anchor = null;

  function restoreAnchor() {
    if (scroller.clientHeight === 0) return;
    const shift = anchor?.element.isConnected ? anchor.element.offsetTop - anchor.top : 0;
    // The browser lowers scrollTop when the content shrinks, so the recorded one is the base.
    if (shift !== 0) scroller.scrollTop = anchor.scrollTop + shift;
    const { scrollTop } = scroller;
    const element = [...content.children].find(
      (row) => row.offsetTop + row.offsetHeight > scrollTop,
    );
    anchor = element && { element, top: element.offsetTop, scrollTop };
  }

  const resizeObserver = new ResizeObserver(restoreAnchor);
  const mutationObserver = new MutationObserver(restoreAnchor);
  resizeObserver.observe(content);
  mutationObserver.observe(content, { childList: true });
  scroller.addEventListener('scroll', restoreAnchor, { capture: true });
  restoreAnchor();

  return () => {
    resizeObserver.disconnect();
    mutationObserver.disconnect();
    scroller.removeEventListener('scroll', restoreAnchor, { capture: true });
  };
}

/** Keeps the first visible child still when the children above it change. */
export function AnchoredScrollView({ keyboardDismissMode, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);

  useLayoutEffect(() => {
    const scroller = scrollViewRef.current.getScrollableNode();
    focusUnlessTyping(scroller);
    return anchorScroller(scroller);
  }, []);

  // `keyboardDismissMode` is left out: here it blurs the find field on every scroll event.
  return (
    <ScrollView
      ref={scrollViewRef}
      role="document"
      tabIndex={0}
      style={SCROLLER_STYLE}
      {...scrollViewProps}
    />
  );
}

// Inline, to override the portal's focus ring, which would frame the whole text while it is read.
const SCROLLER_STYLE = { overflowAnchor: 'none', outlineStyle: 'none' };
