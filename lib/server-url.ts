/** Returns the server's origin, which phone builds take from `EXPO_PUBLIC_API_URL`. */
export function getServerUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built.');
  return new URL(apiUrl).origin;
}
