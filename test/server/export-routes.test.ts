import { EXPORT_FORMATS } from '@/domain/import-api';
import { readSongbookFiles } from '@/server/export/songbook-files';
import { publishImport } from '@/server/import/run-import';
import { createImportClient, formatSongbookFile } from '@/test/support/import-client';
import { createInput, createSettings } from '@/test/support/import-files';
import { createTestDatabase } from '@/test/support/postgres';
import { expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const FULL_HYMN = {
  number: 7,
  title: '=Luz & <mar>',
  lyrics: '1. Luz del día\n  sobre el mar\n\nCoro:\nCantad',
  categories: ['Mar; Sol', 'Morning'],
  author: 'Traditional',
  tune: 'HARBOR',
  meter: '8.7.8.7',
  copyright: 'Public Domain',
  audioUrl: 'https://example.org/a.mp3',
  youtubeUrl: 'https://youtu.be/abcdefghijk',
};

const fixture = setUpTestServer(2);
let client;

beforeAll(async () => {
  client = await createImportClient(fixture.server);
});
beforeEach(() => {
  const songbook = {
    name: 'Cantos del Mar',
    abbr: 'CM',
    language: 'Castellano',
    languageTag: 'es',
  };
  const hymns = [FULL_HYMN, { ...FULL_HYMN, number: 8, language: 'English' }];
  return client.importFiles(formatSongbookFile(hymns, songbook));
});

async function readFilledSongbooks(pool) {
  return (await readSongbookFiles(pool, () => true)).filter(({ hymns }) => hymns.length > 0);
}

describe.each(EXPORT_FORMATS)('an export as %s', (format) => {
  test('changes nothing when it is imported', async () => {
    const meta = await fixture.reader.readJson('/meta');
    const { body } = await client.importFiles(await client.exportFiles(`format=${format}`));
    expect(body).toMatchObject({ meta, counts: { unchanged: 4 } });
  });

  test('gives an empty server the same hymns under the same ids', async () => {
    const files = Object.entries(await client.exportFiles(`format=${format}`));
    const inputs = files.map(([name, content]) => createInput(name, content));
    const { pool, drop } = await createTestDatabase();
    try {
      await publishImport(pool, inputs, createSettings(), { adminId: null });
      expect(await readFilledSongbooks(pool)).toEqual(
        await readFilledSongbooks(fixture.server.pool)
      );
    } finally {
      await drop();
    }
  });
});

test.each([
  ['format=json&songbookId=bay', 'songbook-SB.json'],
  ['format=csv&songbookId=bay', 'songbook-SB.csv'],
  ['format=openlyrics&songbookId=bay', 'descant-openlyrics.zip'],
  ['format=json', 'descant-json.zip'],
])('%s downloads %s', async (query, fileName) => {
  expect(Object.keys(await client.exportFiles(query))).toEqual([fileName]);
});

test.each([
  ['songbookId=unknown', 404, 'not_found'],
  ['format=pdf', 400, 'invalid_value'],
])('%s answers %d', async (query, status, code) => {
  expectError(await fixture.admin.sendRequest('GET', `/exports?${query}`), status, { code });
});
