import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { findFrameIndex, layOutPages } from '../../../utils/pageLayout';
import { focusUnlessTyping } from './focus';
import { PdfPage } from './PdfPage';
import { DEFAULT_ZOOM, stepZoom, ZoomControls } from './ZoomControls';

const OVERSCAN_PAGE_COUNT = 1;
// The current page is the one at this share of the viewport's or the page's height from the top.
const READING_LINE_RATIO = 0.4;
const LOWEST_TARGET_RATIO = 0.7;

function useViewportSize(scrollerRef) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      // A screen below the top of the stack has no size.
      if (contentRect.width > 0) setSize({ width: contentRect.width, height: contentRect.height });
    });
    observer.observe(scrollerRef.current);
    return () => observer.disconnect();
  }, [scrollerRef]);
  return size;
}

/** Scrolls through all pages, and renders only those in and next to the viewport. */
export function PageScroller({
  pageSizes,
  target,
  pattern,
  hasDrawnPage,
  onPageDrawn,
  onPageChange,
}) {
  const scrollerRef = useRef(null);
  const viewport = useViewportSize(scrollerRef);
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);
  const frames = useMemo(
    () => layOutPages(pageSizes, viewport.width, zoom),
    [pageSizes, viewport.width, zoom],
  );
  // The point at the viewport's top, which a new zoom or width must keep there.
  const anchorRef = useRef({ index: target.page - 1, ratio: 0 });
  const [range, setRange] = useState({ first: target.page - 1, last: target.page - 1 });

  function handleScroll() {
    const { scrollTop, clientHeight } = scrollerRef.current;
    if (clientHeight === 0) return;
    const first = findFrameIndex(frames, scrollTop);
    const last = findFrameIndex(frames, scrollTop + clientHeight);
    const { top, height } = frames[first];
    anchorRef.current = { index: first, ratio: (scrollTop - top) / height };
    setRange((current) =>
      current.first === first && current.last === last ? current : { first, last },
    );
    const readingLine = scrollTop + Math.min(clientHeight, height) * READING_LINE_RATIO;
    onPageChange(findFrameIndex(frames, readingLine) + 1);
  }

  const scrollToAnchor = useEffectEvent(() => {
    if (viewport.width === 0) return;
    const scroller = scrollerRef.current;
    const { top, height } = frames[anchorRef.current.index];
    scroller.scrollTo(
      (scroller.scrollWidth - scroller.clientWidth) / 2,
      top + anchorRef.current.ratio * height,
    );
    handleScroll();
  });

  useLayoutEffect(() => {
    anchorRef.current = { index: target.page - 1, ratio: 0 };
  }, [target]);
  useLayoutEffect(() => scrollToAnchor(), [target, frames, viewport.height]);

  // A page is taller than a wide window, so a rule near its foot would stay out of view.
  const revealedTargetRef = useRef(null);
  const revealTarget = useCallback((foundTarget, element) => {
    if (revealedTargetRef.current === foundTarget) return;
    revealedTargetRef.current = foundTarget;
    const scroller = scrollerRef.current;
    const offset = element.getBoundingClientRect().top - scroller.getBoundingClientRect().top;
    if (offset > scroller.clientHeight * LOWEST_TARGET_RATIO) {
      scroller.scrollBy(0, offset - scroller.clientHeight * READING_LINE_RATIO);
      // Moves the anchor now, because new page sizes may arrive before the browser's own event.
      scroller.dispatchEvent(new Event('scroll'));
    }
  }, []);

  useEffect(() => focusUnlessTyping(scrollerRef.current), []);

  function handleKeyDown(event) {
    const scroller = scrollerRef.current;
    const turnPage = (offset) =>
      scroller.scrollTo({ top: frames[anchorRef.current.index + offset]?.top });
    const actions = {
      '+': () => setZoom(stepZoom(zoom, 1)),
      '=': () => setZoom(stepZoom(zoom, 1)),
      '-': () => setZoom(stepZoom(zoom, -1)),
      0: () => setZoom(DEFAULT_ZOOM),
      // While the pages are wider than the viewport, these keys scroll sideways.
      ...(scroller.scrollWidth <= scroller.clientWidth && {
        ArrowRight: () => turnPage(1),
        ArrowLeft: () => turnPage(-1),
      }),
    };
    if (!actions[event.key] || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    actions[event.key]();
  }

  // The worker draws one page at a time, and the visible one must be first.
  const overscanCount = hasDrawnPage ? OVERSCAN_PAGE_COUNT : 0;
  const firstIndex = Math.max(range.first - overscanCount, 0);
  const shownFrames =
    viewport.width > 0 ? frames.slice(firstIndex, range.last + overscanCount + 1) : [];
  const contentStyle = {
    position: 'relative',
    minWidth: Math.max(...frames.map(({ width }) => width)),
    // Lets the last page reach the top, where a jump puts it.
    height: frames.at(-1).top + Math.max(frames.at(-1).height, viewport.height),
  };

  return (
    <>
      <div
        ref={scrollerRef}
        role="document"
        aria-label="PDF pages"
        tabIndex={0}
        style={SCROLLER_STYLE}
        onScroll={handleScroll}
        onKeyDown={handleKeyDown}
      >
        <div style={contentStyle}>
          {shownFrames.map((frame, offset) => (
            <PdfPage
              key={firstIndex + offset}
              page={firstIndex + offset + 1}
              frame={frame}
              pattern={pattern}
              target={firstIndex + offset + 1 === target.page ? target : undefined}
              onTargetFound={revealTarget}
              onDrawn={onPageDrawn}
            />
          ))}
        </div>
      </div>
      <ZoomControls zoom={zoom} onChange={setZoom} />
    </>
  );
}

const SCROLLER_STYLE = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  overflowX: 'auto',
  overflowY: 'scroll',
  overflowAnchor: 'none',
  outline: 'none',
};
