import type { ReactElement } from 'react';
import { AppText } from './AppText.tsx';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called for either answer, before `onConfirm`. */
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const handleConfirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      <Button
        variant={isDestructive ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
