import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ detail, onRetry }: { detail?: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle" title={t('common.errorTitle')} detail={detail}>
      <Button variant="primary" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}
