// Expo's push service delivers to phones only. The portal learns of a revision from the live socket.

export const usePushPermission = () => ({ permission: 'unsupported' });

export const usePushRegistration = () => ({ isError: false });

export function useNotificationTaps() {}
