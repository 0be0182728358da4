import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useGoBack } from '@/hooks/app/use-go-back';
import { usePreference } from '@/hooks/app/use-preference';
import type { UndoOperation } from '@/services/preferences/schemas';
import { type Refusal, useAdminWrite } from './use-admin-write';

/** Swap and Rearrange, and the one slot that undoes the latest of them. */
export function useMoves() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const { publishWrite, isPublishing, failure } = useAdminWrite();
  const [undoOperation, updateUndoOperation] = usePreference(
    useRuntime().preferences.undoOperation
  );

  /** On success, returns to the screen that has the Undo button. */
  async function publishMove(move: Omit<UndoOperation, 'createdAt'>) {
    const isPublished = await publishWrite({
      kind: move.type,
      sendRequest: (api) => api.moveHymns(move),
      describeSuccess: () => t(`${move.type}.done`),
    });
    if (!isPublished) return;
    await updateUndoOperation(() => ({ ...move, createdAt: Date.now() }));
    goBack();
  }

  function handleUndoRefusal({ code }: Refusal): boolean {
    if (code !== 'stale_move' && code !== 'unknown_reference') return false;
    showToast({ message: t('admin.undoUnavailable') });
    updateUndoOperation(() => null);
    return true;
  }

  async function undoMove({ songbookId, before, after }: UndoOperation) {
    const isPublished = await publishWrite({
      kind: 'undo',
      sendRequest: (api) =>
        api.moveHymns({ type: 'undo', songbookId, before: after, after: before }),
      describeSuccess: () => t('admin.undone'),
      handleRefusal: handleUndoRefusal,
    });
    if (isPublished) updateUndoOperation(() => null);
  }

  return {
    publishMove,
    undoLastMove: undoOperation && (() => undoMove(undoOperation)),
    isPublishing,
    failure,
  };
}
