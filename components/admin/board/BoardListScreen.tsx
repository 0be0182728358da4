import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import type { Board } from '@/domain/setlist';
import { useAdminBoards } from '@/hooks/admin/use-admin-query';
import { NEW_DRAFT_KEY } from '@/hooks/admin/use-editor';
import { useDateFormats } from '@/hooks/app/use-date-formats';
import { useToday } from '@/hooks/app/use-today';

export function BoardListScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDay } = useDateFormats();
  const query = useAdminBoards();
  if (!query.data) return <AdminPendingScreen title={t('board.title')} query={query} />;

  const renderBoards = (title: string, boards: Board[]) =>
    boards.length > 0 && (
      <Card title={title}>
        {boards.map(({ id, name, date, entries }) => (
          <MenuRow
            key={id}
            icon="calendar"
            label={name}
            detail={`${formatDay(date)} · ${t('common.hymnCount', { count: entries.length })}`}
            trailingIcon="chevron-right"
            onPress={() => router.push(`/admin/boards/${id}`)}
          />
        ))}
      </Card>
    );

  return (
    <AdminScreen title={t('board.title')}>
      <ScrollPage>
        <AppText color="textMuted">{t('board.hint')}</AppText>
        <Button
          variant="primary"
          icon="plus"
          label={t('board.create')}
          onPress={() => router.push(`/admin/boards/${NEW_DRAFT_KEY}`)}
        />
        {renderBoards(
          t('board.current'),
          query.data.filter(({ date }) => date >= today)
        )}
        {renderBoards(t('board.past'), query.data.filter(({ date }) => date < today).reverse())}
      </ScrollPage>
    </AdminScreen>
  );
}
