// Only the message of a SQLite error survives expo-sqlite's bridge and the worker boundary.
const CORRUPTION_MESSAGES = [
  'SQLITE_CORRUPT',
  'database disk image is malformed',
  'malformed database schema',
  'file is not a database',
  'unsupported file format',
  'vtable constructor failed',
  'invalid fts5 file format',
  'fts5: corrupt',
];
// The opfs-sahpool VFS reports an exceeded quota as an I/O error.
const STORAGE_FULL_MESSAGES = ['database or disk is full', 'SQLITE_IOERR'];

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGES.some((message) => String(error).includes(message));
}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_MESSAGES.some((message) => String(error).includes(message));
}
