import { useMemo } from 'react';

import { createQueryCache } from '../services/queryCache';
import { useSessionStore } from '../stores/sessionStore';

/** Returns the props of a PersistQueryClientProvider that holds this account's data only. */
export function useAccountQueryCache(userId) {
  return useMemo(
    () => createQueryCache(userId, () => useSessionStore.getState().user?.id === userId),
    [userId],
  );
}
