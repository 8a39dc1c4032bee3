import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { isEntryOf, isPendingEntry, writeQueueAtom } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { FailedWriteActions } from '../unsyncedWrites/FailedWriteActions.tsx';
import { joinChallengeWrite } from './challengeWrites.ts';

export function FailedJoinNotice({ challengeId }: { challengeId: string }): ReactElement | null {
  const failedEntry = useAtomValue(writeQueueAtom).find(
    (entry) =>
      isEntryOf(joinChallengeWrite, entry) &&
      entry.input.challengeId === challengeId &&
      !isPendingEntry(entry),
  );
  return failedEntry ? (
    <Card>
      <AppText variant="strong">Couldn’t join this challenge</AppText>
      <FailedWriteActions entry={failedEntry} />
    </Card>
  ) : null;
}
