import { isDeepStrictEqual } from 'node:util';
import type { Filters } from '@/domain/filters';
import type { Hymn, HymnInput } from '@/domain/hymn';
import type { Board, BoardInput } from '@/domain/setlist';
import { type Changes, formatVersionTag, type Meta } from '@/domain/sync-api';

export interface LibraryContent {
  hymns: (HymnInput & { id: string })[];
  filters: Filters;
  boards: (BoardInput & { id: string })[];
}

interface Snapshot {
  meta: Meta;
  hymns: Hymn[];
  filters: Filters;
  boards: Board[];
}

const EMPTY_SNAPSHOT: Snapshot = {
  meta: { version: 0, updatedAt: 0 },
  hymns: [],
  filters: { languages: [], categories: [], songbooks: [] },
  boards: [],
};

export type FakeLibrary = ReturnType<typeof createFakeLibrary>;

/** Returns `inputs`, with `stamp` applied to those that differ from their stored record. */
function stampChanged<Input extends { id: string }, Stamp>(
  inputs: Input[],
  storedRecords: (Input & Stamp)[],
  stamp: Stamp
): (Input & Stamp)[] {
  return inputs.map((input) => {
    const stored = storedRecords.find((record) => record.id === input.id);
    const isUnchanged = stored && isDeepStrictEqual({ ...stored, ...input }, stored);
    return isUnchanged ? stored : { ...input, ...stamp };
  });
}

/** An in-memory library that keeps every published version. */
export function createFakeLibrary() {
  const snapshots = new Map<string, Snapshot>();
  let current = EMPTY_SNAPSHOT;

  /** Replaces the given lists, and raises the version if that changes anything. */
  function publishVersion(content: Partial<LibraryContent>): Snapshot {
    const meta = { version: current.meta.version + 1, updatedAt: Date.now() };
    const { hymns, filters, boards } = { ...current, ...content };
    const next = {
      hymns: stampChanged(hymns, current.hymns, { ...meta, updatedBy: 'fake-admin' }),
      filters,
      boards: stampChanged(boards, current.boards, { version: meta.version }),
    };
    if (isDeepStrictEqual({ ...current, ...next }, current)) return current;
    current = { ...next, meta };
    snapshots.set(formatVersionTag(meta), current);
    return current;
  }

  function getChanges(since: Meta): Changes | null {
    const previous = snapshots.get(formatVersionTag(since));
    if (!previous) return null;
    const currentIds = new Set(current.hymns.map((hymn) => hymn.id));
    return {
      meta: current.meta,
      hymns: current.hymns.filter((hymn) => hymn.version > since.version),
      deletedHymnIds: previous.hymns.map((hymn) => hymn.id).filter((id) => !currentIds.has(id)),
      filters: isDeepStrictEqual(previous.filters, current.filters) ? null : current.filters,
      boards: isDeepStrictEqual(previous.boards, current.boards) ? null : current.boards,
    };
  }

  return { getSnapshot: () => current, publishVersion, getChanges };
}
