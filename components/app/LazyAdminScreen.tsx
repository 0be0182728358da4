import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type * as AdminScreens from '@/components/admin/admin-screens';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { Screen } from './Screen';

const loadAdminScreens = () => import('@/components/admin/admin-screens');

/** Loads the admin bundle on demand, so that readers never download it. */
export function LazyAdminScreen({ name }: { name: keyof typeof AdminScreens }) {
  const { t } = useTranslation();
  const { session } = useAdminSession();
  const bundle = useQuery({
    queryKey: ['adminBundle'],
    queryFn: loadAdminScreens,
    gcTime: Infinity,
    structuralSharing: false,
  });

  // Signing in at the requested address lets a reloaded editor reopen its draft.
  const LoadedScreen = bundle.data?.[session ? name : 'SignInScreen'];
  if (LoadedScreen) return <LoadedScreen />;
  return (
    <Screen title={t('admin.title')}>
      {bundle.isError ? (
        <ErrorState detail={t('admin.offline')} onRetry={bundle.refetch} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
