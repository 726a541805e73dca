import { create } from 'zustand';

/** `hostIds` lists the mounted ToastHosts. The last is in the topmost modal and shows the toast. */
export const useToastStore = create(() => ({ toast: null, hostIds: [] }));

/** @param {{actionLabel?: string, onAction?: () => void}} [action] */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, ...action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Returns a function that unregisters the host. */
export function registerToastHost(hostId) {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
