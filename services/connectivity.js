import { onlineManager } from '@tanstack/react-query';

export const isOnline = () => onlineManager.isOnline();

/** Calls `listener(isOnline)` on each change, and returns a function that unsubscribes. */
export const subscribeToConnectivity = (listener) => onlineManager.subscribe(listener);
