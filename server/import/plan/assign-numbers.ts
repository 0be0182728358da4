import { formatHymnReference, type Hymn, MAX_HYMN_NUMBER } from '@/domain/hymn';
import { createMessage } from '@/server/import/messages';
import type { ImportSettings } from '@/server/import/types';
import { resolveProblem, type ValidCandidate } from './candidates';
import { createMatcher, IDENTITY_KEYS } from './identity';

function getSlotKey(songbookId: string, number: number | null): string {
  return `${songbookId} ${number}`;
}

function rejectNumber(
  candidate: ValidCandidate,
  code: 'number_taken' | 'duplicate_number',
  { title }: { title: string }
): void {
  const reference = formatHymnReference(candidate.songbook.abbr, Number(candidate.number));
  candidate.problem = createMessage(code, { reference, title });
}

function isUnmoved({ stored, songbook, number }: ValidCandidate): boolean {
  return stored?.songbookId === songbook.id && stored.number === number;
}

/** Gives a problem to each of `numbered` whose number another hymn has or keeps. */
function rejectConflicts(numbered: ValidCandidate[], storedHymns: Hymn[]): void {
  const claimants = new Map<string, ValidCandidate>();
  // Of two hymns with one number, the one that is already stored there keeps it.
  for (const candidate of [...numbered.filter(isUnmoved), ...numbered]) {
    const slotKey = getSlotKey(candidate.songbook.id, candidate.number);
    const claimant = claimants.get(slotKey) ?? candidate;
    claimants.set(slotKey, claimant);
    if (claimant !== candidate) rejectNumber(candidate, 'duplicate_number', claimant);
  }

  const placedIds = new Set([...claimants.values()].map(({ stored }) => stored?.id));
  const remainingHymns = storedHymns.filter(({ id }) => !placedIds.has(id));
  // The array grows: a hymn whose move is rejected keeps its old number, and may block another.
  for (const hymn of remainingHymns) {
    const claimant = claimants.get(getSlotKey(hymn.songbookId, hymn.number));
    if (!claimant) continue;
    rejectNumber(claimant, 'number_taken', hymn);
    if (claimant.stored) remainingHymns.push(claimant.stored);
  }
}

function appendHymns(pending: ValidCandidate[], placed: ValidCandidate[], storedHymns: Hymn[]) {
  const lastNumbers = new Map<string, number>();
  const recordNumber = (songbookId: string, number: number | null) =>
    lastNumbers.set(songbookId, Math.max(lastNumbers.get(songbookId) ?? 0, number ?? 0));
  for (const { songbookId, number } of storedHymns) recordNumber(songbookId, number);
  for (const { songbook, number } of placed) recordNumber(songbook.id, number);

  for (const candidate of pending) {
    const { songbook, stored } = candidate;
    const nextNumber = (lastNumbers.get(songbook.id) ?? 0) + 1;
    const number = stored?.songbookId === songbook.id ? stored.number : nextNumber;
    if (number > MAX_HYMN_NUMBER) {
      candidate.problem = createMessage('songbook_full');
    } else {
      candidate.number = number;
      recordNumber(songbook.id, number);
    }
  }
}

/** Pairs `candidates` with stored hymns, and gives each its final number or a problem. */
export async function assignNumbers(
  candidates: ValidCandidate[],
  storedHymns: Hymn[],
  settings: ImportSettings
): Promise<void> {
  const { matchById, matchByKey } = createMatcher(storedHymns);
  matchById(candidates);

  const numbered = candidates.filter(({ number, problem }) => number !== null && !problem);
  await matchByKey(numbered, IDENTITY_KEYS.numberAndText);
  await matchByKey(numbered, IDENTITY_KEYS.numberAndTitle);
  await matchByKey(numbered, IDENTITY_KEYS.numberAndFirstLine);
  rejectConflicts(numbered, storedHymns);

  const pending = candidates.filter((candidate) =>
    candidate.problem
      ? resolveProblem(candidate, settings).resolution === 'append'
      : candidate.number === null
  );
  await matchByKey(pending, IDENTITY_KEYS.titleAndLyrics);
  // "12a" often opens as 12 does, so an appended hymn never replaces a text that differs.
  await matchByKey(
    pending.filter(({ problem }) => !problem),
    IDENTITY_KEYS.titleAndFirstLine
  );
  appendHymns(pending, numbered, storedHymns);
}
