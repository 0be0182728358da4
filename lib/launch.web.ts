/** False in a browser tab, which restores its own address. */
export function isInstalledApp(): boolean {
  return window.matchMedia('(display-mode: standalone)').matches;
}
