// Stands in for expo-notifications, with the reply shapes of its native modules.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

const responseListeners = new Set();

/** `permission` is the system's state, and `promptAnswer` what the user will choose when asked. */
export const pushDevice = {};

export function resetPushDevice() {
  Object.assign(pushDevice, {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    channelIds: [],
    token: `ExponentPushToken[${randomUUID()}]`,
    tokenError: null,
    lastResponse: null,
  });
}

/** Taps a notification. While the app is closed, no listener receives it. */
export function tapNotification(data) {
  pushDevice.lastResponse = { notification: { request: { content: { data } } } };
  responseListeners.forEach((listener) => listener(pushDevice.lastResponse));
}

export const AndroidImportance = { DEFAULT: 5 };

export function setNotificationHandler() {}

export async function setNotificationChannelAsync(channelId) {
  pushDevice.channelIds.push(channelId);
}

export async function getPermissionsAsync() {
  const { permission, promptCount } = pushDevice;
  const isAndroid = Platform.OS === 'android';
  return {
    // Android 13 reports "denied" before the first prompt, and allows a second prompt.
    status: isAndroid && permission === 'undetermined' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied' || (isAndroid && promptCount === 1),
  };
}

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  const hasChannel = Platform.OS !== 'android' || pushDevice.channelIds.length > 0;
  if (!granted && canAskAgain && hasChannel) {
    pushDevice.promptCount += 1;
    pushDevice.permission = pushDevice.promptAnswer;
  }
  return getPermissionsAsync();
}

export async function getExpoPushTokenAsync() {
  if (pushDevice.tokenError) throw pushDevice.tokenError;
  return { type: 'expo', data: pushDevice.token };
}

export const getLastNotificationResponse = () => pushDevice.lastResponse;

export function clearLastNotificationResponse() {
  pushDevice.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
