import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { colors, layout, spacing } from '../../utils/theme';
import { openExternalLink } from './openExternalLink';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;
// Both viewers report the page at their centre, which after a jump to a short page is a neighbour.
const MAX_CENTRE_PAGE_OFFSET = 1;

const renderNothing = () => null;

/** Android reloads the file when any prop changes, so this renders once, with constant props. */
const NativePdf = memo(function NativePdf({ ref, uri, getPage, ...handlers }) {
  const [initialPage] = useState(getPage);
  return (
    <Pdf
      ref={ref}
      source={{ uri }}
      page={initialPage}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      spacing={spacing.sm}
      trustAllCerts={false}
      renderActivityIndicator={renderNothing}
      onPressLink={openExternalLink}
      style={styles.pdf}
      {...handlers}
    />
  );
});

/** Shows `target.page` whenever `target` is a new object. Both callbacks must be stable. */
export function PdfView({ source, target, onPageChange, onError }) {
  const pdfRef = useRef(null);
  const pageRef = useRef(target.page);
  // Null once the user touches the view: the viewers have no scroll event.
  const jumpPageRef = useRef(target.page);
  // A jump is lost if it arrives before the file has loaded.
  const loadRef = useRef({ isLoaded: false, pendingPage: null });
  const sizeRef = useRef(null);
  const targetRef = useRef(target);
  const [layoutCount, setLayoutCount] = useState(0);

  useEffect(() => {
    if (targetRef.current === target) return;
    targetRef.current = target;
    pageRef.current = target.page;
    jumpPageRef.current = target.page;
    if (loadRef.current.isLoaded) pdfRef.current.setPage(target.page);
    else loadRef.current.pendingPage = target.page;
  }, [target]);

  const getPage = useCallback(() => pageRef.current, []);

  const handleLoad = useCallback(() => {
    const { pendingPage } = loadRef.current;
    loadRef.current = { isLoaded: true, pendingPage: null };
    if (pendingPage) pdfRef.current?.setPage(pendingPage);
  }, []);

  const handlePageChange = useCallback(
    (centrePage) => {
      if (!loadRef.current.isLoaded) return;
      const jumpPage = jumpPageRef.current;
      // A screen reader or a trackpad scrolls without a touch, so a farther page always counts.
      const isAtJump =
        jumpPage !== null && Math.abs(centrePage - jumpPage) <= MAX_CENTRE_PAGE_OFFSET;
      pageRef.current = isAtJump ? jumpPage : centrePage;
      onPageChange(pageRef.current);
    },
    [onPageChange],
  );

  function handleTouchStart() {
    jumpPageRef.current = null;
  }

  function handleLayout({ nativeEvent: { layout: size } }) {
    const previousSize = sizeRef.current;
    sizeRef.current = size;
    if (!previousSize) return;
    if (size.width !== previousSize.width) {
      // A new view fits the pages to the new width, and opens at the current page.
      loadRef.current = { isLoaded: false, pendingPage: null };
      jumpPageRef.current = pageRef.current;
      setLayoutCount((count) => count + 1);
    } else if (Platform.OS === 'ios' && loadRef.current.isLoaded) {
      // On iOS, every new layout returns the view to the page of the last jump.
      jumpPageRef.current = pageRef.current;
      pdfRef.current.setPage(pageRef.current);
    }
  }

  return (
    <View
      testID="pdf-frame"
      style={layout.fill}
      onLayout={handleLayout}
      onTouchStart={handleTouchStart}
    >
      <NativePdf
        key={layoutCount}
        ref={pdfRef}
        uri={source}
        getPage={getPage}
        onLoadComplete={handleLoad}
        onPageChanged={handlePageChange}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: colors.background },
});
