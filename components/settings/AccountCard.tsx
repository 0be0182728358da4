import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useSignOut } from '@/hooks/app/use-sign-out';

export function AccountCard() {
  const { t } = useTranslation();
  const { session } = useAdminSession();
  const signOut = useSignOut();

  if (!session) {
    return (
      <Card>
        <MenuRow
          testID="more-sign-in"
          icon="log-in"
          label={t('signIn.title')}
          detail={t('signIn.audience')}
          trailingIcon="chevron-right"
          onPress={() => router.navigate('/sign-in')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <MenuRow
        icon="tool"
        label={t('admin.title')}
        trailingIcon="chevron-right"
        onPress={() => router.navigate('/admin')}
      />
      <MenuRow
        icon="log-out"
        label={t('signIn.signOut')}
        detail={session.email}
        onPress={signOut}
      />
    </Card>
  );
}
