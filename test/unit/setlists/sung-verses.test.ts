import { toggleSungVerse } from '@/domain/setlist';

test('leaving out one verse lists the others', () => {
  expect(toggleSungVerse(null, 2, 4)).toEqual([1, 3, 4]);
});

test('selecting every verse means all, including any added later', () => {
  expect(toggleSungVerse([1, 3], 2, 3)).toBeNull();
});

test('the last sung verse stays', () => {
  expect(toggleSungVerse([2], 2, 4)).toEqual([2]);
});
