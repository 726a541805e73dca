import { useSyncExternalStore } from 'react';

import { isOnline, subscribeToConnectivity } from '../services/connectivity';

export function useIsOnline() {
  return useSyncExternalStore(subscribeToConnectivity, isOnline);
}
