import { useQueryClient } from '@tanstack/react-query';
import { useRuntime } from '@/contexts/RuntimeContext';
import { HYMN_QUERY_KEY } from '@/hooks/reader/use-displayed-hymn';

/** Returns a function that syncs on request. Unlike the quiet check, it also updates the open hymn. */
export function useSyncNow() {
  const { sync } = useRuntime();
  const queryClient = useQueryClient();
  return async () => {
    const outcome = await sync.syncNow();
    queryClient.invalidateQueries({ queryKey: [HYMN_QUERY_KEY] });
    return outcome;
  };
}
