import fc from 'fast-check';
import { createImportClient, formatSongbookFile } from '@/test/support/import-client';
import { buildHymn } from '@/test/support/sync-library';
import { setUpTestServer } from '@/test/support/test-server-fixture';

const STORED = buildHymn(1);
const OTHER = { title: 'Dawn', lyrics: 'Morning light\non the hill' };
const INTO_STORED_SONGBOOK = { songbookAbbr: 'SB' };

const fixture = setUpTestServer(3);
let client;

beforeAll(async () => {
  client = await createImportClient(fixture.server);
});

async function previewHymns(hymns) {
  return (await client.previewFiles(formatSongbookFile(hymns))).hymns;
}

async function importResolving(hymns, resolution) {
  const keys = (await previewHymns(hymns)).map(({ key }) => [key, resolution]);
  return client.importFiles(formatSongbookFile(hymns), { resolutions: Object.fromEntries(keys) });
}

test.each([
  ['its id', { ...OTHER, id: STORED.id, number: 9 }],
  ['its number and folded title', { ...OTHER, number: 1, title: 'ÉVENING song, 1' }],
  ['its number and first line', { ...OTHER, number: 1, lyrics: `1. ${STORED.lyrics}` }],
])('a hymn that matches by %s is updated under its id', async (_, hymn) => {
  await client.importFiles(formatSongbookFile([hymn]));
  expect(await fixture.admin.readJson(`/hymns/${STORED.id}`)).toMatchObject(hymn);
});

test('a hymn keeps the fields that its file lacks', async () => {
  const audioUrl = 'https://example.org/a.mp3';
  await fixture.admin.editHymn(STORED.id, { audioUrl });
  const lyrics = `${STORED.lyrics}\nAnd home`;
  await client.importFiles({ 'a.txt': `Hymn 1\n\n${lyrics}` }, INTO_STORED_SONGBOOK);
  expect(await fixture.admin.readJson(`/hymns/${STORED.id}`)).toMatchObject({
    ...STORED,
    audioUrl,
    lyrics,
  });
});

test('the preview names the fields that change', async () => {
  expect(await previewHymns([{ ...STORED, tune: 'HARBOR', categories: [] }])).toMatchObject([
    { status: 'changed', changedFields: ['tune', 'categories'] },
  ]);
});

describe.each([
  ['number_taken', [{ ...OTHER, number: 1 }], [1, 2, 3, 4]],
  [
    'invalid_number',
    [{ ...STORED, id: null, number: '1a', lyrics: `${STORED.lyrics}\nAmen` }],
    [1, 2, 3, 4],
  ],
  [
    'duplicate_number',
    [
      { ...OTHER, number: 7 },
      { ...OTHER, number: 7, title: 'Noon' },
    ],
    [1, 2, 3, 7, 8],
  ],
  ['duplicate_hymn', [STORED, { ...OTHER, id: STORED.id, number: 7 }], [1, 2, 3, 4]],
])('the problem %s', (code, hymns, numbersAfterAppend) => {
  test('offers to skip or append the hymn', async () => {
    expect((await previewHymns(hymns)).at(-1)).toMatchObject({
      status: 'problem',
      problems: [{ code }],
      allowedResolutions: ['skip', 'append'],
    });
  });

  test('is appended after the last number', async () => {
    await importResolving(hymns, 'append');
    expect(Object.values(await fixture.admin.readNumbers('bay'))).toEqual(numbersAfterAppend);
  });
});

test('hymns with ids can exchange numbers', async () => {
  await client.importFiles(
    formatSongbookFile([
      { ...STORED, number: 2 },
      { ...buildHymn(2), number: 1 },
    ])
  );
  expect(await fixture.admin.readNumbers('bay')).toMatchObject({ 'hymn-1': 2, 'hymn-2': 1 });
});

test('a hymn that cannot move keeps its number from another', async () => {
  const hymns = await previewHymns([
    { ...OTHER, number: 1 },
    { ...STORED, number: 3 },
  ]);
  expect(hymns.map(({ problems }) => problems[0].params.title)).toEqual([
    'Evening Song 1',
    'Evening Song 3',
  ]);
});

test('an OpenLyrics song takes its number in the target songbook', async () => {
  const song = `<song><properties><songbooks>
    <songbook name="Other" entry="7"/><songbook name="Songs of the Bay" entry="48"/>
    </songbooks></properties><lyrics><verse><lines>Light</lines></verse></lyrics></song>`;
  expect((await client.previewFiles({ song }, INTO_STORED_SONGBOOK)).hymns).toMatchObject([
    { number: 48 },
  ]);
});

describe('hymns without a number', () => {
  const files = { 'a.cho': OTHER.lyrics, 'b.cho': 'Evening calm' };

  async function previewAfterImport(laterFiles) {
    await client.importFiles(files, INTO_STORED_SONGBOOK);
    return (await client.previewFiles(laterFiles, INTO_STORED_SONGBOOK)).hymns;
  }

  test('take the next numbers, and are recognized when imported again', async () => {
    expect(await previewAfterImport(files)).toMatchObject([
      { status: 'unchanged', number: 4, title: 'Morning light' },
      { status: 'unchanged', number: 5, title: 'Evening calm' },
    ]);
  });

  test('are recognized after a later line is corrected', async () => {
    expect(await previewAfterImport({ 'a.cho': `${OTHER.lyrics}s` })).toMatchObject([
      { status: 'changed', number: 4 },
    ]);
  });

  test('are a problem once the last number is used', async () => {
    await fixture.admin.editHymn(STORED.id, { number: 99_999 });
    const { hymns } = await client.previewFiles(files, INTO_STORED_SONGBOOK);
    expect(hymns[0].problems).toMatchObject([{ code: 'songbook_full' }]);
  });
});

test.each(['append', 'skip'])(
  'repeating any import with %s changes nothing',
  async (resolution) => {
    const word = fc.constantFrom('Dawn', 'Noon', 'Dusk');
    const hymn = fc.record({
      id: fc.option(fc.constantFrom('hymn-1', 'hymn-2', 'new'), { freq: 2 }),
      number: fc.constantFrom(1, 2, 3, 4, 5, '2a'),
      title: word,
      lyrics: fc.tuple(word, word).map((lines) => lines.join('\n')),
    });
    const property = fc.asyncProperty(fc.array(hymn, { maxLength: 6 }), async (hymns) => {
      const { meta } = (await importResolving(hymns, resolution)).body;
      expect((await importResolving(hymns, resolution)).body).toMatchObject({
        meta,
        counts: { new: 0 },
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
  }
);
