import { useMutation } from '@tanstack/react-query';

import * as accountService from '../services/accountService';
import { useSessionStore } from '../stores/sessionStore';

const MS_PER_SECOND = 1000;

/** Sends a code. The result is `{email, resendAt}`, with `resendAt` in epoch milliseconds. */
export function useRequestCode() {
  return useMutation({
    mutationFn: async (email) => {
      const { resendAfterSeconds } = await accountService.requestCode(email);
      return { email, resendAt: Date.now() + resendAfterSeconds * MS_PER_SECOND };
    },
  });
}

export function useVerifyCode() {
  const signIn = useSessionStore((state) => state.signIn);
  return useMutation({ mutationFn: signIn });
}

export function useAcceptNotice() {
  const updateUser = useSessionStore((state) => state.updateUser);
  return useMutation({ mutationFn: async () => updateUser(await accountService.acceptNotice()) });
}
