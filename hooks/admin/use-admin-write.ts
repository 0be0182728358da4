import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminSession } from '@/contexts/AdminSessionContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { ErrorResponse } from '@/domain/errors';
import type { PublicationKind } from '@/domain/history-api';
import { useErrorText } from '@/hooks/app/use-error-text';
import { usePreference } from '@/hooks/app/use-preference';
import { useSyncNow } from '@/hooks/library/use-sync-now';
import { type AdminWrite, getRefusalDetail, runWrite } from '@/services/admin/run-write';
import { useAdminApi } from './use-admin-api';
import { useReloadAdminData } from './use-admin-query';

/** Writes that may change any hymn. */
const BULK_KINDS: PublicationKind[] = ['import', 'retire', 'revert'];

export type Refusal = ErrorResponse['error'];

export interface WriteOptions<Response> extends AdminWrite<Response> {
  /** The toast's text. */
  describeSuccess(response: Response): string;
  /** Returns true if the caller shows `refusal` itself. */
  handleRefusal?(refusal: Refusal): boolean;
}

/** Publishes a write, and then refreshes the admin screens and the admin's own reader copy. */
export function useAdminWrite() {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const syncNow = useSyncNow();
  const { session } = useAdminSession();
  const { api, checkSession } = useAdminApi();
  const { describeError } = useErrorText();
  const showToast = useShowToast();
  const reloadAdminData = useReloadAdminData();
  const [undoOperation, updateUndoOperation] = usePreference(preferences.undoOperation);
  const [isPublishing, setIsPublishing] = useState(false);
  const [failure, setFailure] = useState<string>();

  /** Resolves to whether the write was published. Otherwise `failure` says why not. */
  async function publishWrite<Response>(write: WriteOptions<Response>): Promise<boolean> {
    setIsPublishing(true);
    setFailure(undefined);
    const outcome = await runWrite(api, session?.email, write);
    setIsPublishing(false);
    reloadAdminData();

    if (outcome.status === 'published') {
      syncNow();
      const touchesMovedHymn =
        write.hymnId !== undefined && undoOperation?.after[write.hymnId] !== undefined;
      if (touchesMovedHymn || BULK_KINDS.includes(write.kind)) updateUndoOperation(() => null);
      const { response } = outcome;
      showToast({
        message: response ? write.describeSuccess(response) : t('admin.outcomes.published'),
      });
      return true;
    }
    if (outcome.status !== 'refused') {
      setFailure(t(`admin.outcomes.${outcome.status}`));
      return false;
    }
    checkSession(outcome.error);
    const refusal = getRefusalDetail(outcome);
    // The session banner already explains an expired token.
    const isShown = refusal && (refusal.code === 'unauthorized' || write.handleRefusal?.(refusal));
    if (!isShown) setFailure(describeError(outcome.error));
    return false;
  }

  return { publishWrite, isPublishing, failure };
}
