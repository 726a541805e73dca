import { useMutation } from '@tanstack/react-query';

import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { useEraseNotes } from './useNotes';
import { useEraseReadingData } from './useReadingSync';

/** A mutation that deletes the account on the server, and then its data on this device. */
export function useDeleteAccount() {
  const deleteAccount = useSessionStore((state) => state.deleteAccount);
  const eraseNotes = useEraseNotes();
  const eraseReadingData = useEraseReadingData();

  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      const outcomes = await Promise.allSettled([eraseNotes(), eraseReadingData()]);
      showToast(
        outcomes.every(({ status }) => status === 'fulfilled')
          ? 'Your account is deleted'
          : 'Your account is deleted, but some of its data could not be erased from this device',
      );
    },
  });
}
