import { createHymnFormValues, hymnFormSchema, typedHymnNumberSchema } from '@/domain/hymn-form';

test.each(['12a', '1.5', '1e3', '0x10', '0', '-1', '100000', ''])(
  '"%s" is not a hymn number',
  (text) => {
    expect(typedHymnNumberSchema.safeParse(text).error.issues[0].message).toBe('invalid_number');
  }
);

test('spaces around a number are ignored', () => {
  expect(typedHymnNumberSchema.parse(' 12 ')).toBe(12);
});

test('blank optional fields are saved as null', () => {
  const values = createHymnFormValues({
    songbookId: 's',
    languageId: 'l',
    number: 1,
    title: 'T',
    lyrics: 'L',
  });
  expect(hymnFormSchema.parse({ ...values, author: '  ' })).toMatchObject({
    author: null,
    audioUrl: null,
  });
});
