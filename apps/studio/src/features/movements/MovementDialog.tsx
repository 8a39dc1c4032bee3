import { Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog.tsx';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { MovementForm } from './MovementForm.tsx';
import { useMovementCatalog } from './useMovementCatalog.ts';

type MovementDialogProps = {
  /** Null while the dialog is closed. */
  movementId: string | null;
  onClose: () => void;
};

export function MovementDialog({ movementId, onClose }: MovementDialogProps): ReactElement {
  const catalogQuery = useMovementCatalog();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, confirmation] = useDisclosure();
  const isExistingMovement = catalogQuery.data?.movementById.has(movementId ?? '');
  const requestClose = isDirty ? confirmation.open : onClose;

  function discardChanges(): void {
    confirmation.close();
    onClose();
  }

  return (
    <Modal.Stack>
      <Modal
        stackId="movement"
        opened={movementId !== null}
        title={isExistingMovement ? 'Edit movement' : 'New movement'}
        size="lg"
        closeOnClickOutside={false}
        onClose={requestClose}
      >
        <QueryContent query={catalogQuery}>
          {(catalog) =>
            movementId !== null && (
              <MovementForm
                catalog={catalog}
                movementId={movementId}
                onDirtyChange={setIsDirty}
                onSaved={onClose}
                onCancel={requestClose}
              />
            )
          }
        </QueryContent>
      </Modal>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Discard your changes?"
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardChanges}
        onClose={confirmation.close}
      >
        What you entered for this movement hasn’t been saved.
      </ConfirmDialog>
    </Modal.Stack>
  );
}
