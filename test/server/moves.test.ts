import { jest } from '@jest/globals';
import { planRearrange } from '@/domain/numbering';
import { applyMove } from '@/server/library/moves';
import { buildHymn, publishLibrary, publishWrite } from '@/test/support/sync-library';
import { expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const fixture = setUpTestServer(0);

beforeEach(async () => {
  for (const [id, number] of Object.entries({ A: 1, B: 2, C: 4, D: 7 })) {
    await fixture.admin.saveHymn({ ...buildHymn(number, { songbookId: 'hills' }), id });
  }
});

async function buildRearrange(id, targetNumber, songbookId = 'hills') {
  const catalog = await fixture.admin.readJson('/catalog');
  const hymns = catalog.filter((hymn) => hymn.songbookId === songbookId);
  return { type: 'rearrange', songbookId, ...planRearrange(hymns, id, targetNumber) };
}

function buildUndo({ songbookId, before, after }) {
  return { type: 'undo', songbookId, before: after, after: before };
}

function addHymnAt(number) {
  return fixture.admin.saveHymn(buildHymn(number, { songbookId: 'hills' }));
}

test('a rearrange shifts the numbers between', async () => {
  await fixture.admin.moveHymns(await buildRearrange('A', 7));
  expect(await fixture.admin.readNumbers('hills')).toEqual({ B: 1, C: 3, D: 6, A: 7 });
});

test('an undo returns hymns to the gaps that they left', async () => {
  const move = await buildRearrange('A', 7);
  await fixture.admin.moveHymns(move);
  await fixture.admin.moveHymns(buildUndo(move));
  expect(await fixture.admin.readNumbers('hills')).toEqual({ A: 1, B: 2, C: 4, D: 7 });
});

test('an undo is refused if a new hymn has filled such a gap', async () => {
  const move = await buildRearrange('A', 7);
  await fixture.admin.moveHymns(move);
  await addHymnAt(4);
  expectError(await fixture.admin.moveHymns(buildUndo(move)), 409, { code: 'stale_move' });
});

test('a rearrange is refused if a hymn was added within its range', async () => {
  const move = await buildRearrange('A', 7);
  await addHymnAt(5);
  expectError(await fixture.admin.moveHymns(move), 409, { code: 'stale_move' });
});

test('a swap across two songbooks is refused', async () => {
  await fixture.admin.transferHymn('A', 'bay');
  const move = { type: 'swap', songbookId: 'hills', before: { A: 1, B: 2 }, after: { A: 2, B: 1 } };
  expectError(await fixture.admin.moveHymns(move), 409, { code: 'stale_move' });
});

test('a transfer to an unknown songbook is refused', async () => {
  const response = await fixture.admin.transferHymn('A', 'unknown');
  expectError(response, 400, { code: 'unknown_reference', field: 'songbookId' });
});

test('moving 1,144 hymns takes as many statements as moving two', async () => {
  await publishLibrary(fixture.server.pool, 1144);

  async function countStatements(targetNumber) {
    const move = await buildRearrange('hymn-1', targetNumber, 'bay');
    const { result } = await publishWrite(fixture.server.pool, async (transaction) => {
      const query = jest.fn((sql, params) => transaction.client.query(sql, params));
      await applyMove({ ...transaction, client: { query } }, move);
      return query.mock.calls.length;
    });
    return result;
  }

  expect(await countStatements(1144)).toBe(await countStatements(1143));
  expect(await fixture.admin.readNumbers('bay')).toMatchObject({ 'hymn-2': 1, 'hymn-1': 1143 });
});
