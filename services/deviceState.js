import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// The default probe calls a third-party host. Requests to the API report their own failures.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the device's connection and foreground state to react-query. */
export function monitorDeviceState() {
  onlineManager.setEventListener((setOnline) =>
    // isConnected is null until the system has answered.
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS sends no connection event to an app in the background.
      if (state === 'active') NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}
