import { jest } from '@jest/globals';
import { isCorruptionError, isStorageFullError } from '@/lib/sqlite/errors';
import { insertRows } from '@/lib/sqlite/insert-rows';
import { createFakeExpoSqlite } from '@/test/support/fake-expo-sqlite';
import { createMemoryDriver } from '@/test/support/sqlite';

const fakeExpoSqlite = await createFakeExpoSqlite();
jest.unstable_mockModule('expo-sqlite', () => fakeExpoSqlite.module);
const { sqliteDriver } = await import('@/lib/sqlite/driver');

describe.each([
  ['wasm backend', createMemoryDriver()],
  ['phone driver on a fake expo-sqlite', { ...sqliteDriver, writeFile: fakeExpoSqlite.writeFile }],
])('%s', (_name, driver) => {
  let database;

  async function readValues(executor = database) {
    return (await executor.queryRows('SELECT value FROM items')).map((row) => row.value);
  }

  function insertValue(executor, value) {
    return executor.runStatement('INSERT INTO items VALUES (?)', [value]);
  }

  beforeEach(async () => {
    ({ database } = await driver.openDatabase());
    await database.executeScript('CREATE TABLE items (value)');
  });

  afterEach(() => database.deleteFile());

  test('stores each kind of value unchanged', async () => {
    const values = [null, 0, -1.5, 1_800_000_000_000, '', "'; --", 'سرود 赞美 🎵'];
    for (const value of values) await insertValue(database, value);
    expect(await readValues()).toEqual(values);
  });

  test('inserts more rows than one statement has parameters', async () => {
    const rows = Array.from({ length: 33_000 }, (_, value) => ({ value }));
    await insertRows(database, 'items', rows);
    expect(await readValues()).toHaveLength(rows.length);
  });

  test('a read during a transaction returns the last commit', async () => {
    const readDuringInsert = (value) =>
      database.runTransaction(async (transaction) => {
        await insertValue(transaction, value);
        return { inside: await readValues(transaction), outside: await readValues() };
      });
    await insertValue(database, 1);
    expect(await readDuringInsert(2)).toEqual({ inside: [1, 2], outside: [1] });
    expect(await readDuringInsert(3)).toEqual({ inside: [1, 2, 3], outside: [1, 2] });
  });

  test('a rollback does not undo a write that was requested meanwhile', async () => {
    let outsideWrite;
    const transactionResult = database.runTransaction(async (transaction) => {
      outsideWrite = insertValue(database, 'outside');
      await insertValue(transaction, 'inside');
      throw new Error('rejected');
    });
    await expect(transactionResult).rejects.toThrow('rejected');
    await outsideWrite;
    expect(await readValues()).toEqual(['outside']);
  });

  test('only a commit increases the revision', async () => {
    await Promise.allSettled([
      database.runTransaction((transaction) => insertValue(transaction, 1)),
      database.runTransaction((transaction) => transaction.runStatement('not sql')),
    ]);
    expect(database.revision.getSnapshot()).toBe(1);
  });

  test('a full disk is reported as such, although SQLite has already rolled back', async () => {
    await database.executeScript('PRAGMA max_page_count = 4');
    const error = await database
      .runTransaction((transaction) => insertValue(transaction, 'x'.repeat(500_000)))
      .catch((reason) => reason);
    expect(isStorageFullError(error)).toBe(true);
  });

  test('a file that is not a database is reported as corrupt and can be deleted', async () => {
    await database.close();
    await driver.writeFile(new Uint8Array(20_000).fill(7));
    expect(isCorruptionError(await readValues().catch((reason) => reason))).toBe(true);
    await database.deleteFile();
    expect(await database.queryRows('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});
