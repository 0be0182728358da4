import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/contexts/use-observable';

/** The forms that were left unsaved when the app closed. */
export function DraftsCard() {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const hymnDrafts = useObservable(preferences.hymnDrafts);
  const boardDrafts = useObservable(preferences.boardDrafts);
  const filterDrafts = useObservable(preferences.filterDrafts);
  if (hymnDrafts.length + boardDrafts.length + filterDrafts.length === 0) return null;

  const renderDraft = (id: string, label: string, href: Href) => (
    <MenuRow
      key={id}
      icon="edit-2"
      label={label}
      trailingIcon="chevron-right"
      onPress={() => router.push(href)}
    />
  );
  return (
    <Card testID="admin-drafts" title={t('admin.drafts')}>
      {hymnDrafts.map(({ id, key, values }) =>
        renderDraft(id, values.title || t('editor.newTitle'), `/admin/hymn/${key}`)
      )}
      {boardDrafts.map(({ id, key, values }) =>
        renderDraft(id, values.name || t('board.title'), `/admin/boards/${key}`)
      )}
      {filterDrafts.map(({ id }) => renderDraft(id, t('filters.title'), '/admin/filters'))}
    </Card>
  );
}
