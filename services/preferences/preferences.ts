import { boardDraftsSchema, filterDraftsSchema, hymnDraftsSchema } from './draft-schemas';
import { createPreference, type KeyValueStorage } from './preference';
import {
  favoritesSchema,
  readingPositionSchema,
  recentsSchema,
  setlistsSchema,
  settingsSchema,
  syncStateSchema,
  undoOperationSchema,
} from './schemas';

export function createPreferences(storage: KeyValueStorage) {
  return {
    settings: createPreference(storage, 'settings', settingsSchema),
    favorites: createPreference(storage, 'favorites', favoritesSchema),
    syncState: createPreference(storage, 'syncState', syncStateSchema),
    setlists: createPreference(storage, 'setlists', setlistsSchema),
    recents: createPreference(storage, 'recents', recentsSchema),
    readingPosition: createPreference(storage, 'readingPosition', readingPositionSchema),
    undoOperation: createPreference(storage, 'undoOperation', undoOperationSchema),
    hymnDrafts: createPreference(storage, 'hymnDrafts', hymnDraftsSchema),
    filterDrafts: createPreference(storage, 'filterDrafts', filterDraftsSchema),
    boardDrafts: createPreference(storage, 'boardDrafts', boardDraftsSchema),
  };
}

export type Preferences = ReturnType<typeof createPreferences>;

/** A preference whose storage read fails keeps its default, so the app still starts. */
export async function loadPreferences(preferences: Preferences): Promise<void> {
  await Promise.allSettled(Object.values(preferences).map((preference) => preference.loadValue()));
}
