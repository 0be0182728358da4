import { readFileSync } from 'node:fs';
import { MIGRATIONS } from '@/services/database/migrations';
import { openHymnDatabase } from '@/services/database/open-hymn-database';
import { PREFERENCE_FORMAT_VERSION } from '@/services/preferences/preference';
import { createPreferences, loadPreferences } from '@/services/preferences/preferences';
import {
  createSampleDatabase,
  describePreferenceShapes,
  getDatabaseFixtureUrl,
  getPreferencesFixtureUrl,
} from '@/test/support/device-fixtures';
import { createMemoryStorage } from '@/test/support/memory-storage';
import { createMemoryDriver } from '@/test/support/sqlite';
import { readCopy } from '@/test/support/test-device';

function listVersions(currentVersion) {
  return Array.from({ length: currentVersion }, (_, index) => index + 1);
}

function readSchema(database) {
  return database.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

function readPreferencesFixture(version) {
  return JSON.parse(readFileSync(getPreferencesFixtureUrl(version), 'utf8'));
}

describe.each(listVersions(MIGRATIONS.length))('a version %i database', (version) => {
  test.each([
    ['schema', readSchema],
    ['content and search results', readCopy],
  ])('opens with the same %s as a new one', async (_name, readState) => {
    const driver = createMemoryDriver();
    await driver.writeFile(readFileSync(getDatabaseFixtureUrl(version)));
    const { database } = await openHymnDatabase(driver);
    const newDatabase = await createSampleDatabase(createMemoryDriver());
    expect(await readState(database)).toEqual(await readState(newDatabase));
  });
});

test('a database from a later release is replaced by an empty one', async () => {
  const driver = createMemoryDriver();
  const laterDatabase = await createSampleDatabase(driver);
  await laterDatabase.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await laterDatabase.close();
  const { database } = await openHymnDatabase(driver);
  expect(await readCopy(database)).toMatchObject({ meta: [], hymns: [] });
});

test.each(listVersions(PREFERENCE_FORMAT_VERSION))(
  'version %i preferences load with every stored value',
  async (version) => {
    const { items } = readPreferencesFixture(version);
    const preferences = createPreferences(createMemoryStorage(items));
    await loadPreferences(preferences);
    for (const [key, json] of Object.entries(items)) {
      const preference = preferences[key.replace('descant.', '')];
      expect(preference.getSnapshot()).toMatchObject(JSON.parse(json).value);
    }
  }
);

test('each preference has the shape recorded for the current format version', () => {
  const { shapes } = readPreferencesFixture(PREFERENCE_FORMAT_VERSION);
  expect(describePreferenceShapes()).toEqual(shapes);
});
