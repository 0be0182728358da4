/** Whether the app always starts at its home screen, so that it must restore its own state. */
export function isInstalledApp(): boolean {
  return true;
}
