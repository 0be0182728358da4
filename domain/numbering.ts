import type { MoveRequest, NumberMap } from './admin-api';
import { MAX_HYMN_NUMBER } from './hymn';

export interface NumberedHymn {
  id: string;
  number: number;
}

/** The old and new numbers of the hymns that a move changes. Both are empty if it changes none. */
interface MovePlan {
  before: NumberMap;
  after: NumberMap;
}

/** Returns the smallest hymn number that is not in `usedNumbers`, or null if all are used. */
export function findLowestFreeNumber(usedNumbers: Iterable<number>): number | null {
  const usedNumberSet = new Set(usedNumbers);
  for (let number = 1; number <= MAX_HYMN_NUMBER; number++) {
    if (!usedNumberSet.has(number)) return number;
  }
  return null;
}

/** Returns the Swap tool's selection after a tap on `id`. A third hymn replaces the other two. */
export function toggleSwapSelection(selectedIds: string[], id: string): string[] {
  if (selectedIds.includes(id)) return selectedIds.filter((selectedId) => selectedId !== id);
  return selectedIds.length < 2 ? [...selectedIds, id] : [id];
}

function createPlan(hymns: NumberedHymn[], getNewNumber: (hymn: NumberedHymn) => number): MovePlan {
  const changedHymns = hymns.filter((hymn) => getNewNumber(hymn) !== hymn.number);
  return {
    before: Object.fromEntries(changedHymns.map((hymn) => [hymn.id, hymn.number])),
    after: Object.fromEntries(changedHymns.map((hymn) => [hymn.id, getNewNumber(hymn)])),
  };
}

export function planSwap(first: NumberedHymn, second: NumberedHymn): MovePlan {
  return createPlan([first, second], (hymn) => (hymn === first ? second : first).number);
}

/**
 * Gives `targetNumber` to the hymn `movedId`. If another hymn has that number, each number between
 * moves by one toward the vacated one. If it is free, no other hymn moves.
 */
export function planRearrange(
  hymns: NumberedHymn[],
  movedId: string,
  targetNumber: number
): MovePlan {
  const movedHymn = hymns.find((hymn) => hymn.id === movedId);
  if (!movedHymn) return { before: {}, after: {} };
  if (!hymns.some((hymn) => hymn.number === targetNumber)) {
    return createPlan([movedHymn], () => targetNumber);
  }

  const lowerBound = Math.min(movedHymn.number, targetNumber);
  const upperBound = Math.max(movedHymn.number, targetNumber);
  const shift = Math.sign(movedHymn.number - targetNumber);
  return createPlan(
    hymns.filter(({ number }) => number >= lowerBound && number <= upperBound),
    (hymn) => (hymn === movedHymn ? targetNumber : hymn.number + shift)
  );
}

function listChangedHymns({ before, after }: MovePlan): NumberedHymn[] {
  return Object.entries(before)
    .filter(([id, number]) => after[id] !== number)
    .map(([id, number]) => ({ id, number }))
    .sort((left, right) => left.number - right.number);
}

/** Returns whether some `planRearrange` over `hymns` changes exactly what `move` changes. */
function isRearrangeOf(hymns: NumberedHymn[], move: MovePlan): boolean {
  const changedHymns = listChangedHymns(move);
  // The dragged hymn is at one end of the changed range.
  return [...changedHymns.slice(0, 1), ...changedHymns.slice(-1)].some(({ id, number }) => {
    const planned = Object.entries(planRearrange(hymns, id, move.after[id] ?? number).after);
    return (
      planned.length === changedHymns.length &&
      planned.every(([plannedId, plannedNumber]) => move.after[plannedId] === plannedNumber)
    );
  });
}

/** Returns whether `after` is a result that `type` allows from `before`, for the same hymns. */
export function isMoveAllowed(move: Omit<MoveRequest, 'songbookId'>): boolean {
  const beforeIds = new Set(Object.keys(move.before));
  const afterIds = Object.keys(move.after);
  if (afterIds.length !== beforeIds.size || afterIds.some((id) => !beforeIds.has(id))) return false;
  if (new Set(Object.values(move.after)).size !== afterIds.length) return false;

  const changedHymns = listChangedHymns(move);
  if (move.type === 'undo') return changedHymns.length > 0;
  if (move.type === 'rearrange') return isRearrangeOf(changedHymns, move);
  const [first, second] = changedHymns;
  if (!first || !second || changedHymns.length > 2) return false;
  return move.after[first.id] === second.number && move.after[second.id] === first.number;
}

/**
 * Returns whether an allowed move applies to `storedHymns`, the songbook's current numbers: they
 * equal `before`, no other hymn has a number in `after`, and a rearrange skips no hymn.
 */
export function isMoveApplicable(
  move: Omit<MoveRequest, 'songbookId'>,
  storedHymns: NumberedHymn[]
): boolean {
  const expectedNumbers = new Map(Object.entries(move.before));
  const otherHymns = storedHymns.filter(({ id, number }) => expectedNumbers.get(id) !== number);
  if (storedHymns.length - otherHymns.length !== expectedNumbers.size) return false;

  const newNumbers = new Set(Object.values(move.after));
  if (otherHymns.some(({ number }) => newNumbers.has(number))) return false;
  return move.type !== 'rearrange' || isRearrangeOf(storedHymns, move);
}
