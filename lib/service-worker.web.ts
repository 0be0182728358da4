/** Installs the service worker that `scripts/build-web.ts` generates, so the app opens offline. */
export function registerServiceWorker(): void {
  // The API is missing on insecure origins, and refuses where storage is blocked.
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch((error) => console.warn('Service worker registration failed.', error));
}
