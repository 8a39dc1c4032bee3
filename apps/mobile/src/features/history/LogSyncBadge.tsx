import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { isPendingEntry } from '../../sync/writeQueue.ts';
import { Badge } from '../../ui/Badge.tsx';
import { logWriteEntriesAtom } from '../logs/logsAtom.ts';

/** Renders nothing when the server has every change to the log. */
export function LogSyncBadge({ clientId }: { clientId: string }): ReactElement | null {
  const entries = useAtomValue(logWriteEntriesAtom).filter(
    ({ input }) => input.clientId === clientId,
  );
  if (entries.length === 0) {
    return null;
  }
  return entries.every(isPendingEntry) ? (
    <Badge icon={CloudUpload} color="info" label="Waiting to sync" />
  ) : (
    <Badge icon={CircleAlert} color="danger" label="Not synced" />
  );
}
