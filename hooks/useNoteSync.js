import { useEffect } from 'react';

import { startNoteSync, useNoteStore } from '../stores/noteStore';
import { useSessionStore } from '../stores/sessionStore';
import { useResume } from './useResume';

/** Keeps the signed-in account's notes loaded and in sync. Mount it once. */
export function useNoteSync() {
  const accountId = useSessionStore((state) => state.user?.id);
  const token = useSessionStore((state) => state.token);

  useEffect(() => {
    if (!token) return undefined;
    const stopNoteSync = startNoteSync(accountId, token);
    return () => {
      const { user, expiredEmail } = useSessionStore.getState();
      stopNoteSync({ isSignOut: user === null && expiredEmail === null });
    };
  }, [accountId, token]);

  useResume(useNoteStore((state) => state.requestSync));
}
