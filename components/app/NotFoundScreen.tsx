import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="Descant">
      <EmptyState icon="compass" title={t('notFound.title')} detail={t('notFound.detail')}>
        <Button
          variant="primary"
          label={t('notFound.action')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
