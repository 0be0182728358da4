import fc from 'fast-check';
import { countEdits, listElidedForms, listSingleEdits } from '@/domain/spelling';

test.each([
  ['grace', 'grace', 0],
  ['grace', 'grase', 1],
  ['grace', 'grce', 1],
  ['grace', 'graces', 1],
  ['grace', 'rgace', 1],
  ['grace', 'rgaec', 2],
  ['grace', 'glory', Infinity],
])('countEdits(%s, %s, 2) is %d', (left, right, expected) => {
  expect(countEdits(left, right, 2)).toBe(expected);
});

test('listSingleEdits lists exactly the words within one edit', () => {
  const word = fc.stringMatching(/^[abc]{1,4}$/);
  const property = fc.property(word, word, (left, right) => {
    expect(listSingleEdits(left).includes(right)).toBe(countEdits(left, right, 2) <= 1);
  });
  fc.assert(property, { seed: 3, numRuns: 1_000 });
});

test('listSingleEdits uses the alphabet of the word', () => {
  expect(listSingleEdits('слова')).toContain('слава');
});

test.each([
  ['heaven', 'heavn'],
  ['victory', 'victry'],
  ['over', 'oer'],
  ['beneath', 'neath'],
  ['through', 'thro'],
  ['agneau', 'lagneau'],
])('listElidedForms(%s) includes %s', (word, expected) => {
  expect(listElidedForms(word)).toContain(expected);
});
