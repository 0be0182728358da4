import fc from 'fast-check';
import { planRearrange } from '@/domain/numbering';
import { startFaultProxy } from '@/test/support/fault-proxy';
import { backUpLibrary, buildHymn, publishLibrary } from '@/test/support/sync-library';
import { downloadFullCopy, readCopy, startDevice } from '@/test/support/test-device';
import { startTestServer } from '@/test/support/test-server';

const WORDS = ['lantern', 'quiet', 'river', 'Señor', '赞美', 'سرود', 'morning', 'lanterns'];
const phrase = fc.shuffledSubarray(WORDS, { minLength: 1 }).map((words) => words.join(' '));
const smallNumber = fc.integer({ min: 1, max: 8 });

let server;
let proxy;
let token;

function sendRequest(method, path, body) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  return fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
}

async function fetchJson(path) {
  return (await sendRequest('GET', path)).json();
}

async function findResource(listPath, id) {
  return (await fetchJson(listPath)).find((resource) => resource.id === id);
}

async function saveResource(listPath, id, body) {
  const baseVersion = (await findResource(listPath, id))?.version;
  return sendRequest('PUT', `${listPath}/${id}`, { ...body, baseVersion });
}

async function deleteResource(listPath, id) {
  const baseVersion = (await findResource(listPath, id))?.version;
  return sendRequest('DELETE', `${listPath}/${id}?baseVersion=${baseVersion}`);
}

/** The server refuses some generated writes, such as a duplicate number. */
const WRITES = {
  saveHymn: ({ index, fields }) =>
    saveResource('/hymns', `hymn-${index}`, buildHymn(index, fields)),
  deleteHymn: ({ index }) => deleteResource('/hymns', `hymn-${index}`),
  transferHymn: ({ index, fields }) => sendRequest('POST', `/hymns/hymn-${index}/transfer`, fields),
  async rearrangeHymns({ index, targetNumber }) {
    const hymns = (await fetchJson('/hymns')).filter((hymn) => hymn.songbookId === 'bay');
    const plan = planRearrange(hymns, `hymn-${index}`, targetNumber);
    return sendRequest('POST', '/hymns/moves', { type: 'rearrange', songbookId: 'bay', ...plan });
  },
  async renameCategory({ fields }) {
    const base = await fetchJson('/filters');
    const categories = [
      { id: 'morning', name: fields.title, order: 0 },
      ...base.categories.slice(1),
    ];
    return sendRequest('PUT', '/filters', { ...base, categories, base });
  },
  saveBoard: ({ index, fields }) =>
    saveResource('/boards', 'board', {
      name: fields.title,
      date: '2999-01-01',
      entries: [{ hymnId: `hymn-${index}`, title: fields.title, verses: null }],
    }),
  deleteBoard: () => deleteResource('/boards', 'board'),
  revertLatest: async () =>
    sendRequest('POST', `/history/${(await fetchJson('/meta')).version}/revert`),
};

const write = fc.record({
  type: fc.constantFrom(...Object.keys(WRITES)),
  index: smallNumber,
  targetNumber: smallNumber,
  fields: fc.record({
    songbookId: fc.constantFrom('bay', 'hills'),
    title: phrase,
    lyrics: phrase,
    tune: fc.option(phrase),
    categoryIds: fc.subarray(['morning', 'harvest']),
  }),
});
const rounds = fc.array(fc.array(write, { maxLength: 6 }), { minLength: 2, maxLength: 5 });

beforeAll(async () => {
  server = await startTestServer();
  proxy = await startFaultProxy(server.url);
  token = await server.createAdminToken();
});

afterAll(async () => {
  proxy.stop();
  await server.stop();
});

test('any run of writes and syncs gives the copy and search results of a full download', async () => {
  await publishLibrary(server.pool, 6);
  const restoreLibrary = await backUpLibrary(server.pool);
  const acceptedTypes = new Set();

  const property = fc.asyncProperty(rounds, async (writeLists) => {
    await restoreLibrary();
    const { database, sync } = await startDevice(proxy.url);
    await sync.syncNow();
    proxy.takeReplies();
    for (const writes of writeLists) {
      for (const { type, ...parameters } of writes) {
        if ((await WRITES[type](parameters)).ok) acceptedTypes.add(type);
      }
      await sync.syncNow();
      expect(await readCopy(database)).toEqual(await downloadFullCopy(server.url));
    }
    expect(proxy.takeReplies().map((reply) => reply.path)).not.toContain('/hymns');
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
  expect([...acceptedTypes].sort()).toEqual(Object.keys(WRITES).sort());
});
