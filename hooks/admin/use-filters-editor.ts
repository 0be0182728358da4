import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { type FilterEntry, type FilterKind, type Filters, filtersSchema } from '@/domain/filters';
import { assignOrder, mergeFilters } from '@/domain/merge';
import type { Draft } from '@/services/preferences/draft-schemas';
import { useEditor } from './use-editor';

const DRAFT_KEY = 'filters';

export function useFiltersEditor({ languages, categories, songbooks }: Filters) {
  const { t } = useTranslation();
  const editor = useEditor(useRuntime().preferences.filterDrafts, DRAFT_KEY, () => ({
    id: DRAFT_KEY,
    baseVersion: null,
    baseValues: { languages, categories, songbooks },
  }));
  const { draft, updateDraft, setRebasedDraft, publishAndClose } = editor;

  async function saveDraft(saved: Draft<Filters>) {
    const { baseValues: base, values: local } = saved;
    updateDraft(saved);
    await publishAndClose({
      kind: 'filters',
      sendRequest: (api) => api.saveFilters({ ...local, base }),
      describeSuccess: () => t('filters.saved'),
      handleRefusal({ current }) {
        const remote = filtersSchema.safeParse(current).data;
        if (remote)
          setRebasedDraft({
            ...saved,
            baseValues: remote,
            values: mergeFilters({ base, local, remote }),
          });
        return remote !== undefined;
      },
    });
  }

  return {
    ...editor,
    saveDraft,
    setEntries: (kind: FilterKind, entries: FilterEntry[]) =>
      updateDraft({ values: { ...draft.values, [kind]: assignOrder(entries) } }),
  };
}
