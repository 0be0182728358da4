// Writes the fixtures of the current format versions. See docs/sync-and-storage.md.
import { writeFile } from 'node:fs/promises';
import { MIGRATIONS } from '@/services/database/migrations';
import { PREFERENCE_FORMAT_VERSION } from '@/services/preferences/preference';
import { createPreferences } from '@/services/preferences/preferences';
import {
  createSampleDatabase,
  describePreferenceShapes,
  getDatabaseFixtureUrl,
  getPreferencesFixtureUrl,
  SAMPLE_PREFERENCES,
} from './device-fixtures';
import { createMemoryStorage } from './memory-storage';
import { createMemoryDriver } from './sqlite';

const driver = createMemoryDriver();
const database = await createSampleDatabase(driver);
// Small pages keep the file small. The page size cannot change in WAL mode.
await database.executeScript('PRAGMA journal_mode = DELETE; PRAGMA page_size = 512; VACUUM');
await writeFile(getDatabaseFixtureUrl(MIGRATIONS.length), await driver.readFile());

const storage = createMemoryStorage();
for (const [name, preference] of Object.entries(createPreferences(storage))) {
  await preference.updateValue(() => SAMPLE_PREFERENCES[name]);
}
const fixture = { items: Object.fromEntries(storage.items), shapes: describePreferenceShapes() };
await writeFile(
  getPreferencesFixtureUrl(PREFERENCE_FORMAT_VERSION),
  `${JSON.stringify(fixture, null, 2)}\n`
);
