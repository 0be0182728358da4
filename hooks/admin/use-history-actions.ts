import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RestoreRequest } from '@/domain/history-api';
import { useGoBack } from '@/hooks/app/use-go-back';
import { useAdminWrite } from './use-admin-write';

/** A restore that waits for a replacement of the hymn's deleted songbook or language. */
interface IncompleteRestore {
  hymnId: string;
  request: RestoreRequest;
  missingField: 'songbookId' | 'languageId';
}

export function useHistoryActions(version: number) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { publishWrite, isPublishing, failure } = useAdminWrite();
  const [incompleteRestore, setIncompleteRestore] = useState<IncompleteRestore | null>(null);

  async function revertPublication() {
    const isPublished = await publishWrite({
      kind: 'revert',
      sendRequest: (api) => api.revertPublication(version),
      describeSuccess: () => t('history.reverted'),
    });
    if (isPublished) goBack();
  }

  async function restoreHymn(hymnId: string, request: RestoreRequest) {
    const isPublished = await publishWrite({
      kind: 'restore',
      hymnId,
      sendRequest: (api) => api.restoreHymn(version, hymnId, request),
      describeSuccess: ({ hymn, isRenumbered, droppedCategoryCount }) =>
        [
          t('history.restored', { title: hymn.title }),
          isRenumbered && t('history.renumbered', { number: hymn.number }),
          droppedCategoryCount > 0 && t('history.categoriesDropped'),
        ]
          .filter(Boolean)
          .join(' '),
      handleRefusal({ field }) {
        if (field !== 'songbookId' && field !== 'languageId') return false;
        setIncompleteRestore({ hymnId, request, missingField: field });
        return true;
      },
    });
    if (isPublished) goBack();
  }

  return {
    isPublishing,
    failure,
    incompleteRestore,
    cancelRestore: () => setIncompleteRestore(null),
    revertPublication,
    restoreHymn,
  };
}
