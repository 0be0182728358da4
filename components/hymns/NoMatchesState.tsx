import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoMatchesState({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" title={t('search.noMatches')}>
      <Button label={t('search.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}
