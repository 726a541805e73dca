import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Page } from 'react-pdf';

import { findRanges } from '../../../utils/plainMatching';
import { splitTextByRanges } from '../../../utils/text';
import { colors } from '../../../utils/theme';
import { findTextElement } from './textLayer';

// Mobile Safari draws nothing on a canvas above 16.7 million pixels.
const MAX_CANVAS_PIXEL_COUNT = 16_000_000;

/** Returns HTML in which the PDF's text stays text. */
function markMatches(text, pattern) {
  const line = document.createElement('span');
  for (const segment of splitTextByRanges(text, findRanges(text, pattern), [])) {
    const mark = document.createElement('mark');
    Object.assign(mark.style, {
      color: colors.transparent,
      background: colors.warning,
      opacity: 0.5,
    });
    mark.textContent = segment.text;
    line.append(segment.isHighlighted ? mark : segment.text);
  }
  return line.innerHTML;
}

/** With `target`, passes the element that holds its excerpt to `onTargetFound`. */
export const PdfPage = memo(function PdfPage({
  page,
  frame,
  pattern,
  target,
  onTargetFound,
  onDrawn,
}) {
  const pageRef = useRef(null);
  const [textLayerCount, setTextLayerCount] = useState(0);
  const countTextLayer = useCallback(() => setTextLayerCount((count) => count + 1), []);

  useEffect(() => {
    const element = target?.excerpt && findTextElement(pageRef.current, target.excerpt);
    if (element) onTargetFound(target, element);
  }, [target, textLayerCount, onTargetFound]);

  const renderText = useCallback(({ str }) => markMatches(str, pattern), [pattern]);
  const maxPixelRatio = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (frame.width * frame.height));

  return (
    <div ref={pageRef} style={{ ...PAGE_STYLE, ...frame }}>
      <Page
        pageNumber={page}
        width={frame.width}
        devicePixelRatio={Math.min(window.devicePixelRatio, maxPixelRatio)}
        loading={null}
        onRenderSuccess={onDrawn}
        onRenderTextLayerSuccess={countTextLayer}
        customTextRenderer={pattern ? renderText : undefined}
      />
    </div>
  );
});

const PAGE_STYLE = {
  position: 'absolute',
  insetInline: 0,
  marginInline: 'auto',
  overflow: 'hidden',
  background: 'white',
};
