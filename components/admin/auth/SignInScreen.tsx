import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/app/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useSignIn } from '@/hooks/admin/use-sign-in';
import { useGoBack } from '@/hooks/app/use-go-back';
import { layout } from '@/theme/layout';

export function SignInScreen() {
  const { t } = useTranslation();
  const { session } = useAdminSession();
  const { startSignIn, problem, isAvailable, isBusy } = useSignIn();

  const leaveScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (session) leaveScreen();
  }, [session]);

  return (
    <Screen title={t('signIn.title')}>
      <EmptyState icon="key-outline" title={t('signIn.audience')} detail={t('signIn.detail')}>
        <Button
          testID="sign-in-google"
          variant="primary"
          icon="logo-google"
          label={t('signIn.withGoogle')}
          disabled={!isAvailable}
          isBusy={isBusy}
          onPress={startSignIn}
        />
        {problem !== undefined && (
          <AppText role="alert" color="danger" style={layout.centeredText}>
            {problem}
          </AppText>
        )}
      </EmptyState>
    </Screen>
  );
}
