import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAppStateChange } from '@/hooks/app/use-app-state-change';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { loadPreferences } from '@/services/preferences/preferences';
import { LIBRARY_QUERY_KEY } from './use-library-query';

/** Checks for updates quietly, and refreshes every screen when the device's copy changes. */
export function useBackgroundSync(): void {
  const { sync, preferences } = useRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) sync.syncIfStale();
  }, [isOnline, sync]);

  useAppStateChange((status) => {
    if (status !== 'active') return;
    // Another browser tab may have changed favorites or settings.
    loadPreferences(preferences);
    sync.syncIfStale();
  });

  useEffect(
    () =>
      sync.revision.subscribe(async () => {
        // Invalidation alone would let a first fetch that is in flight finish with old rows.
        await queryClient.cancelQueries({ queryKey: [LIBRARY_QUERY_KEY] });
        await queryClient.invalidateQueries({ queryKey: [LIBRARY_QUERY_KEY] });
      }),
    [sync, queryClient]
  );
}
