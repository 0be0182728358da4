import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { AdminScreen } from './AdminScreen';

export function NoSongbookScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <AdminScreen title={title}>
      <EmptyState icon="book" title={t('admin.noSongbook')} detail={t('admin.noSongbookDetail')}>
        <Button
          variant="primary"
          label={t('import.title')}
          onPress={() => router.push('/admin/import')}
        />
        <Button label={t('filters.title')} onPress={() => router.push('/admin/filters')} />
      </EmptyState>
    </AdminScreen>
  );
}
