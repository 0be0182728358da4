import { Dialog } from '@/components/ui/Dialog';
import type { OverlayProps } from '@/components/ui/Overlay';
import { NameForm, type NameFormProps } from './NameForm';

export function NameDialog({
  title,
  initialName,
  onSubmit,
  onClose,
}: NameFormProps & OverlayProps) {
  function submitName(name: string) {
    onClose();
    onSubmit(name);
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <NameForm initialName={initialName} onSubmit={submitName} />
    </Dialog>
  );
}
