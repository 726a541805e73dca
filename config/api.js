import Constants from 'expo-constants';

/** Returns the configured API address, or else the API on the computer that serves the bundle. */
export function getApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');

  const bundlerHost = Constants.expoConfig?.hostUri;
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL must be set in a release build.');
  return `http://${bundlerHost.replace(/:\d+$/, '')}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
