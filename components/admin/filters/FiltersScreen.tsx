import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminPendingScreen } from '@/components/admin/AdminPendingScreen';
import { EditorScreen } from '@/components/admin/EditorScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { PillTabs } from '@/components/ui/PillTabs';
import { ReorderButtons } from '@/components/ui/ReorderButtons';
import { RowWithActions } from '@/components/ui/RowWithActions';
import { SectionedList } from '@/components/ui/SectionedList';
import { useShowToast } from '@/contexts/ToastContext';
import { moveItem } from '@/domain/arrays';
import { FILTER_KINDS, type FilterEntry, type FilterKind } from '@/domain/filters';
import { useAdminLibrary } from '@/hooks/admin/use-admin-query';
import { useDiffSections } from '@/hooks/admin/use-diff-sections';
import { useFiltersEditor } from '@/hooks/admin/use-filters-editor';
import { createRandomId } from '@/lib/random-id';
import { type AdminLibrary, countFilterUsage } from '@/services/admin/admin-library';
import { layout } from '@/theme/layout';
import { FilterEntryDialog } from './FilterEntryDialog';

export function FiltersScreen() {
  const { t } = useTranslation();
  const query = useAdminLibrary();
  // The editor keeps the lists that it opens with, so it waits for fresh ones.
  if (!query.data || !query.isFetchedAfterMount)
    return <AdminPendingScreen title={t('filters.title')} query={query} />;
  return <FiltersEditor library={query.data} />;
}

function FiltersEditor({ library }: { library: AdminLibrary }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { describeFilters } = useDiffSections();
  const editor = useFiltersEditor(library);
  const [kind, setKind] = useState<FilterKind>('languages');
  const [editedEntry, setEditedEntry] = useState<FilterEntry | null>(null);
  const filters = editor.draft.values;
  const entries: FilterEntry[] = filters[kind];
  const usage = countFilterUsage(library, kind);

  function deleteEntry({ id }: FilterEntry) {
    const count = usage.get(id);
    if (count) showToast({ message: t('errors.filter_in_use', { count }) });
    else
      editor.setEntries(
        kind,
        entries.filter((entry) => entry.id !== id)
      );
  }

  function renderEntry(entry: FilterEntry) {
    const { id, name, abbr, tag } = entry;
    const index = entries.indexOf(entry);
    const detail = [abbr, tag, t('common.hymnCount', { count: usage.get(id) ?? 0 })]
      .filter(Boolean)
      .join(' · ');
    return (
      <RowWithActions
        row={
          <MenuRow
            testID="filter-entry"
            label={name}
            detail={detail}
            onPress={() => setEditedEntry(entry)}
          />
        }
      >
        <ReorderButtons
          name={name}
          index={index}
          itemCount={entries.length}
          onMove={(targetIndex) => editor.setEntries(kind, moveItem(entries, index, targetIndex))}
        />
        <IconButton
          icon="trash-2"
          color={usage.has(id) ? 'textMuted' : 'danger'}
          label={t('filters.deleteEntry', { name })}
          onPress={() => deleteEntry(entry)}
        />
      </RowWithActions>
    );
  }

  return (
    <EditorScreen
      title={t('filters.title')}
      background="page"
      editor={editor}
      describeValues={describeFilters}
    >
      <View style={[layout.fill, layout.column]}>
        <SectionedList
          rows={entries}
          getRowKey={(entry) => entry.id}
          renderRow={renderEntry}
          ListHeaderComponent={
            <>
              <PillTabs
                tabs={FILTER_KINDS}
                value={kind}
                getTabLabel={(tab) => t(`filters.${tab}.plural`)}
                onChange={setKind}
              />
              <View style={layout.listHeader}>
                <AppText variant="small" color="textMuted">
                  {t('filters.hint')}
                </AppText>
                <Button
                  icon="plus"
                  label={t(`filters.${kind}.add`)}
                  onPress={() =>
                    setEditedEntry({ id: createRandomId(), name: '', order: entries.length })
                  }
                />
              </View>
            </>
          }
        />
      </View>
      {editedEntry && (
        <FilterEntryDialog
          kind={kind}
          filters={filters}
          initialEntry={editedEntry}
          onSubmit={(changed) => editor.setEntries(kind, changed)}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </EditorScreen>
  );
}
