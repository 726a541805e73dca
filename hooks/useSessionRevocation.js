import { useEffect } from 'react';

import { subscribeToConnectivity } from '../services/connectivity';
import { createSyncScheduler } from '../services/notes/syncScheduler';
import { sendPendingRevocations } from '../services/sessionRevocation';
import { useSessionStore } from '../stores/sessionStore';

/** Ends signed-out sessions on the server: at start, after a sign-out and on reconnecting. */
export function useSessionRevocation() {
  const token = useSessionStore((state) => state.token);

  useEffect(() => {
    // The scheduler retries a failure, and the user has nothing to do about one.
    const { requestSync, stop } = createSyncScheduler(sendPendingRevocations, () => {});
    const unsubscribe = subscribeToConnectivity(() => requestSync());
    requestSync();
    return () => {
      unsubscribe();
      stop();
    };
  }, [token]);
}
