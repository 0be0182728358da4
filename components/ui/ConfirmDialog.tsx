import { useTranslation } from 'react-i18next';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called after either choice. */
  onClose(): void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, isDestructive, onConfirm, onClose } = props;
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            testID="dialog-confirm"
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
        </>
      }
    >
      {message !== undefined && <AppText style={layout.gutters}>{message}</AppText>}
    </Dialog>
  );
}
