import { useMutation } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';

import * as accountService from '../services/accountService';
import { useSessionStore } from '../stores/sessionStore';

/** Sends a code. The result is `{email, resendAt}`, with `resendAt` in epoch milliseconds. */
export function useRequestCode() {
  return useMutation({
    mutationFn: async (email) => {
      const { resendAfterSeconds } = await accountService.requestCode(email);
      return { email, resendAt: Date.now() + resendAfterSeconds * millisecondsInSecond };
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
