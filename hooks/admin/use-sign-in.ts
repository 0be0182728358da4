import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useShowToast } from '@/contexts/ToastContext';
import { adminSessionSchema, authConfigSchema, type SignInRequest } from '@/domain/auth-api';
import { useErrorText } from '@/hooks/app/use-error-text';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useSignOut } from '@/hooks/app/use-sign-out';
import { ApiError } from '@/lib/api/api-error';
import { prepareGoogleSignIn } from '@/lib/google-sign-in';

export function useSignIn() {
  const { t } = useTranslation();
  const { httpClient, googleAuthorizationEndpoint } = useRuntime();
  const { setSession } = useAdminSession();
  const { describeError } = useErrorText();
  const signOut = useSignOut();
  const showToast = useShowToast();
  const isOnline = useIsOnline();

  const preparation = useQuery({
    queryKey: ['signIn'],
    enabled: isOnline,
    async queryFn() {
      const { googleClientId, redirectUri } = await httpClient.requestJson(
        '/auth/config',
        authConfigSchema
      );
      if (googleClientId === null) return null;
      return prepareGoogleSignIn({
        clientId: googleClientId,
        redirectUri,
        authorizationEndpoint: googleAuthorizationEndpoint,
      });
    },
  });

  const attempt = useMutation({
    async mutationFn(prompt: Promise<SignInRequest | null>) {
      const body = await prompt;
      if (!body) return;
      const session = await httpClient.requestJson('/auth/google', adminSessionSchema, {
        method: 'POST',
        body,
      });
      setSession(session);
      showToast({ message: t('signIn.signedIn', { email: session.email }) });
    },
    onError(error) {
      if (!(error instanceof ApiError) || error.status !== 403) return;
      signOut();
      showToast({ message: t('errors.not_admin') });
      router.dismissTo('/more');
    },
    // A secret serves one attempt only.
    onSettled: () => preparation.refetch(),
  });

  function describeProblem(): string | undefined {
    if (!isOnline) return t('admin.offline');
    if (preparation.data === null) return t('errors.sign_in_not_configured');
    if (preparation.error) return describeError(preparation.error);
    if (!attempt.error) return undefined;
    const isTransient = attempt.error instanceof ApiError && attempt.error.status !== 401;
    return isTransient ? describeError(attempt.error) : t('signIn.failed');
  }

  function startSignIn() {
    if (preparation.data) attempt.mutate(preparation.data.promptForAccount());
    else preparation.refetch();
  }

  return {
    startSignIn,
    problem: describeProblem(),
    isAvailable: isOnline && preparation.data !== null,
    isBusy: preparation.isFetching || attempt.isPending,
  };
}
