import { useEffect, useMemo } from 'react';

import { createQueryCache } from '../services/queryCache';
import { useSessionStore } from '../stores/sessionStore';

/** Returns the props of a PersistQueryClientProvider that holds this account's data only. */
export function useAccountQueryCache(userId) {
  const queryCache = useMemo(
    () => createQueryCache(userId, () => useSessionStore.getState().user?.id === userId),
    [userId],
  );

  useEffect(
    // Deferred until the screens have unsubscribed, since that starts each query's eviction timer.
    () => () => setTimeout(() => queryCache.client.clear()),
    [queryCache],
  );

  return queryCache;
}
