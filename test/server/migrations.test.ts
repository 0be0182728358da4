import { readdirSync, readFileSync } from 'node:fs';
import { publicationDetailSchema } from '@/domain/history-api';
import { changesSchema } from '@/domain/sync-api';
import { listAdmins } from '@/server/auth/admins';
import { readHymnChanges } from '@/server/history/hymn-changes';
import { readHistoryPage, requirePublication } from '@/server/history/publications';
import { revertPublication } from '@/server/history/revert-publication';
import { readBoards } from '@/server/library/boards';
import { readHymns } from '@/server/library/hymns';
import { migrateDatabase } from '@/server/migrate';
import { createEmptyDatabase } from '@/test/support/postgres';
import { publishWrite } from '@/test/support/sync-library';

const MIGRATION_FILES = readdirSync(new URL('../../server/migrations', import.meta.url));
const SCHEMA_VERSIONS = MIGRATION_FILES.map((_fileName, index) => index + 1);

/** Returns one line for each column, constraint, index, trigger and function. */
async function describeSchema(pool) {
  const { rows } = await pool.query(`
    SELECT concat_ws(' ', table_name, column_name, domain_name, udt_name, is_nullable,
      column_default) AS line
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL SELECT concat_ws(' ', conrelid::regclass, contypid::regtype, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
    UNION ALL SELECT prosrc FROM pg_proc WHERE pronamespace = 'public'::regnamespace`);
  // A dump regroups the parentheses of a check.
  return rows.map(({ line }) => line.replaceAll(/[()]/g, '')).sort();
}

let newDatabase, concurrentResults;

beforeAll(async () => {
  newDatabase = await createEmptyDatabase();
  concurrentResults = await Promise.all([1, 2, 3].map(() => migrateDatabase(newDatabase.pool)));
});
afterAll(() => newDatabase.drop());

test('servers that start together apply each migration once', () => {
  expect(concurrentResults.flat().map((name) => `${name}.sql`)).toEqual(MIGRATION_FILES);
});

// Each migration needs a fixture: the SQL of `pg_dump --inserts --no-owner` of a small library.
describe.each(SCHEMA_VERSIONS)('a dump of schema version %i', (schemaVersion) => {
  let database, versions;

  beforeAll(async () => {
    database = await createEmptyDatabase();
    const dumpUrl = new URL(`../fixtures/server-v${schemaVersion}.sql`, import.meta.url);
    await database.pool.query(`${readFileSync(dumpUrl, 'utf8')}\nRESET ALL`);
    await migrateDatabase(database.pool);
    const { publications } = await readHistoryPage(database.pool, {});
    versions = publications.map((publication) => publication.version);
  });
  afterAll(() => database.drop());

  test('migrates to the schema of a new database', async () => {
    expect(await describeSchema(database.pool)).toEqual(await describeSchema(newDatabase.pool));
  });

  test('keeps its admin', async () => {
    const admins = await listAdmins(database.pool);
    expect(admins).toMatchObject([{ email: 'admin@example.org', isBound: true }]);
  });

  test.each([
    ['hymns', readHymns],
    ['boards', readBoards],
  ])('holds %s in the current shape', async (listName, readList) => {
    const list = await readList(database.pool);
    expect(list).not.toHaveLength(0);
    expect(changesSchema.shape[listName].parse(list)).toEqual(list);
  });

  test('holds its history in the current shape', async () => {
    for (const version of versions) {
      const detail = {
        ...(await requirePublication(database.pool, version)),
        changes: await readHymnChanges(database.pool, version),
        nextOffset: null,
      };
      expect(publicationDetailSchema.parse(detail)).toEqual(detail);
    }
  });

  test('lets every write be taken back', async () => {
    for (const version of versions) {
      await publishWrite(database.pool, (transaction) => revertPublication(transaction, version));
    }
    expect(await readHymns(database.pool)).toEqual([]);
  });
});
