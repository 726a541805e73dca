import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import { colors, layout, spacing } from '../../utils/theme';
import { openExternalLink } from './openExternalLink';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;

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
  // A jump is lost if it arrives before the file has loaded.
  const loadRef = useRef({ isLoaded: false, pendingPage: null });
  const sizeRef = useRef(null);
  const targetRef = useRef(target);
  const [layoutCount, setLayoutCount] = useState(0);

  useEffect(() => {
    if (targetRef.current === target) return;
    targetRef.current = target;
    pageRef.current = target.page;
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
    (page) => {
      if (!loadRef.current.isLoaded) return;
      pageRef.current = page;
      onPageChange(page);
    },
    [onPageChange],
  );

  function handleLayout({ nativeEvent: { layout: size } }) {
    const previousSize = sizeRef.current;
    sizeRef.current = size;
    if (!previousSize) return;
    if (size.width !== previousSize.width) {
      // A new view fits the pages to the new width, and opens at the current page.
      loadRef.current = { isLoaded: false, pendingPage: null };
      setLayoutCount((count) => count + 1);
    } else if (Platform.OS === 'ios' && loadRef.current.isLoaded) {
      // On iOS, every new layout returns the view to the page of the last jump.
      pdfRef.current.setPage(pageRef.current);
    }
  }

  return (
    <View testID="pdf-frame" style={layout.fill} onLayout={handleLayout}>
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
