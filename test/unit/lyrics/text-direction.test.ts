import { getTextDirection } from '@/domain/text-direction';

test.each([
  ['Persian', 'خدا را بستایید'],
  ['Hebrew', 'שירו שיר חדש'],
  ['Persian after a Latin number', '1\nخدا را بستایید'],
  ['Persian under a longer Latin label', 'CHORUS:\nآمین'],
  ['Persian that opens with a Latin word', 'Gloria خدا را بستایید'],
])('%s runs right to left', (_, text) => {
  expect(getTextDirection(text)).toBe('rtl');
});

test.each([
  ['English', 'Sing a new song'],
  ['Chinese', '我們歌唱'],
  ['English that opens with a Hebrew word', 'שלום to all who enter here'],
  ['English with Persian digits', '۱. Sing'],
  ['empty text', ''],
])('%s runs left to right', (_, text) => {
  expect(getTextDirection(text)).toBe('ltr');
});
