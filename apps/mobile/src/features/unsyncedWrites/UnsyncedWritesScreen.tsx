import { useAtomValue } from 'jotai';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import type { Write } from '../../sync/write.ts';
import { isPendingEntry, writeQueueAtom } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ListContent } from '../../ui/scrolling.tsx';
import { FailedWriteActions } from './FailedWriteActions.tsx';

export function UnsyncedWritesScreen({ writes }: { writes: readonly Write[] }): ReactElement {
  const entries = useAtomValue(writeQueueAtom);
  return (
    <StackScreen title="Unsynced changes">
      <ListContent
        data={entries}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            title="All synced"
            message="Every change has reached your account."
          />
        }
        renderItem={({ item: entry }) => (
          <Card>
            <AppText variant="strong">
              {writes.find(({ kind }) => kind === entry.kind)?.describe(entry.input)}
            </AppText>
            {isPendingEntry(entry) ? (
              <AppText variant="secondary">
                Saved on this phone. It syncs by itself once the server can be reached.
              </AppText>
            ) : (
              <FailedWriteActions entry={entry} />
            )}
          </Card>
        )}
      />
    </StackScreen>
  );
}
