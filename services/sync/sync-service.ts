import type { HttpClient } from '@/lib/api/http-client';
import { createObservable, type Observable } from '@/lib/observable';
import type { SqlDatabase } from '@/lib/sqlite/types';
import { createTaskQueue } from '@/lib/task-queue';
import type { Preferences } from '@/services/preferences/preferences';
import type { SyncState } from '@/services/preferences/schemas';
import { hasStoredHymns, readStoredMeta } from './library-copy';
import { pruneFavorites } from './prune-favorites';
import { getSyncErrorCode } from './sync-errors';
import { updateLibraryCopy } from './update-library-copy';

const STALE_AFTER_MS = 15 * 60 * 1000;
/** Progress is rounded to this many steps, to limit how often subscribers render. */
const PROGRESS_STEP_COUNT = 50;

export type SyncResult = 'ok' | 'offline' | 'error';

export interface LiveSyncState extends SyncState {
  /** From 0 to 1 while hymns are downloaded and written, and null otherwise. */
  progress: number | null;
}

export interface SyncService {
  state: Observable<LiveSyncState>;
  /** Increases whenever the stored copy has changed, also through another browser tab. */
  revision: Observable<number>;
  /** Never rejects. After `ok`, the copy includes every write that finished before the call. */
  syncNow(): Promise<SyncResult>;
  /** Syncs if online, and the copy is empty or the last check is at least 15 minutes old. */
  syncIfStale(): Promise<void>;
}

interface SyncDependencies {
  database: SqlDatabase;
  httpClient: HttpClient;
  preferences: Pick<Preferences, 'syncState' | 'favorites'>;
  network: Observable<boolean>;
}

export function createSyncService(dependencies: SyncDependencies): SyncService {
  const { database, httpClient, preferences, network } = dependencies;
  const state = createObservable<LiveSyncState>({
    ...preferences.syncState.getSnapshot(),
    progress: null,
  });
  const enqueueSync = createTaskQueue();
  let queuedSync: Promise<SyncResult> | undefined;
  let lastErrorAt = 0;

  function updateState(changes: Partial<LiveSyncState>): void {
    state.setValue({ ...state.getSnapshot(), ...changes });
  }

  function reportProgress(fraction: number): void {
    const progress = Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (progress !== state.getSnapshot().progress) updateState({ progress });
  }

  async function attemptSync(): Promise<Partial<SyncState> & { status: SyncResult }> {
    try {
      await updateLibraryCopy(database, httpClient, reportProgress);
      await pruneFavorites(database, preferences.favorites);
      const remoteVersion = (await readStoredMeta(database))?.version ?? 0;
      return { status: 'ok', lastError: null, lastSyncedAt: Date.now(), remoteVersion };
    } catch (error) {
      const lastError = getSyncErrorCode(error);
      const isOffline = lastError === 'unreachable' || lastError === 'timeout';
      return { status: isOffline ? 'offline' : 'error', lastError };
    }
  }

  async function runSync(): Promise<SyncResult> {
    updateState({ status: 'syncing' });
    const outcome = await attemptSync();
    if (outcome.status === 'error') lastErrorAt = Date.now();
    // The stored state is for display only, so a failure to save it does not fail the sync.
    await preferences.syncState
      .updateValue((stored) => ({ ...stored, ...outcome }))
      .catch(() => undefined);
    updateState({ ...outcome, progress: null });
    return outcome.status;
  }

  function syncNow(): Promise<SyncResult> {
    // A running sync may have read the server's version already, so callers share only a queued one.
    queuedSync ??= enqueueSync(() => {
      queuedSync = undefined;
      return runSync();
    });
    return queuedSync;
  }

  async function syncIfStale(): Promise<void> {
    const hasHymns = await hasStoredHymns(database).catch(() => false);
    const { status, lastSyncedAt } = state.getSnapshot();
    if (status === 'syncing' || !network.getSnapshot()) return;
    // The absolute value allows for a clock that was set back.
    const isRecent = (time: number) => Math.abs(Date.now() - time) < STALE_AFTER_MS;
    if (!hasHymns || ![lastSyncedAt ?? 0, lastErrorAt].some(isRecent)) await syncNow();
  }

  preferences.syncState.subscribe(() => {
    if (state.getSnapshot().status !== 'syncing') updateState(preferences.syncState.getSnapshot());
  });
  return { state, revision: database.revision, syncNow, syncIfStale };
}
