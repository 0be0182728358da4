import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { LeavePrompt } from '@/hooks/admin/use-leave-prompt';

export function DiscardDialog({ prompt }: { prompt: LeavePrompt }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('editor.discardTitle')}
      message={t('editor.discardDetail')}
      confirmLabel={t('editor.discard')}
      onConfirm={prompt.confirm}
      onClose={prompt.cancel}
    />
  );
}
