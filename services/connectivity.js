import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// The default probe calls a third-party host. Requests to the API report their own failures.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = () => onlineManager.isOnline();

/** Calls `listener(isOnline)` on each change, and returns a function that unsubscribes. */
export const subscribeToConnectivity = (listener) => onlineManager.subscribe(listener);

/** Reports the device's connection and foreground state to react-query. */
export function monitorDeviceState() {
  onlineManager.setEventListener((setOnline) =>
    // isConnected is null until the system has answered.
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
