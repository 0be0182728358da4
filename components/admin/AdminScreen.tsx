import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, type ScreenProps } from '@/components/app/Screen';
import { Banner } from '@/components/ui/Banner';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { layout } from '@/theme/layout';
import { SessionBanner } from './auth/SessionBanner';

interface AdminScreenProps extends ScreenProps {
  /** Why the last write failed. */
  failure?: string;
}

/** A screen that says, above its content, why the server cannot be written to. */
export function AdminScreen({ failure, children, ...screenProps }: AdminScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isTokenValid = useAdminSession().tokenStatus === 'valid';
  return (
    <Screen background="grouped" {...screenProps}>
      {(!isOnline || !isTokenValid || failure !== undefined) && (
        <View style={[layout.column, layout.listHeader]}>
          {!isOnline && <Banner icon="cloud-off" message={t('admin.offline')} />}
          {isOnline && !isTokenValid && <SessionBanner />}
          {failure !== undefined && <Banner isError message={failure} />}
        </View>
      )}
      {children}
    </Screen>
  );
}
