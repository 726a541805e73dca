import { useCallback, useState } from 'react';

import { DocumentUnavailable } from './DocumentUnavailable';
import { PdfView } from './PdfView';

/** The PDF, or a way to download it again when the viewer cannot read it. */
export function PdfPane({ content, onRetry, ...viewProps }) {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  async function retryDownload() {
    await onRetry();
    setHasFailed(false);
  }

  if (hasFailed) return <DocumentUnavailable failure="damaged" onRetry={retryDownload} />;
  return <PdfView source={content.pdfSource} onError={handleError} {...viewProps} />;
}
