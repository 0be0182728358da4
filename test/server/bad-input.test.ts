import fc from 'fast-check';
import { buildHymn, FILTERS } from '@/test/support/sync-library';
import { BOARD, expectError, setUpTestServer } from '@/test/support/test-server-fixture';

const fixture = setUpTestServer();

async function expectRefusal(response, status, error) {
  expectError(response, status, error);
  expect((await fixture.reader.readJson('/meta')).version).toBe(1);
}

test.each([
  ['title', ' \t ', 'required'],
  ['title', null, 'required'],
  ['lyrics', 'a\u0000b', 'invalid_character'],
  ['lyrics', 'a\ud800b', 'invalid_character'],
  ['number', 0, 'invalid_number'],
  ['number', 1.5, 'invalid_number'],
  ['number', '12a', 'invalid_number'],
  ['number', 100_000, 'invalid_number'],
  ['songbookId', "x'; --", 'invalid_id'],
  ['categoryIds', 'morning', 'invalid_value'],
  ['audioUrl', 'https://example.org/hymn.txt', 'invalid_audio_url'],
  ['audioUrl', 'javascript:alert(1)//.mp3', 'invalid_audio_url'],
  ['youtubeUrl', 'javascript:alert(1)', 'invalid_youtube_url'],
])('a hymn whose %s is %j is refused as %s', async (field, value, code) => {
  const response = await fixture.admin.editHymn('hymn-1', { [field]: value });
  await expectRefusal(response, 400, { code, field });
});

describe.each([
  ['title', 200],
  ['lyrics', 20_000],
  ['author', 300],
  ['copyright', 300],
])('a %s', (field, max) => {
  test(`of ${max} characters is stored`, async () => {
    const { body } = await fixture.admin.editHymn('hymn-1', { [field]: '歌'.repeat(max) });
    expect(body.hymn[field]).toHaveLength(max);
  });

  test('one character longer is refused', async () => {
    const response = await fixture.admin.editHymn('hymn-1', { [field]: '歌'.repeat(max + 1) });
    await expectRefusal(response, 400, { code: 'too_long', field, params: { max } });
  });
});

test.each(['{"title":', ''])('the body %j is refused as broken JSON', async (body) => {
  const response = await fixture.admin.sendRequest('PUT', '/hymns/hymn-1', body);
  await expectRefusal(response, 400, { code: 'invalid_json' });
});

test('an oversized body is refused', async () => {
  const response = await fixture.admin.editHymn('hymn-1', { lyrics: 'a'.repeat(300_000) });
  await expectRefusal(response, 413, { code: 'body_too_large' });
});

test.each([
  ['GET', '/hymns/a%00b', 'id'],
  ['DELETE', '/hymns/hymn-1', 'baseVersion'],
  ['GET', '/changes?version=1', 'updatedAt'],
  ['GET', '/changes?version=-1&updatedAt=1', 'version'],
  ['GET', '/changes?version=2147483648&updatedAt=1', 'version'],
  ['GET', '/history?before=1e3', 'before'],
  ['GET', '/history/1?offset=-1', 'offset'],
  ['POST', '/history/latest/revert', 'version'],
])('%s %s is refused for its %s', async (method, path, field) => {
  await expectRefusal(await fixture.admin.sendRequest(method, path), 400, { field });
});

test.each([
  ['GET', '/unknown', undefined],
  ['GET', '/hymns/unknown', undefined],
  ['DELETE', '/hymns/unknown?baseVersion=1', undefined],
  ['DELETE', '/boards/unknown?baseVersion=1', undefined],
  ['POST', '/hymns/unknown/transfer', { songbookId: 'hills' }],
  ['POST', '/songbooks/unknown/retire', { hymnCount: 0 }],
  ['POST', '/history/9/revert', undefined],
  ['POST', '/history/1/hymns/hymn-1/restore', { baseVersion: 1 }],
])('%s %s is not found', async (method, path, body) => {
  await expectRefusal(await fixture.admin.sendRequest(method, path, body), 404, {
    code: 'not_found',
  });
});

test.each([
  ['date', '2027-02-30', 'invalid_date'],
  ['entries', [], 'required'],
  ['name', '', 'required'],
])('a board whose %s is %j is refused as %s', async (field, value, code) => {
  const response = await fixture.admin.saveBoard({ ...BOARD, [field]: value });
  await expectRefusal(response, 400, { code, field });
});

test.each([
  ['PUT', '/hymns/new', buildHymn(9)],
  ['PUT', '/filters', { ...FILTERS, base: FILTERS }],
  ['PUT', '/boards/new', BOARD],
  ['POST', '/hymns/moves', { type: 'undo', songbookId: 'bay', before: { a: 1 }, after: { a: 9 } }],
  ['POST', '/hymns/hymn-1/transfer', { songbookId: 'hills' }],
  ['POST', '/songbooks/hills/retire', { hymnCount: 0 }],
])('no value in a field of %s %s causes a server error', async (method, path, validBody) => {
  const fields = fc.constantFrom(...Object.keys(validBody));
  const values = fc.oneof(fc.string({ unit: 'binary' }), fc.integer(), fc.jsonValue());
  let requestCount = 0;
  const property = fc.asyncProperty(fields, values, async (field, value) => {
    // A new id and number each time, so that a valid value reaches the database.
    const number = 100 + requestCount++;
    const body = { ...validBody, number, [field]: value };
    const { status } = await fixture.admin.sendRequest(
      method,
      path.replace('new', `new-${number}`),
      body
    );
    expect(status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});
