import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isOnline, subscribeToConnectivity } from '../services/connectivity';

/** Calls the stable function `onResume` when the app returns to the foreground or reconnects. */
export function useResume(onResume) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onResume();
    });
    const unsubscribe = subscribeToConnectivity(() => {
      if (isOnline()) onResume();
    });
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [onResume]);
}
