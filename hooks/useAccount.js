import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as accountService from '../services/accountService';
import { useSessionStore } from '../stores/sessionStore';

const PROFILE_KEY = ['profile'];
export const QUOTA_KEY = ['quota'];
const QUOTA_POLL_INTERVAL_MS = 60_000;

/** The user's profile. Until the server has answered, `data` is the one stored with the session. */
export function useProfile() {
  const user = useSessionStore((state) => state.user);
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: accountService.fetchProfile,
    initialData: user ?? undefined,
    initialDataUpdatedAt: 0,
  });
}

/** Changes `notifyRevisions` or `scopes`. The change shows at once and is undone if it fails. */
export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PROFILE_KEY,
    mutationFn: accountService.updateProfile,
    // Runs quick successive changes in order.
    scope: { id: 'profile' },
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      const previousProfile = queryClient.getQueryData(PROFILE_KEY);
      queryClient.setQueryData(PROFILE_KEY, { ...previousProfile, ...changes });
      return { previousProfile };
    },
    onError: (error, changes, { previousProfile }) =>
      queryClient.setQueryData(PROFILE_KEY, previousProfile),
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: PROFILE_KEY }) === 1;
      if (isLastChange) queryClient.invalidateQueries({ queryKey: PROFILE_KEY });
    },
  });
}

/** `{limit, remaining, resetAt}`. At the limit it polls, so that asking reopens by itself. */
export function useQuota() {
  return useQuery({
    queryKey: QUOTA_KEY,
    queryFn: accountService.fetchQuota,
    refetchInterval: ({ state }) => state.data?.remaining === 0 && QUOTA_POLL_INTERVAL_MS,
  });
}
