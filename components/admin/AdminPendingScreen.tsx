import { useEffect, useEffectEvent } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useErrorText } from '@/hooks/app/use-error-text';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { AdminScreen } from './AdminScreen';

interface AdminPendingScreenProps {
  title: string;
  query: { error: unknown; refetch(): void };
}

/** Stands in for a screen whose data has not arrived. It retries when the cause of a failure ends. */
export function AdminPendingScreen({ title, query }: AdminPendingScreenProps) {
  const { describeError } = useErrorText();
  const { tokenStatus } = useAdminSession();
  const canReachServer = useIsOnline() && tokenStatus !== 'expired';

  const retryIfFailed = useEffectEvent(() => query.error && query.refetch());
  useEffect(() => {
    if (canReachServer) retryIfFailed();
  }, [canReachServer]);

  return (
    <AdminScreen title={title}>
      {query.error ? (
        <ErrorState detail={describeError(query.error)} onRetry={query.refetch} />
      ) : (
        <Skeleton />
      )}
    </AdminScreen>
  );
}
