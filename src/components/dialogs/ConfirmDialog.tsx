import type { Confirmation } from './context';
import { DialogButtons, DialogFrame, type Closable } from './DialogFrame';

export function ConfirmDialog({ confirmLabel, destructive = true, onConfirm, ...frame }: Confirmation & Closable) {
  function confirm() {
    if (!frame.isOpen) return;
    frame.onClose();
    onConfirm();
  }

  return (
    <DialogFrame {...frame} closesOutside>
      <DialogButtons
        label={confirmLabel}
        tone={destructive ? 'danger' : 'primary'}
        onPress={confirm}
        onCancel={frame.onClose}
      />
    </DialogFrame>
  );
}
