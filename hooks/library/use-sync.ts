import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useObservable } from '@/contexts/use-observable';
import { useDateFormats } from '@/hooks/app/use-date-formats';
import { useSyncNow } from './use-sync-now';

/** The Sync action and its status. Unlike the quiet check, it reports its outcome. */
export function useSync() {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const syncNow = useSyncNow();
  const showToast = useShowToast();
  const { formatShortTimestamp } = useDateFormats();
  const { status, progress, lastSyncedAt, lastError } = useObservable(sync.state);
  const isSyncing = status === 'syncing';

  const describeError = (code: string | null) =>
    t(`sync.errors.${code}`, { defaultValue: t('sync.errors.server_error') });

  function describeStatus(): string {
    if (isSyncing) return t('sync.syncing');
    if (lastSyncedAt === null) return t('sync.never');
    return t('sync.lastSynced', { time: formatShortTimestamp(lastSyncedAt) });
  }

  async function startSync() {
    const outcome = await syncNow();
    const message =
      outcome === 'error'
        ? describeError(sync.state.getSnapshot().lastError)
        : t(`sync.${outcome}`);
    showToast({ message });
  }

  return {
    status,
    progress,
    isSyncing,
    statusText: describeStatus(),
    errorText: describeError(lastError),
    startSync,
  };
}
