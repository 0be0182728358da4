import { useRuntime } from '@/contexts/RuntimeContext';
import type { Setlist } from '@/domain/setlist';
import { usePreference } from '@/hooks/app/use-preference';
import { createRandomId } from '@/lib/random-id';

/** The reader's own lists. */
export function useSetlists() {
  const [setlists, updateSetlists] = usePreference(useRuntime().preferences.setlists);

  /** Resolves to the new list's id, or to null if it could not be stored. */
  async function createSetlist(setlist: Setlist): Promise<string | null> {
    const id = createRandomId();
    return (await updateSetlists((current) => [{ ...setlist, id }, ...current])) ? id : null;
  }
  const updateSetlist = (id: string, changes: Partial<Setlist>) =>
    updateSetlists((current) =>
      current.map((setlist) => (setlist.id === id ? { ...setlist, ...changes } : setlist))
    );
  const deleteSetlist = (id: string) =>
    updateSetlists((current) => current.filter((setlist) => setlist.id !== id));

  return { setlists, createSetlist, updateSetlist, deleteSetlist };
}
