import { setUpTestServer } from '@/test/support/test-server-fixture';

const INTEGRITY_VIOLATION_CLASS = /^23/;

const fixture = setUpTestServer();

test.each([
  "UPDATE hymns SET number = 2 WHERE id = 'hymn-1'",
  "UPDATE hymns SET number = 0 WHERE id = 'hymn-1'",
  "UPDATE hymns SET number = 100000 WHERE id = 'hymn-1'",
  "UPDATE hymns SET id = 'a/b' WHERE id = 'hymn-1'",
  "UPDATE hymns SET title = ''",
  "UPDATE hymns SET lyrics = repeat('a', 20001)",
  "UPDATE hymns SET audio_url = 'javascript:alert(1)'",
  "UPDATE hymns SET category_ids = '{unknown}'",
  "UPDATE songbooks SET abbr = 'sb' WHERE id = 'hills'",
  "UPDATE categories SET name = 'MORNING' WHERE id = 'harvest'",
  "DELETE FROM categories WHERE id = 'morning'",
  'DELETE FROM languages',
  'DELETE FROM songbooks',
])('the database refuses: %s', async (sql) => {
  await expect(fixture.server.pool.query(sql)).rejects.toMatchObject({
    code: expect.stringMatching(INTEGRITY_VIOLATION_CLASS),
  });
});
