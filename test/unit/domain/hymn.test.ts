import { formatHymnForSharing, hymnInputSchema, hymnNumberSchema } from '@/domain/hymn';

const HYMN = { songbookId: 'bay', number: 12, title: 'Dawn', lyrics: 'Rise', languageId: 'en' };

test('omitted fields get their defaults', () => {
  const hymn = hymnInputSchema.parse(HYMN);
  expect(hymn).toMatchObject({ categoryIds: [], author: null, audioUrl: null, youtubeUrl: null });
});

test('a blank link is no link', () => {
  expect(hymnInputSchema.parse({ ...HYMN, audioUrl: ' ' }).audioUrl).toBeNull();
});

test('categories are a sorted set', () => {
  const { categoryIds } = hymnInputSchema.parse({ ...HYMN, categoryIds: ['b', 'a', 'b'] });
  expect(categoryIds).toEqual(['a', 'b']);
});

test('lyrics keep their stanzas and indents', () => {
  const { lyrics } = hymnInputSchema.parse({ ...HYMN, lyrics: 'Rise\r\n  and sing\r\n\r\nRest' });
  expect(lyrics).toBe('Rise\n  and sing\n\nRest');
});

test.each([1, 99_999])('%i is a hymn number', (number) => {
  expect(hymnNumberSchema.parse(number)).toBe(number);
});

test.each([0, 1.5, 100_000, '12', Number.NaN, null])('%p is not a hymn number', (number) => {
  expect(hymnNumberSchema.safeParse(number).error.issues[0].message).toBe('invalid_number');
});

test('shared text opens with the title, the songbook and the number', () => {
  const text = formatHymnForSharing({ ...HYMN, songbookName: 'Songs of the Bay' });
  expect(text).toBe('Dawn (Songs of the Bay #12)\n\nRise');
});
