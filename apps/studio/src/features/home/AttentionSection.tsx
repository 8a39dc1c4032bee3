import type { AttentionItem } from '@coached/api/endpoints/studioHome';
import { formatAttention } from '@coached/domain/attention';
import { Button } from '@mantine/core';
import { useDisclosure, useFocusReturn } from '@mantine/hooks';
import { CircleCheck } from 'lucide-react';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { getBrowserTime } from '../../ui/browserTime.ts';
import { Placeholder } from '../../ui/Placeholder.tsx';
import { RowList } from '../../ui/RowList.tsx';
import { Section } from '../../ui/Section.tsx';
import { MemberLabel } from '../members/MemberLabel.tsx';

// Keeps the dialog and its workout picker out of the studio's first load.
const MessageDialog = lazy(async () => ({
  default: (await import('./MessageDialog.tsx')).MessageDialog,
}));

export function AttentionSection({ items }: { items: AttentionItem[] }): ReactElement {
  // `recipient` outlives a closed dialog, so that reopening it restores the unsent text.
  const [recipient, setRecipient] = useState<AttentionItem | null>(null);
  const [isDialogOpen, dialog] = useDisclosure();
  // A Modal that mounts open does not return the focus by itself.
  useFocusReturn({ opened: isDialogOpen });

  function openDialog(item: AttentionItem): void {
    setRecipient(item);
    dialog.open();
  }

  return (
    <Section
      title="Needs attention"
      description="Members leave this list when they train, or for 7 days when you message them."
    >
      {items.length === 0 ? (
        <Placeholder
          icon={CircleCheck}
          title="You’re all caught up"
          description="Members show up here when they haven’t started after 3 days, miss 7 days or lose a streak."
        />
      ) : (
        <RowList label="Members" items={items} getKey={({ userId }) => userId}>
          {(item) => (
            <>
              <MemberLabel
                name={item.displayName}
                detail={formatAttention(item, getBrowserTime().nowMs)}
              />
              <Button
                variant="default"
                aria-label={`Message ${item.displayName}`}
                onClick={() => openDialog(item)}
              >
                Message
              </Button>
            </>
          )}
        </RowList>
      )}
      <Suspense>
        {recipient && (
          <MessageDialog
            key={recipient.userId}
            recipient={recipient}
            isOpen={isDialogOpen}
            onSent={() => setRecipient(null)}
            onClose={dialog.close}
          />
        )}
      </Suspense>
    </Section>
  );
}
