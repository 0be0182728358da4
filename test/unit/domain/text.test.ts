import fc from 'fast-check';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  normalizeMultilineText,
  normalizeSingleLineText,
} from '@/domain/text';

test.each(['\r\n', '\r', '\v', '\f', '\u0085', '\u2028'])('%j becomes a line feed', (lineEnd) => {
  expect(normalizeMultilineText(`Dawn${lineEnd}Dusk`)).toBe('Dawn\nDusk');
});

test('a single line is composed, trimmed and free of line breaks', () => {
  expect(normalizeSingleLineText(' Sen\u0303or\r\n\tde paz ')).toBe('Señor de paz');
});

test.each([
  [undefined, 'required'],
  [' \n ', 'required'],
  ['abcdef', 'too_long'],
  ['a\u0000', 'invalid_character'],
  ['a\udc00', 'invalid_character'],
])('required text %j is reported as %s', (text, expectedCode) => {
  expect(createRequiredTextSchema(5).safeParse(text).error.issues[0].message).toBe(expectedCode);
});

test.each(['می\u200cخوانم', '𝄞', '<b>x</b>'])('%s is kept as typed', (text) => {
  expect(createRequiredTextSchema(20).parse(text)).toBe(text);
});

test.each([undefined, null, '  '])('optional text %j is null', (text) => {
  expect(createOptionalTextSchema(5).parse(text)).toBeNull();
});

test('parsing stored text again does not change it', () => {
  const schema = createOptionalTextSchema(100);
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const { success, data } = schema.safeParse(text);
    fc.pre(success);
    expect(schema.parse(data)).toBe(data);
  });
  fc.assert(property, { seed: 2 });
});

test.each(['', 'a/b', 'a b', '..', 'a\n', 'a'.repeat(65)])('%j is not an id', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});
