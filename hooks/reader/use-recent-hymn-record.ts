import { useEffect } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { HymnSummary } from '@/services/hymns/hymn-summary';

const MAX_RECENT_HYMNS = 10;

export function useRecentHymnRecord({ id, songbookId }: HymnSummary): void {
  const { recents } = useRuntime().preferences;
  useEffect(() => {
    recents
      .updateValue(({ hymnIds }) => ({
        songbookId,
        hymnIds: [id, ...hymnIds.filter((hymnId) => hymnId !== id)].slice(0, MAX_RECENT_HYMNS),
      }))
      // The reader did not ask for this write, so its failure must not interrupt reading.
      .catch(() => {});
  }, [recents, id, songbookId]);
}
