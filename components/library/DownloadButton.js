import { useState } from 'react';

import { useDownloadActions, useDownloadState } from '../../hooks/useDownloads';
import { IconButton } from '../buttons';
import { ProgressRing } from './ProgressRing';
import { RemoveDownloadDialog } from './RemoveDownloadDialog';

const APPEARANCES = {
  none: { icon: 'cloud-download-outline', color: 'textMuted', action: 'Download' },
  failed: { icon: 'alert-circle-outline', color: 'danger', action: 'Retry the download of' },
  outdated: { icon: 'cloud-download', color: 'warning', action: 'Update the download of' },
  downloaded: { icon: 'cloud-done', color: 'success', action: 'Remove the download of' },
};

/** Shows whether a document is available offline, and downloads, updates or removes it. */
export function DownloadButton({ document }) {
  const { status, progress } = useDownloadState(document);
  const { downloadDocument, removeDocument } = useDownloadActions();
  const [isConfirming, setIsConfirming] = useState(false);

  if (status === 'downloading') {
    return <ProgressRing label={`Downloading ${document.code}`} progress={progress} />;
  }

  const { icon, color, action } = APPEARANCES[status];
  return (
    <>
      <IconButton
        icon={icon}
        color={color}
        size={20}
        label={`${action} ${document.code}`}
        onPress={() =>
          status === 'downloaded' ? setIsConfirming(true) : downloadDocument(document)
        }
      />
      <RemoveDownloadDialog
        isVisible={isConfirming}
        subject={document.code}
        onRemove={() => removeDocument(document.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
