import type { HttpClient } from '@/lib/api/http-client';
import { fetchChanges, fetchLibrary, fetchMeta } from '@/lib/api/library-api';
import type { SqlDatabase } from '@/lib/sqlite/types';
import {
  hasStoredHymns,
  isSameVersion,
  patchLibraryCopy,
  readStoredMeta,
  replaceLibraryCopy,
} from './library-copy';
import { SyncError } from './sync-errors';

const MAX_ATTEMPTS = 3;

type ProgressHandler = (fraction: number) => void;

/** Returns false if a concurrent change, on the server or the device, invalidated the download. */
async function attemptUpdate(
  database: SqlDatabase,
  httpClient: HttpClient,
  onProgress: ProgressHandler
): Promise<boolean> {
  const serverMeta = await fetchMeta(httpClient);
  const storedMeta = await readStoredMeta(database);
  if (isSameVersion(storedMeta, serverMeta)) return true;

  const changes = storedMeta && (await fetchChanges(httpClient, storedMeta));
  if (changes) return patchLibraryCopy(database, storedMeta, changes, onProgress);

  const library = await fetchLibrary(httpClient, (fraction) => onProgress(fraction / 2));
  if (!library) return false;
  if (library.meta.version > 0) {
    await replaceLibraryCopy(database, library, (fraction) => onProgress((1 + fraction) / 2));
  } else if (await hasStoredHymns(database)) {
    throw new SyncError('server_empty');
  }
  return true;
}

/**
 * Brings the stored copy to the server's version, or rejects and leaves it unchanged. Nothing is
 * stored from a server that has never published.
 */
export async function updateLibraryCopy(
  database: SqlDatabase,
  httpClient: HttpClient,
  onProgress: ProgressHandler
): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    if (await attemptUpdate(database, httpClient, onProgress)) return;
  }
  throw new SyncError('library_changed');
}
