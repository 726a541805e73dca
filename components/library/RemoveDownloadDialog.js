import { ConfirmDialog } from '../modals';

/** Confirms the removal of `subject`, which cannot be undone without a connection. */
export function RemoveDownloadDialog({ isVisible, subject, onRemove, onClose }) {
  function confirmRemoval() {
    onClose();
    onRemove();
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      title={`Remove ${subject} from this device?`}
      message="You will need a connection to download again. Your notes and bookmarks stay."
      confirmLabel="Remove"
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
}
