// Only the message of a SQLite error survives expo-sqlite's bridge and the worker boundary.
const CORRUPTION_MESSAGE =
  /corrupt|disk image is malformed|malformed database schema|not a database|unsupported file format|vtable constructor failed|invalid fts5 file format/i;
// The opfs-sahpool VFS reports an exceeded quota as an I/O error.
const STORAGE_FULL_MESSAGE = /disk is full|SQLITE_IOERR/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_MESSAGE.test(String(error));
}
