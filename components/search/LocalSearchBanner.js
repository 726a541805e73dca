import { useOfflineDocuments } from '../../hooks/useDownloads';
import { formatCount } from '../../utils/text';
import { Banner } from '../common';

/** Says what a search without the server covers. `onRetry` is set while the device is online. */
export function LocalSearchBanner({ onRetry }) {
  const documentCount = useOfflineDocuments().byDocumentId.size;
  if (documentCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={`Searching ${formatCount(documentCount, 'downloaded document')} only`}
      message="Plain matching, without synonyms or spelling correction."
      actionLabel="Try the whole library again"
      onAction={onRetry}
    />
  );
}
