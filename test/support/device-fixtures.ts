import { z } from 'zod';
import { createHymnFormValues } from '@/domain/hymn-form';
import { openHymnDatabase } from '@/services/database/open-hymn-database';
import * as draftSchemas from '@/services/preferences/draft-schemas';
import * as preferenceSchemas from '@/services/preferences/schemas';
import { replaceLibraryCopy } from '@/services/sync/library-copy';
import { buildLibrary } from './corpus-database';

const SONGBOOK = {
  songbook: { name: 'Songs of the Bay', abbr: 'SB', language: 'English', languageTag: 'en' },
  hymns: [
    {
      number: 2,
      title: 'The Harbour Light',
      lyrics: '1. A lantern by the quiet river\nStill burns to guide the boats to shore',
      categories: ['Morning'],
      author: 'Anonymous',
      tune: 'HARBOUR',
      meter: '9.8.9.8',
      copyright: 'Public domain',
      audioUrl: 'https://example.org/harbour.mp3',
      youtubeUrl: 'https://youtu.be/abcdefghijk',
    },
    { number: 3, title: 'Señor del alba', lyrics: '¡Despierta, mar!\n\n清晨赞美' },
  ],
};
const ENTRIES = [{ hymnId: 'SB-2', title: 'The Harbour Light', verses: [1] }];
const BOARD = { id: 'board', name: 'Sunday', date: '2027-01-10', entries: ENTRIES, version: 1 };
const LIBRARY = { ...buildLibrary([SONGBOOK]), boards: [BOARD] };

function buildDrafts(values) {
  return [{ key: 'new', id: 'draft', baseVersion: 1, baseValues: values, values }];
}

/** A value other than the default for every field of every preference. */
export const SAMPLE_PREFERENCES = {
  settings: {
    fontSize: 30,
    videoMode: 'mini',
    keepAwake: false,
    theme: 'paper',
    typeface: 'sans',
    repeatChorus: true,
    language: 'es',
  },
  favorites: [{ hymnId: 'SB-2', pinnedAt: 1 }],
  syncState: { lastSyncedAt: 2, remoteVersion: 1, status: 'error', lastError: 'server_error' },
  setlists: [{ id: 'list', name: 'Sunday', entries: ENTRIES }],
  recents: { hymnIds: ['SB-3'], songbookId: 'SB' },
  readingPosition: {
    params: { id: 'SB-2', list: 'list', entry: '0' },
    scrollOffset: 80,
    savedAt: 3,
  },
  undoOperation: {
    type: 'swap',
    songbookId: 'SB',
    before: { 'SB-2': 3, 'SB-3': 2 },
    after: { 'SB-2': 2, 'SB-3': 3 },
    createdAt: 4,
  },
  hymnDrafts: buildDrafts(createHymnFormValues(LIBRARY.hymns[0])),
  filterDrafts: buildDrafts(LIBRARY.filters),
  boardDrafts: buildDrafts(BOARD),
};

export function getDatabaseFixtureUrl(version: number): URL {
  return new URL(`../fixtures/device-v${version}.db`, import.meta.url);
}

export function getPreferencesFixtureUrl(version: number): URL {
  return new URL(`../fixtures/device-v${version}-preferences.json`, import.meta.url);
}

/** Returns the JSON Schema of each preference. */
export function describePreferenceShapes() {
  return Object.fromEntries(
    Object.entries({ ...preferenceSchemas, ...draftSchemas })
      .filter(([name]) => name.endsWith('Schema'))
      .map(([name, schema]) => [name, z.toJSONSchema(schema, { io: 'input' })])
  );
}

/** Returns a database in the current format that has a value in every column. */
export async function createSampleDatabase(driver) {
  const { database } = await openHymnDatabase(driver);
  await replaceLibraryCopy(database, LIBRARY);
  return database;
}
