import { createHttpClient } from '@/lib/api/http-client';
import { createObservable } from '@/lib/observable';
import type { AppServices } from './app-services';
import { openHymnDatabase } from './database/open-hymn-database';
import { createMediaPlayer } from './media/media-player';
import { createPreferences, loadPreferences } from './preferences/preferences';
import type { SavedSetlist } from './preferences/schemas';
import { createSyncService } from './sync/sync-service';

/** Opens the device's data and builds the long-lived objects that every screen shares. */
export async function startRuntime(services: AppServices) {
  const { network, serverUrl, googleAuthorizationEndpoint } = services;
  const preferences = createPreferences(services.storage);
  const [{ database, isPersistent }] = await Promise.all([
    openHymnDatabase(services.sqliteDriver),
    loadPreferences(preferences),
  ]);
  const httpClient = createHttpClient(serverUrl);
  return {
    serverUrl,
    googleAuthorizationEndpoint,
    network,
    database,
    isPersistent,
    preferences,
    httpClient,
    sync: createSyncService({ database, httpClient, preferences, network }),
    /** The list from the latest link, which the Reader can page through before it is saved. */
    sharedSetlist: createObservable<SavedSetlist | null>(null),
    media: createMediaPlayer(services.audioEngine),
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
