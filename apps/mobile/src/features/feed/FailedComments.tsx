import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { isEntryOf, isPendingEntry, writeQueueAtom } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { FailedWriteActions } from '../unsyncedWrites/FailedWriteActions.tsx';
import { addCommentWrite } from './reactionWrites.ts';

/** The member's comments on the post `logId` that the server refused. */
export function FailedComments({ logId }: { logId: string }): ReactElement {
  const entries = useAtomValue(writeQueueAtom)
    .filter((entry) => isEntryOf(addCommentWrite, entry))
    .filter((entry) => entry.input.logId === logId && !isPendingEntry(entry));
  return (
    <Column>
      {entries.map((entry) => (
        <Card key={entry.id}>
          <AppText variant="label">Not posted</AppText>
          <AppText selectable>{entry.input.comment.text}</AppText>
          <FailedWriteActions entry={entry} />
        </Card>
      ))}
    </Column>
  );
}
