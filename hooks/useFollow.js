import { useMutation, useQueryClient } from '@tanstack/react-query';

import { saveFollow } from '../services/libraryService';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errors';

/** Returns `setFollowed(document, isFollowed)`. The change shows at once and is undone if it fails. */
export function useSetFollowed() {
  const queryClient = useQueryClient();

  function showFollowed(documentId, isFollowed) {
    queryClient.setQueryData(['documents'], (documents) =>
      documents?.map((entry) => (entry.id === documentId ? { ...entry, isFollowed } : entry)),
    );
  }

  const { mutate } = useMutation({
    mutationFn: saveFollow,
    // Runs quick successive changes in order.
    scope: { id: 'follow' },
    onMutate: async ({ documentId, isFollowed }) => {
      await queryClient.cancelQueries({ queryKey: ['documents'] });
      showFollowed(documentId, isFollowed);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['updates'] }),
    onError: (error, { documentId, isFollowed }) => {
      showFollowed(documentId, !isFollowed);
      showToast(getErrorMessage(error));
    },
  });
  return (document, isFollowed) => mutate({ documentId: document.id, isFollowed });
}
