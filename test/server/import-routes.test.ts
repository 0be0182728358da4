import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { MAX_FILTER_ENTRIES } from '@/domain/filters';
import { importPreviewSchema, importResultSchema, MAX_UPLOAD_BYTES } from '@/domain/import-api';
import { createApp } from '@/server/app';
import { createImportClient, formatSongbookFile } from '@/test/support/import-client';
import { expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const DAWN = { number: 12, title: 'Dawn', lyrics: 'Morning light', categories: ['MORNING', 'Sea'] };
const NEW_SONGBOOK = { name: 'Cantos del Mar', abbr: 'CM', language: 'Spanish' };

const fixture = setUpTestServer();
let client;

beforeAll(async () => {
  client = await createImportClient(fixture.server);
});

async function readVersion() {
  return (await fixture.reader.readJson('/meta')).version;
}

describe('POST /imports/preview', () => {
  test('describes each hymn and the filter entries to create', async () => {
    const preview = await client.previewFiles(formatSongbookFile([DAWN], NEW_SONGBOOK));
    expect(importPreviewSchema.parse(preview)).toMatchObject({
      hymns: [{ ...DAWN, status: 'new', songbookAbbr: 'CM', languageTag: 'es' }],
      newFilters: { songbooks: [{ abbr: 'CM' }], languages: ['Spanish'], categories: ['Sea'] },
    });
  });

  test('lists every hymn of a book that is sent in several chunks', async () => {
    const hymns = Array.from({ length: 250 }, (_, index) => ({ ...DAWN, number: index + 1 }));
    expect(await client.previewFiles(formatSongbookFile(hymns))).toMatchObject({ hymns });
  });

  test('answers after an earlier upload is cut off', async () => {
    const stalledUpload = sendRequest(`${fixture.server.url}/imports/preview`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await fixture.server.createAdminToken()}`,
        'Content-Type': 'multipart/form-data; boundary=part',
        'Content-Length': 1000,
        Expect: '100-continue',
      },
    });
    await once(stalledUpload, 'continue');
    const preview = client.previewFiles(formatSongbookFile([DAWN]));
    await readVersion();
    await once(stalledUpload.destroy(), 'error');
    expect(await preview).toMatchObject({ counts: { new: 1 } });
  });

  test('publishes nothing', async () => {
    await client.previewFiles(formatSongbookFile([DAWN]));
    expect(await readVersion()).toBe(1);
  });

  test('reports a missing songbook once for the file', async () => {
    const preview = await client.previewFiles({ 'a.csv': 'Title,Lyrics\nDawn,Light\nDusk,Calm' });
    expect(preview).toMatchObject({
      unresolvedCount: 1,
      files: [{ problems: [{ code: 'missing_songbook' }] }],
    });
  });

  test('notes that no language was given', async () => {
    const { files } = await client.previewFiles({ 'a.cho': 'Light' }, { songbookAbbr: 'NEW' });
    expect(files[0].notes).toMatchObject([{ code: 'language_unspecified' }]);
  });

  test("takes a number from a phone's percent-encoded file name", async () => {
    const { hymns } = await client.previewFiles(
      { '12%20Dawn.cho': 'Light' },
      { songbookAbbr: 'SB' }
    );
    expect(hymns).toMatchObject([{ fileName: '12 Dawn.cho', number: 12 }]);
  });

  test.each([
    [{ lyrics: ' ' }, 'missing_field', 'lyrics'],
    [{ number: undefined }, 'missing_field', 'number'],
    [{ title: 'a'.repeat(201) }, 'field_too_long', 'title'],
    [{ title: 7 }, 'invalid_field', 'title'],
    [{ lyrics: 'a\0b' }, 'invalid_field', 'lyrics'],
    [{ author: '\ud800' }, 'invalid_field', 'author'],
    [{ id: 'a/b' }, 'invalid_field', 'id'],
    [{ audioUrl: 'https://example.org/a.txt' }, 'invalid_field', 'audioUrl'],
  ])('reports %j as %s', async (fields, code, field) => {
    const { hymns } = await client.previewFiles(formatSongbookFile([{ ...DAWN, ...fields }]));
    expect(hymns).toMatchObject([
      { problems: [{ code, params: { field } }], allowedResolutions: ['skip'] },
    ]);
  });

  test('refuses more categories than a filter list holds', async () => {
    const hymns = Array.from({ length: MAX_FILTER_ENTRIES / 100 }, (_, hymnIndex) => ({
      ...DAWN,
      number: 10 + hymnIndex,
      categories: Array.from({ length: 100 }, (_, index) => `${hymnIndex}-${index}`),
    }));
    const { files } = await client.previewFiles(formatSongbookFile(hymns));
    expect(files).toMatchObject([
      { problems: [{ code: 'too_many_filters' }], allowedResolutions: [] },
    ]);
  });

  test.each([
    ['no file', {}, {}],
    ['options that are not JSON', { 'a.cho': 'Light' }, '{'],
    ['an overlong abbreviation', { 'a.cho': 'Light' }, { songbookAbbr: 'ABCDEFGHI' }],
  ])('answers 400 for %s', async (_, files, options) => {
    expectError(await client.uploadFiles('/imports/preview', files, options), 400, {
      code: 'invalid_value',
    });
  });

  test('delivers its 413 to a client that sends a whole oversized upload', async () => {
    const files = { 'scan.pdf': Buffer.alloc(2 * MAX_UPLOAD_BYTES) };
    expectError(await client.uploadFiles('/imports/preview', files, {}), 413, {
      code: 'body_too_large',
    });
  });

  test('answers 413 from the declared length of an oversized upload', async () => {
    const response = await createApp(fixture.server.services).request('/imports/preview', {
      method: 'POST',
      body: 'x',
      headers: {
        Authorization: `Bearer ${await fixture.server.createAdminToken()}`,
        'Content-Length': String(2 * MAX_UPLOAD_BYTES),
      },
    });
    expect(response.status).toBe(413);
  });
});

describe('POST /imports', () => {
  test('publishes several files as one version', async () => {
    const { body } = await client.importFiles(
      { 'a.cho': 'Dawn', 'b.cho': 'Dusk' },
      { songbookAbbr: 'sb' }
    );
    expect(importResultSchema.parse(body)).toMatchObject({
      meta: { version: 2 },
      counts: { new: 2 },
    });
  });

  test('publishes nothing if nothing changed', async () => {
    await client.importFiles(formatSongbookFile([DAWN], NEW_SONGBOOK));
    const { body } = await client.importFiles(formatSongbookFile([DAWN], NEW_SONGBOOK));
    expect(body).toMatchObject({ meta: { version: 2 }, counts: { unchanged: 1 } });
  });

  test('writes nothing while a problem is unresolved', async () => {
    const response = await client.importFiles(
      formatSongbookFile([DAWN, { ...DAWN, number: '12a' }])
    );
    expectError(response, 422, { code: 'import_rejected' });
    expect(await readVersion()).toBe(1);
  });

  test('leaves out a file that the admin skips', async () => {
    const files = { 'scan.pdf': '%PDF-1.7', ...formatSongbookFile([DAWN]) };
    const [{ key }] = (await client.previewFiles(files)).files;
    const { body } = await client.importFiles(files, { resolutions: { [key]: 'skip' } });
    expect(body.counts.new).toBe(1);
  });

  test('creates no filter entry for a skipped hymn', async () => {
    const files = formatSongbookFile([{ ...DAWN, number: '12a' }], NEW_SONGBOOK);
    const [{ key }] = (await client.previewFiles(files)).hymns;
    const { body } = await client.importFiles(files, { resolutions: { [key]: 'skip' } });
    expect(body).toMatchObject({ meta: { version: 1 }, counts: { skipped: 1 } });
  });

  test('answers 409 if the library changed after the preview', async () => {
    const files = formatSongbookFile([DAWN]);
    const { baseVersion } = await client.previewFiles(files);
    await fixture.admin.editHymn('hymn-1', { title: 'Edited' });
    expectError(await client.uploadFiles('/imports', files, { baseVersion }), 409, {
      code: 'stale_state',
    });
  });

  test('can be taken back as a whole', async () => {
    const hymns = await fixture.reader.readJson('/hymns');
    const { body } = await client.importFiles(formatSongbookFile([DAWN], NEW_SONGBOOK));
    await fixture.admin.revertVersion(body.meta.version);
    expect(await fixture.reader.readJson('/hymns')).toEqual(hymns);
  });
});
