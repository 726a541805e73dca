import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Document, pdfjs } from 'react-pdf';
import 'react-pdf/dist/Page/AnnotationLayer.css';
import 'react-pdf/dist/Page/TextLayer.css';

import { colors, layout } from '../../utils/theme';
import { PageScroller } from './browser/PageScroller';
import { usePageSizes } from './browser/usePageSizes';

pdfjs.GlobalWorkerOptions.workerSrc = `${process.env.EXPO_BASE_URL}/pdf.worker.min.mjs`;

const PDF_OPTIONS = {
  // The portal's content security policy forbids eval.
  isEvalSupported: false,
  // One worker, started with the portal: its script could not be fetched later without a connection.
  worker: new pdfjs.PDFWorker(),
};

/** Shows `target.page` whenever `target` is a new object. The callbacks must be stable. */
export function PdfView({ source, target, onOpenPage, onError, ...scrollerProps }) {
  const [pdf, setPdf] = useState(null);
  const [initialPage] = useState(target.page);
  const [hasDrawnPage, setHasDrawnPage] = useState(false);
  const pageSizes = usePageSizes(pdf, { initialPage, hasDrawnPage, onError });
  const handlePageDrawn = useCallback(() => setHasDrawnPage(true), []);

  return (
    <View style={layout.fill}>
      {!pageSizes && (
        <ActivityIndicator
          aria-label="Opening the PDF"
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Document
        file={source}
        options={PDF_OPTIONS}
        loading={null}
        error={null}
        externalLinkTarget="_blank"
        onLoadSuccess={setPdf}
        onLoadError={onError}
        onItemClick={({ pageNumber }) => onOpenPage(pageNumber)}
      >
        {pageSizes && (
          <PageScroller
            {...{ pageSizes, target, hasDrawnPage, ...scrollerProps }}
            onPageDrawn={handlePageDrawn}
          />
        )}
      </Document>
    </View>
  );
}
