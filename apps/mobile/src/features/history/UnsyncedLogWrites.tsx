import { formatCount } from '@coached/domain/text';
import { useAtomValue } from 'jotai';
import partition from 'lodash/partition';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { isPendingEntry } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { logWriteEntriesAtom } from '../logs/logsAtom.ts';
import { findLogWrite } from '../logs/logWrites.ts';
import { FailedWriteActions } from '../unsyncedWrites/FailedWriteActions.tsx';

/** The queued and failed writes of logs. It includes deletions, which have no row in the list. */
export function UnsyncedLogWrites(): ReactElement {
  const [pendingEntries, failedEntries] = partition(
    useAtomValue(logWriteEntriesAtom),
    isPendingEntry,
  );
  return (
    <>
      {pendingEntries.length > 0 && (
        <Banner
          icon={CloudUpload}
          message={`${formatCount(pendingEntries.length, 'change')} waiting to sync.`}
        />
      )}
      {failedEntries.map((entry) => (
        <Card key={entry.id}>
          <AppText variant="strong">
            Couldn’t sync: {findLogWrite(entry)?.describe(entry.input)}
          </AppText>
          <FailedWriteActions entry={entry} />
        </Card>
      ))}
    </>
  );
}
