import { Button, Modal, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { DialogActions } from './DialogActions.tsx';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** The consequences of confirming. */
  children: ReactNode;
};

export function ConfirmDialog({
  isOpen,
  title,
  confirmLabel,
  isDestructive = false,
  isPending = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Modal stackId="confirmation" opened={isOpen} title={title} onClose={onClose} centered>
      <Text>{children}</Text>
      <DialogActions onCancel={onClose}>
        <Button color={isDestructive ? 'danger' : 'accent'} loading={isPending} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Modal>
  );
}
