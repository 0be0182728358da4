import { useTranslation } from 'react-i18next';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useSignOut } from '@/hooks/app/use-sign-out';
import { type AdminApi, createAdminApi } from '@/lib/api/admin-api';
import { ApiError } from '@/lib/api/api-error';

export function useAdminApi() {
  const { t } = useTranslation();
  const { httpClient } = useRuntime();
  const { session, markTokenExpired } = useAdminSession();
  const signOut = useSignOut();
  const showToast = useShowToast();

  /** Updates the session if `error` shows that its token or its rights have lapsed. */
  function checkSession(error: unknown) {
    if (!(error instanceof ApiError)) return;
    if (error.status === 401) markTokenExpired();
    if (error.detail?.code !== 'not_admin') return;
    signOut();
    showToast({ message: t('errors.not_admin') });
  }

  const api = createAdminApi(httpClient, session?.token);
  const callApi = <Result>(request: (api: AdminApi) => Promise<Result>) =>
    request(api).catch((error) => {
      checkSession(error);
      throw error;
    });

  return { api, callApi, checkSession };
}
