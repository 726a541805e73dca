import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useDocuments } from '../../hooks/useDocuments';
import {
  useDownloadActions,
  useDownloadBatch,
  useOfflineDocuments,
} from '../../hooks/useDownloads';
import { formatFileSize } from '../../utils/fileSize';
import { formatCount } from '../../utils/text';
import { layout } from '../../utils/theme';
import { Button, TextLink } from '../buttons';
import { AppText, Banner } from '../common';
import { ProgressRing } from '../library';
import { SheetRow } from './SheetRow';
import { StoredDocuments } from './StoredDocuments';

export function OfflineDocumentsRow() {
  const { byDocumentId, totalByteCount } = useOfflineDocuments();
  const summary = `${formatCount(byDocumentId.size, 'document')} · ${formatFileSize(totalByteCount)}`;
  return (
    <SheetRow
      icon="cloud-download-outline"
      title="Offline documents"
      subtitle={byDocumentId.size > 0 ? summary : 'Download before a flight'}
    >
      <AppText variant="caption" color="textSecondary">
        A document that you open or download stays on this device, to read and search without a
        connection.
      </AppText>
      <FollowedDownloads />
      <StoredDocuments />
    </SheetRow>
  );
}

/** Downloads the followed documents whose current revision is not on the device. */
function FollowedDownloads() {
  const isOnline = useIsOnline();
  const { data: documents = [] } = useDocuments();
  const { byDocumentId } = useOfflineDocuments();
  const { downloadDocuments, cancelDownloads } = useDownloadActions();
  const batch = useDownloadBatch();
  const followedDocuments = documents.filter(({ isFollowed }) => isFollowed);
  const missingDocuments = followedDocuments.filter(
    ({ id, currentRevision }) => byDocumentId.get(id)?.revision.id !== currentRevision.id,
  );

  if (batch) {
    const label = `Downloading ${batch.finishedCount + 1} of ${batch.totalCount}`;
    return (
      <View style={layout.row}>
        <ProgressRing label={label} progress={batch.progress} />
        <AppText variant="bodyStrong" style={layout.fill}>
          {label}
        </AppText>
        <TextLink label="Cancel" onPress={cancelDownloads} />
      </View>
    );
  }
  if (followedDocuments.length === 0) {
    return <Banner icon="star-outline" title="Follow documents to download them all at once" />;
  }
  if (missingDocuments.length === 0) {
    return (
      <Banner tone="success" icon="cloud-done" title="All followed documents are downloaded" />
    );
  }
  return (
    <Button
      icon="cloud-download-outline"
      label={
        isOnline
          ? `Download all followed (${missingDocuments.length})`
          : 'Downloads need a connection'
      }
      disabled={!isOnline}
      onPress={() => downloadDocuments(missingDocuments)}
    />
  );
}
