/** Returns the configured API address, or else the API on the host that serves the portal. */
export function getApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');

  const url = new URL(window.location.origin);
  url.port = process.env.EXPO_PUBLIC_API_PORT ?? url.port;
  return url.origin;
}
