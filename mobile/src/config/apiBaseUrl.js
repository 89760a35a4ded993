/** Returns the server's address, which Expo inlines from the environment when it bundles the app. */
export function getApiBaseUrl() {
  const url = process.env.EXPO_PUBLIC_API_URL
  if (!url) throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the base URL of the server.')
  return url.replace(/\/$/, '')
}
