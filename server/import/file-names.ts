/** What operating systems and Office leave beside the user's files. */
const SYSTEM_FILE = /(?:^|\/)(?:\.[^./]|~\$|__MACOSX(?:\/|$)|(?:thumbs\.db|desktop\.ini)$)/i;

export function isSystemFile(path: string): boolean {
  return SYSTEM_FILE.test(path);
}

/** Orders "2 Dawn" before "10 Dusk", as a file manager does. */
export const compareFileNames = new Intl.Collator('en', { numeric: true }).compare;
