import { useMutation, useQueryClient } from '@tanstack/react-query';

import { saveFollow } from '../services/libraryService';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errors';
import { useProfile } from './useAccount';
import { DOCUMENTS_KEY, useDocuments } from './useDocuments';
import { usePreference } from './usePreference';
import { usePushPermission } from './usePush';
import { UPDATES_KEY } from './useUpdates';

const FOLLOW_KEY = ['follow'];

/** Returns the followed documents, or undefined until the library has loaded. */
export function useFollowedDocuments() {
  return useDocuments().data?.filter(({ isFollowed }) => isFollowed);
}

/** Returns a function that shows the system's permission prompt, at most once. */
function useFirstPermissionPrompt() {
  const { data: profile } = useProfile();
  const { permission, requestPermission } = usePushPermission();
  const [hasPrompted, setHasPrompted] = usePreference('hasPromptedForPush', false);
  return () => {
    if (hasPrompted || permission !== 'undecided' || !profile?.notifyRevisions) return;
    setHasPrompted(true);
    requestPermission();
  };
}

/** Returns `setFollowed(document, isFollowed)`. The change shows at once, and is undone if it fails. */
export function useSetFollowed() {
  const queryClient = useQueryClient();
  const promptForPermission = useFirstPermissionPrompt();

  function applyFollow(documentId, isFollowed) {
    queryClient.setQueryData(DOCUMENTS_KEY, (documents) =>
      documents?.map((entry) => (entry.id === documentId ? { ...entry, isFollowed } : entry)),
    );
  }

  const { mutate } = useMutation({
    mutationKey: FOLLOW_KEY,
    mutationFn: saveFollow,
    // Runs quick successive changes in order.
    scope: { id: 'follow' },
    onMutate: async ({ documentId, isFollowed }) => {
      await queryClient.cancelQueries({ queryKey: DOCUMENTS_KEY });
      applyFollow(documentId, isFollowed);
    },
    onSuccess: (data, { code, isFollowed }) => {
      if (!isFollowed) return;
      showToast(`Following ${code}`);
      promptForPermission();
    },
    onError: (error, { documentId, code, isFollowed }) => {
      applyFollow(documentId, !isFollowed);
      showToast(
        `Could not ${isFollowed ? 'follow' : 'unfollow'} ${code}. ${getErrorMessage(error)}`,
      );
    },
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: FOLLOW_KEY }) === 1;
      if (!isLastChange) return;
      queryClient.invalidateQueries({ queryKey: DOCUMENTS_KEY });
      queryClient.invalidateQueries({ queryKey: UPDATES_KEY });
    },
  });
  return ({ id, code }, isFollowed) => mutate({ documentId: id, code, isFollowed });
}
