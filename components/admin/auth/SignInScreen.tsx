import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/app/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LiveText } from '@/components/ui/LiveText';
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
      <EmptyState icon="key" title={t('signIn.audience')} detail={t('signIn.detail')}>
        <Button
          testID="sign-in-google"
          variant="primary"
          icon="log-in"
          label={t('signIn.withGoogle')}
          disabled={!isAvailable}
          isBusy={isBusy}
          onPress={startSignIn}
        />
        {problem !== undefined && (
          <LiveText role="alert" color="danger" style={layout.centeredText}>
            {problem}
          </LiveText>
        )}
      </EmptyState>
    </Screen>
  );
}
