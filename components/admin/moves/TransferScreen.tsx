import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { CatalogList } from '@/components/admin/CatalogList';
import { EntrySelect } from '@/components/admin/EntrySelect';
import { PublishBar } from '@/components/admin/PublishBar';
import { Banner } from '@/components/ui/Banner';
import { findById } from '@/domain/arrays';
import { formatHymnReference } from '@/domain/hymn';
import { useAdminWrite } from '@/hooks/admin/use-admin-write';
import { useGoBack } from '@/hooks/app/use-go-back';
import { findFreeNumber } from '@/services/admin/admin-library';
import { SelectableHymnRow } from './SelectableHymnRow';
import { SongbookTool, type SongbookToolProps } from './SongbookTool';

export function TransferScreen() {
  const { t } = useTranslation();
  return <SongbookTool title={t('transfer.title')} Tool={TransferTool} />;
}

function TransferTool({ title, library, songbook, hymns, songbookSelect }: SongbookToolProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { publishWrite, isPublishing, failure } = useAdminWrite();
  const [hymnId, setHymnId] = useState<string>();
  const [targetId, setTargetId] = useState<string>();
  const targets = library.songbooks.filter(({ id }) => id !== songbook.id);
  const hymn = findById(hymns, hymnId);
  const target = findById(targets, targetId);
  const freeNumber = target && findFreeNumber(library, target.id);

  function describeTransfer(): string {
    if (!hymn || !target) return t('transfer.hint');
    if (!freeNumber) return t('errors.songbook_full');
    return t('admin.numberChange', {
      title: hymn.title,
      from: formatHymnReference(songbook.abbr, hymn.number),
      to: formatHymnReference(target.abbr, freeNumber),
    });
  }

  async function transferHymn() {
    if (!hymn || !target) return;
    const isPublished = await publishWrite({
      kind: 'transfer',
      hymnId: hymn.id,
      sendRequest: (api) => api.transferHymn(hymn.id, target.id),
      describeSuccess: ({ number }) =>
        t('transfer.done', {
          title: hymn.title,
          reference: formatHymnReference(target.abbr, number),
        }),
    });
    if (isPublished) goBack();
  }

  return (
    <AdminScreen title={title} background="page" failure={failure}>
      <CatalogList
        hymns={hymns}
        renderRow={(row) => (
          <SelectableHymnRow
            role="radio"
            hymn={row}
            isChecked={row.id === hymnId}
            onPress={() => setHymnId(row.id)}
          />
        )}
      >
        {songbookSelect}
        {targets.length === 0 ? (
          <Banner message={t('transfer.noTarget')} />
        ) : (
          <EntrySelect
            label={t('transfer.target')}
            entries={targets}
            value={targetId}
            onChange={setTargetId}
          />
        )}
      </CatalogList>
      <PublishBar
        summary={describeTransfer()}
        label={t('common.confirm')}
        disabled={!hymn || !freeNumber}
        isBusy={isPublishing}
        onPress={transferHymn}
      />
    </AdminScreen>
  );
}
