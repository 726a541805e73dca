import { onlineManager } from '@tanstack/react-query';

export const isOnline = () => onlineManager.isOnline();

/** Calls `listener(isOnline)` on each change, and returns a function that unsubscribes. */
export const subscribeToConnectivity = (listener) => onlineManager.subscribe(listener);

/** react-query follows the browser's online and visibility events, but assumes an online start. */
export function monitorDeviceState() {
  onlineManager.setOnline(window.navigator.onLine);
}
