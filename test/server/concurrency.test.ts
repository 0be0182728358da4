import fc from 'fast-check';
import { planRearrange, planSwap } from '@/domain/numbering';
import { buildHymn } from '@/test/support/sync-library';
import { createApiClient } from '@/test/support/test-server-client';
import { setUpTestServer } from '@/test/support/test-server-fixture';

const HYMN_COUNT = 60;
const CLIENT_COUNT = 20;
const OPERATIONS_PER_CLIENT = 15;
const OPERATION_TYPES = ['edit', 'rearrange', 'swap', 'transfer', 'undo'];

const fixture = setUpTestServer(HYMN_COUNT);
/** An admin on a second server over the same database. */
let otherAdmin;

beforeAll(async () => {
  const { server } = fixture;
  otherAdmin = createApiClient(await server.startInstance(), await server.createAdminToken());
});

function planMove(type, hymn, catalog, offset) {
  const songbookHymns = catalog.filter(({ songbookId }) => songbookId === hymn.songbookId);
  const other = songbookHymns[(songbookHymns.indexOf(hymn) + offset) % songbookHymns.length];
  const plan =
    type === 'swap' ? planSwap(hymn, other) : planRearrange(songbookHymns, hymn.id, other.number);
  return { type, songbookId: hymn.songbookId, ...plan };
}

/** Runs seeded operations, and returns each one's type, response and added line. */
async function runClient(clientIndex) {
  const client = clientIndex % 2 === 0 ? fixture.admin : otherAdmin;
  const operation = fc.record({
    type: fc.constantFrom(...OPERATION_TYPES),
    hymnIndex: fc.nat(HYMN_COUNT / CLIENT_COUNT - 1),
    offset: fc.integer({ min: 1, max: 3 }),
  });
  const operations = fc.sample(operation, { seed: clientIndex, numRuns: OPERATIONS_PER_CLIENT });
  const results = [];
  let undoMove;

  for (const [operationIndex, { type, hymnIndex, offset }] of operations.entries()) {
    const catalog = await client.readJson('/catalog');
    // Only one client transfers each hymn, so that every accepted transfer changes something.
    const hymn = catalog.find(
      ({ id }) => id === `hymn-${hymnIndex * CLIENT_COUNT + clientIndex + 1}`
    );
    if (type === 'edit') {
      const loaded = await client.readJson(`/hymns/${catalog[hymnIndex + offset].id}`);
      const line = `<${clientIndex}:${operationIndex}>`;
      const response = await client.saveHymn({ ...loaded, lyrics: `${loaded.lyrics}\n${line}` });
      results.push({ type, line, ...response });
    } else if (type === 'transfer') {
      const songbookId = hymn.songbookId === 'bay' ? 'hills' : 'bay';
      results.push({ type, ...(await client.transferHymn(hymn.id, songbookId)) });
    } else if (type !== 'undo' || undoMove) {
      const move = type === 'undo' ? undoMove : planMove(type, hymn, catalog, offset);
      results.push({ type, ...(await client.moveHymns(move)) });
      undoMove = { ...move, type: 'undo', before: move.after, after: move.before };
    }
  }
  return results;
}

test('twenty clients on two servers lose no hymn, no edit and no version', async () => {
  const clients = Array.from({ length: CLIENT_COUNT }, (_, index) => runClient(index));
  const results = (await Promise.all(clients)).flat();
  const accepted = results.filter(({ status }) => status === 200);
  const hymns = await fixture.reader.readJson('/hymns');

  expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  expect(new Set(hymns.map((hymn) => `${hymn.songbookId} ${hymn.number}`)).size).toBe(HYMN_COUNT);
  expect(new Set(accepted.map(({ body }) => body.meta.version)).size).toBe(accepted.length);
  expect((await fixture.reader.readJson('/meta')).version).toBe(1 + accepted.length);
  const storedLines = hymns.flatMap((hymn) => hymn.lyrics.match(/<.*>/g) ?? []);
  expect(storedLines.sort()).toEqual(accepted.flatMap(({ line }) => line ?? []).sort());
});

test('of two admins who save the same hymn, one is shown the text of the other', async () => {
  const loaded = await fixture.admin.readJson('/hymns/hymn-1');
  const responses = await Promise.all([
    fixture.admin.saveHymn({ ...loaded, title: 'Dawn' }),
    otherAdmin.saveHymn({ ...loaded, title: 'Dusk' }),
  ]);
  const [accepted, refused] = responses.sort((left, right) => left.status - right.status);
  expect([accepted.status, refused.status]).toEqual([200, 409]);
  expect(refused.body.error.current).toEqual(accepted.body.hymn);
});

test('an edit loaded before a swap does not put the old number back', async () => {
  const [first, second] = await fixture.reader.readJson('/hymns');
  await otherAdmin.moveHymns({ type: 'swap', songbookId: 'bay', ...planSwap(first, second) });
  const { body } = await fixture.admin.saveHymn({ ...first, title: 'Dawn' });
  expect(body.error).toMatchObject({ code: 'stale_state', current: { number: 2 } });
});

test('a swap planned before an edit keeps that edit', async () => {
  const [first, second] = await fixture.reader.readJson('/hymns');
  await fixture.admin.saveHymn({ ...first, title: 'Dawn' });
  await otherAdmin.moveHymns({ type: 'swap', songbookId: 'bay', ...planSwap(first, second) });
  expect(await fixture.admin.readJson('/hymns/hymn-1')).toMatchObject({ title: 'Dawn', number: 2 });
});

test('two transfers into the same gap get different numbers', async () => {
  await fixture.admin.saveHymn({ ...buildHymn(2, { songbookId: 'hills' }), id: 'psalm' });
  const responses = await Promise.all([
    fixture.admin.transferHymn('hymn-1', 'hills'),
    otherAdmin.transferHymn('hymn-2', 'hills'),
  ]);
  expect(responses.map(({ body }) => body.number).sort()).toEqual([1, 3]);
});

test('a write through one server shows at once in the cached download of the other', async () => {
  await otherAdmin.readJson('/hymns');
  await fixture.admin.editHymn('hymn-1', { title: 'Dawn' });
  expect((await otherAdmin.readJson('/hymns'))[0].title).toBe('Dawn');
});
