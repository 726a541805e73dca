import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Document, pdfjs } from 'react-pdf';
import 'react-pdf/dist/Page/AnnotationLayer.css';
import 'react-pdf/dist/Page/TextLayer.css';

import { colors, layout } from '../../utils/theme';
import { PageScroller } from './browser/PageScroller';

pdfjs.GlobalWorkerOptions.workerSrc = `${process.env.EXPO_BASE_URL}/pdf.worker.min.mjs`;

// The portal's content security policy forbids eval.
const PDF_OPTIONS = { isEvalSupported: false };

function measurePages(pdf) {
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const { width, height } = (await pdf.getPage(index + 1)).getViewport({ scale: 1 });
      return { width, height };
    }),
  );
}

/** Shows `target.page` whenever `target` is a new object. The callbacks must be stable. */
export function PdfView({ source, onOpenPage, onError, ...scrollerProps }) {
  const [pageSizes, setPageSizes] = useState(null);
  const handleLoad = useCallback((pdf) => measurePages(pdf).then(setPageSizes, onError), [onError]);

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
        onLoadSuccess={handleLoad}
        onLoadError={onError}
        onItemClick={({ pageNumber }) => onOpenPage(pageNumber)}
      >
        {pageSizes && <PageScroller pageSizes={pageSizes} {...scrollerProps} />}
      </Document>
    </View>
  );
}
