import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import classes from './ActionBar.module.css';
import { ConfirmDialog } from './ConfirmDialog.tsx';
import { MAX_PAGE_WIDTH } from './Page.tsx';

type ActionBarProps = {
  statusText: string;
  hasChanges: boolean;
  onDiscard: () => void;
  /** The buttons that save, with the filled one first. */
  children: ReactNode;
};

/** The bar at the bottom of an editor. */
export function ActionBar({
  statusText,
  hasChanges,
  onDiscard,
  children,
}: ActionBarProps): ReactElement {
  const [isConfirming, confirmation] = useDisclosure();

  function handleConfirm(): void {
    onDiscard();
    confirmation.close();
  }

  return (
    <div className={classes.bar}>
      <Group gap="xs" maw={MAX_PAGE_WIDTH} mx="auto">
        {children}
        <Text size="sm" c="dimmed" ml="auto" visibleFrom="xs">
          {statusText}
        </Text>
        {hasChanges && (
          <Button variant="subtle" color="gray" onClick={confirmation.open}>
            Discard
          </Button>
        )}
      </Group>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Discard your changes?"
        confirmLabel="Discard"
        onConfirm={handleConfirm}
        onClose={confirmation.close}
      >
        Everything that you haven’t saved on this page is lost.
      </ConfirmDialog>
    </div>
  );
}
