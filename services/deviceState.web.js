import { onlineManager } from '@tanstack/react-query';

/** react-query follows the browser's online and visibility events, but assumes an online start. */
export function monitorDeviceState() {
  onlineManager.setOnline(window.navigator.onLine);
}
