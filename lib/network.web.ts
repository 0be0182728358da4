import { createObservable, type Observable } from './observable';

/** In Chromium, NetInfo ignores the `online` and `offline` events, so it is not used here. */
export function createNetworkMonitor(): Observable<boolean> {
  const isOnline = createObservable(navigator.onLine);
  window.addEventListener('online', () => isOnline.setValue(true));
  window.addEventListener('offline', () => isOnline.setValue(false));
  return isOnline;
}
