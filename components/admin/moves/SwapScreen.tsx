import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { CatalogList } from '@/components/admin/CatalogList';
import { PublishBar } from '@/components/admin/PublishBar';
import { planSwap, toggleSwapSelection } from '@/domain/numbering';
import { useMoves } from '@/hooks/admin/use-moves';
import { SelectableHymnRow } from './SelectableHymnRow';
import { SongbookTool, type SongbookToolProps } from './SongbookTool';

export function SwapScreen() {
  const { t } = useTranslation();
  return <SongbookTool title={t('swap.title')} Tool={SwapTool} />;
}

function SwapTool({ title, songbook, hymns, songbookSelect }: SongbookToolProps) {
  const { t } = useTranslation();
  const { publishMove, isPublishing, failure } = useMoves();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedHymns = hymns.filter(({ id }) => selectedIds.includes(id));
  const [first, second] = selectedHymns;
  const plan = first && second && planSwap(first, second);
  const changes = selectedHymns.map((hymn) =>
    t('admin.numberChange', { title: hymn.title, from: hymn.number, to: plan?.after[hymn.id] })
  );

  return (
    <AdminScreen title={title} background="page" failure={failure}>
      <CatalogList
        hymns={hymns}
        renderRow={(hymn) => (
          <SelectableHymnRow
            role="checkbox"
            hymn={hymn}
            isChecked={selectedIds.includes(hymn.id)}
            onPress={() => setSelectedIds((ids) => toggleSwapSelection(ids, hymn.id))}
          />
        )}
      >
        {songbookSelect}
      </CatalogList>
      <PublishBar
        summary={plan ? changes.join('\n') : t('swap.hint')}
        label={t('common.confirm')}
        disabled={!plan}
        isBusy={isPublishing}
        onPress={() => plan && publishMove({ type: 'swap', songbookId: songbook.id, ...plan })}
      />
    </AdminScreen>
  );
}
