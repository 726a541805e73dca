import { useCallback, useState } from 'react';

import { DocumentUnavailable } from './DocumentUnavailable';
import { PdfView } from './PdfView';

/** The PDF, or a way to download it again when the viewer cannot read it. */
export function PdfPane({ content, onDownloadAgain, ...viewProps }) {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  if (hasFailed) return <DocumentUnavailable failure="damaged" onRetry={onDownloadAgain} />;
  return <PdfView source={content.pdfSource} onError={handleError} {...viewProps} />;
}
