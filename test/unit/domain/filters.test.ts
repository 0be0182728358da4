import { filtersSchema, languageSchema } from '@/domain/filters';

const ENTRY = { id: 'a', name: 'Été', order: 0 };

test('a name that differs only in case is reported at its second entry', () => {
  const categories = [ENTRY, { id: 'b', name: 'ÉTÉ', order: 1 }];
  const { error } = filtersSchema.safeParse({ languages: [], categories, songbooks: [] });
  expect(error.issues).toMatchObject([
    { message: 'duplicate_name', path: ['categories', 1, 'name'] },
  ]);
});

test('different lists may share a name', () => {
  const filters = { languages: [ENTRY], categories: [ENTRY], songbooks: [] };
  expect(filtersSchema.safeParse(filters).success).toBe(true);
});

test.each(['en', 'nso', 'zh-Hant', 'es-419', null])('%p is accepted as a language tag', (tag) => {
  expect(languageSchema.parse({ ...ENTRY, tag }).tag).toBe(tag);
});

test.each(['English', 'en_US', 'e', 'en-'])('%p is not a language tag', (tag) => {
  const { error } = languageSchema.safeParse({ ...ENTRY, tag });
  expect(error.issues[0].message).toBe('invalid_language_tag');
});
