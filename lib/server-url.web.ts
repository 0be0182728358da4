/** Returns the server's origin, which also serves the web app. */
export function getServerUrl(): string {
  return window.location.origin;
}
