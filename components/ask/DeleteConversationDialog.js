import { useDeleteConversation } from '../../hooks/useConversations';
import { showToast } from '../../stores/toastStore';
import { ConfirmDialog } from '../modals';

/** Shows while `conversationId` is set. */
export function DeleteConversationDialog({ conversationId, onClose, onDeleted }) {
  const deletion = useDeleteConversation();

  function closeDialog() {
    deletion.reset();
    onClose();
  }

  function finishDeletion() {
    closeDialog();
    onDeleted?.();
    showToast('Conversation deleted');
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={Boolean(conversationId)}
      title="Delete this conversation?"
      message="Its questions and answers are removed from all your devices. Notes saved from it stay."
      confirmLabel="Delete"
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(conversationId, { onSuccess: finishDeletion })}
      onCancel={closeDialog}
    />
  );
}
