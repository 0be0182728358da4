/** Does nothing on phones, where the app's files are installed with it. */
export function registerServiceWorker(): void {}
