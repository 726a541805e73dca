import { useState } from 'react';

import { useDocuments } from '../../hooks/useDocuments';
import { useDownloadActions, useOfflineDocuments } from '../../hooks/useDownloads';
import { formatFileSize } from '../../utils/fileSize';
import { Button, IconButton } from '../buttons';
import { AppText } from '../common';
import { DownloadButton, RemoveDownloadDialog } from '../library';
import { DocumentList } from './DocumentList';

/** The documents on this device, each with its revision, its size and a way to remove it. */
export function StoredDocuments() {
  const { data: documents = [] } = useDocuments();
  const { byDocumentId } = useOfflineDocuments();
  const { removeDocument, removeAllDocuments } = useDownloadActions();
  const [removal, setRemoval] = useState({ isVisible: false });

  const confirmRemoval = (subject, onRemove) => setRemoval({ isVisible: true, subject, onRemove });

  function getRowProps(document) {
    const { id, code, currentRevision } = document;
    const { revision, byteCount } = byDocumentId.get(id);
    const isOutdated = revision.id !== currentRevision.id;
    return {
      subtitle: `${revision.label} · ${formatFileSize(byteCount)}`,
      children: isOutdated && (
        <AppText variant="caption" color="warning">
          {currentRevision.label} is newer
        </AppText>
      ),
      trailing: (
        <>
          {isOutdated && <DownloadButton document={document} />}
          <IconButton
            icon="trash-outline"
            label={`Remove ${code} from this device`}
            size={20}
            color="textMuted"
            onPress={() => confirmRemoval(code, () => removeDocument(id))}
          />
        </>
      ),
    };
  }

  return (
    <>
      {byDocumentId.size > 0 && (
        <>
          <DocumentList
            documents={documents.filter(({ id }) => byDocumentId.has(id))}
            getRowProps={getRowProps}
          />
          <Button
            variant="dangerGhost"
            label="Remove all downloads"
            onPress={() => confirmRemoval('all downloads', removeAllDocuments)}
          />
        </>
      )}
      <RemoveDownloadDialog
        {...removal}
        onClose={() => setRemoval({ ...removal, isVisible: false })}
      />
    </>
  );
}
