import { Button, Group } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

type DialogActionsProps = { onCancel: () => void; children: ReactNode };

/** The last row of a dialog: Cancel, then the main button in `children`. */
export function DialogActions({ onCancel, children }: DialogActionsProps): ReactElement {
  return (
    <Group justify="flex-end" gap="xs" mt="lg">
      <Button variant="default" onClick={onCancel}>
        Cancel
      </Button>
      {children}
    </Group>
  );
}
