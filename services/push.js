import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { httpClient } from './httpClient';

// The server's messages and `defaultChannel` in app.json name the same channel.
const CHANNEL_ID = 'revisions';

/** @typedef {'granted' | 'undecided' | 'denied'} PushPermission */

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// `status` cannot decide this: Android 13 reports "denied" before it has ever asked.
function toPushPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Revisions',
    description: 'New revisions of the documents that you follow',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** @returns {Promise<PushPermission>} */
export async function getPermission() {
  return toPushPermission(await Notifications.getPermissionsAsync());
}

/** @returns {Promise<PushPermission>} */
export async function requestPermission() {
  // Android shows the prompt only once the app has a channel.
  await createChannel();
  return toPushPermission(await Notifications.requestPermissionsAsync());
}

export function openSystemSettings() {
  return Linking.openSettings();
}

/** Binds this device's push token to the session. Needs the EAS project id and a connection. */
export async function registerDevice() {
  await createChannel();
  const { data: token } = await Notifications.getExpoPushTokenAsync();
  await httpClient.post('/me/push-token', { token });
  return token;
}

/**
 * Calls `onTap` with the data of each tapped notification, first with that of a tap that no
 * subscriber has handled, such as the one that started the app. Returns the unsubscribe function.
 */
export function subscribeToTaps(onTap) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    onTap(notification.request.content.data);
  }

  const unhandledResponse = Notifications.getLastNotificationResponse();
  if (unhandledResponse) handleResponse(unhandledResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
