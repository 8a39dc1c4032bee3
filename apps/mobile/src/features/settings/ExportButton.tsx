import { exportAccountEndpoint } from '@coached/api/endpoints/account';
import { getErrorText } from '@coached/api/getErrorText';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useAccount, type Account } from '../../account/account.ts';
import { writeQueueAtom } from '../../sync/writeQueue.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';

const EXPORT_FILE_NAME = 'coached-workout-data.json';

async function shareExport({ apiClient, platform, store }: Account): Promise<void> {
  // Read before the request, so that a change which syncs meanwhile is in at least one part.
  const unsyncedChanges = store.get(writeQueueAtom);
  const accountExport = await apiClient.call(exportAccountEndpoint, {});
  const json = JSON.stringify({ ...accountExport, unsyncedChanges }, null, 2);
  await platform.shareJsonFile(EXPORT_FILE_NAME, json);
}

export function ExportButton(): ReactElement {
  const account = useAccount();
  const sharing = useMutation({ mutationFn: () => shareExport(account) });
  return (
    <>
      <Button
        icon={Download}
        label="Export my data"
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <ErrorText message={sharing.error && getErrorText(sharing.error)} />
    </>
  );
}
