import type { Setlist, SetlistEntry } from '@/domain/setlist';
import type { HymnDetail } from './read-hymn';

/** The Reader's route parameters. `list` and `entry` (an index) are set while it shows a list. */
export type ReaderParams = { id: string; list?: string; entry?: string };

export interface ListPosition {
  listName: string;
  entry: SetlistEntry;
  entryIndex: number;
  entryCount: number;
}

interface SequenceLocation {
  previous?: ReaderParams;
  next?: ReaderParams;
  listPosition?: ListPosition;
}

/** Returns the neighbors of a hymn in `setlist` if it is there, and otherwise in its songbook. */
export function locateInSequence(
  params: ReaderParams,
  hymn: Pick<HymnDetail, 'previousId' | 'nextId'> | null | undefined,
  setlist: Setlist | null | undefined
): SequenceLocation {
  const entries = setlist?.entries ?? [];
  // The index tells repeats of a hymn apart, but is stale if the list has been edited since.
  const entryIndex =
    entries[Number(params.entry)]?.hymnId === params.id
      ? Number(params.entry)
      : entries.findIndex(({ hymnId }) => hymnId === params.id);
  const entry = entries[entryIndex];

  if (!setlist || !entry) {
    return {
      previous: hymn?.previousId ? { id: hymn.previousId } : undefined,
      next: hymn?.nextId ? { id: hymn.nextId } : undefined,
    };
  }

  function getEntryParams(index: number): ReaderParams | undefined {
    const id = entries[index]?.hymnId;
    return id === undefined ? undefined : { id, list: params.list, entry: String(index) };
  }
  return {
    previous: getEntryParams(entryIndex - 1),
    next: getEntryParams(entryIndex + 1),
    listPosition: { listName: setlist.name, entry, entryIndex, entryCount: entries.length },
  };
}
