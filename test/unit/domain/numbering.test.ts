import fc from 'fast-check';
import { MAX_HYMN_NUMBER } from '@/domain/hymn';
import {
  findLowestFreeNumber,
  isMoveAllowed,
  isMoveApplicable,
  planRearrange,
  planSwap,
  toggleSwapSelection,
} from '@/domain/numbering';

function listHymns(numbers) {
  return Object.entries(numbers).map(([id, number]) => ({ id, number }));
}

const HYMNS = listHymns({ A: 1, B: 2, C: 4, D: 7 });

test.each([
  [[], 1],
  [[2, 3], 1],
  [[4, 1, 2], 3],
  [[1, 2, 3], 4],
])('the lowest free number beside %j is %i', (usedNumbers, expectedNumber) => {
  expect(findLowestFreeNumber(usedNumbers)).toBe(expectedNumber);
});

test('a full songbook has no free number', () => {
  const usedNumbers = Array.from({ length: MAX_HYMN_NUMBER }, (_, index) => index + 1);
  expect(findLowestFreeNumber(usedNumbers)).toBeNull();
});

test.each([
  [
    ['1', '2'],
    ['1', '2'],
  ],
  [['1', '2', '3'], ['3']],
  [['1', '2', '1'], ['2']],
])('tapping the hymns %j leaves %j selected', (tappedIds, expectedIds) => {
  expect(tappedIds.reduce(toggleSwapSelection, [])).toEqual(expectedIds);
});

test('a swap exchanges two numbers', () => {
  expect(planSwap(HYMNS[0], HYMNS[3])).toEqual({ before: { A: 1, D: 7 }, after: { A: 7, D: 1 } });
});

test.each([
  ['A', 7, { B: 1, C: 3, D: 6, A: 7 }],
  ['D', 2, { D: 2, B: 3, C: 5 }],
  ['A', 2, { B: 1, A: 2 }],
  ['A', 5, { A: 5 }],
  ['A', 1, {}],
  ['unknown', 1, {}],
])('in {A1, B2, C4, D7}, moving %s to %i changes %j', (id, targetNumber, expectedNumbers) => {
  expect(planRearrange(HYMNS, id, targetNumber).after).toEqual(expectedNumbers);
});

test.each([
  ['swap', { A: 1, B: 2 }, { A: 2, B: 3 }],
  ['swap', { A: 1, B: 2, C: 3, D: 4 }, { A: 2, B: 1, C: 4, D: 3 }],
  ['swap', { A: 1 }, { A: 2 }],
  ['rearrange', { A: 1, B: 2, C: 4 }, { B: 1, C: 2, A: 4 }],
  ['rearrange', { A: 1, D: 7 }, { A: 7, D: 1 }],
  ['undo', { A: 1, B: 2 }, { A: 3, B: 3 }],
  ['undo', { A: 1 }, { B: 3 }],
  ['undo', { A: 1 }, { A: 3, B: 5 }],
  ['undo', {}, {}],
])('a %s from %j to %j is not allowed', (type, before, after) => {
  expect(isMoveAllowed({ type, before, after })).toBe(false);
});

test.each([
  ['a number differs from `before`', 'swap', { A: 1, B: 3 }, { A: 3, B: 1 }],
  ['a hymn is missing', 'swap', { A: 1, E: 3 }, { A: 3, E: 1 }],
  ['a new number is taken', 'undo', { A: 1 }, { A: 4 }],
  ['a hymn in the range is skipped', 'rearrange', { A: 1, D: 7 }, { A: 7, D: 6 }],
])('a move does not apply if %s', (_description, type, before, after) => {
  expect(isMoveApplicable({ type, before, after }, HYMNS)).toBe(false);
});

test('every planned rearrange, and its undo, passes the checks of the server', () => {
  const number = fc.integer({ min: 1, max: 15 });
  const numbers = fc.uniqueArray(number, { minLength: 1 });
  const property = fc.property(numbers, number, (usedNumbers, targetNumber) => {
    fc.pre(usedNumbers[0] !== targetNumber);
    const hymns = listHymns(usedNumbers);
    const { before, after } = planRearrange(hymns, '0', targetNumber);
    const movedHymns = listHymns({ ...usedNumbers, ...after });
    const move = { type: 'rearrange', before, after };
    const undo = { type: 'undo', before: after, after: before };

    expect(isMoveAllowed(move) && isMoveApplicable(move, hymns)).toBe(true);
    expect(new Set(movedHymns.map((hymn) => hymn.number)).size).toBe(hymns.length);
    expect(isMoveAllowed(undo) && isMoveApplicable(undo, movedHymns)).toBe(true);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
