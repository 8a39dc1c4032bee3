import { formatLocalDate } from '@coached/domain/localDate';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import { useAtomValue } from 'jotai';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { OfflineBanner } from '../../sync/OfflineBanner.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { AppText } from '../../ui/AppText.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListContent } from '../../ui/scrolling.tsx';
import { logsAtom } from '../logs/logsAtom.ts';
import { hasSyncedLogsAtom } from '../logs/syncedLogs.ts';
import { useLogSync } from '../logs/useLogSync.ts';
import { LogRow } from './LogRow.tsx';
import { UnsyncedLogWrites } from './UnsyncedLogWrites.tsx';
import { useOpenLogActivity } from './useOpenLogActivity.ts';

function formatMonth({ localDate }: WorkoutLog): string {
  return formatLocalDate(localDate, 'MMMM YYYY');
}

type HistoryItemProps = { log: WorkoutLog; newerLog: WorkoutLog | undefined };

/** The newest log of a month also carries the month's heading. */
const HistoryItem = memo(function HistoryItem({ log, newerLog }: HistoryItemProps): ReactElement {
  const month = formatMonth(log);
  const isNewestOfMonth = !newerLog || formatMonth(newerLog) !== month;
  return (
    <Column>
      {isNewestOfMonth && (
        <AppText variant="heading" role="heading">
          {month}
        </AppText>
      )}
      <LogRow log={log} />
    </Column>
  );
});

export function HistoryScreen(): ReactElement {
  const logs = useAtomValue(logsAtom);
  const logSync = useLogSync();
  const hasSyncedLogs = useAtomValue(hasSyncedLogsAtom);
  const refresh = usePullToRefresh();
  const openLogActivity = useOpenLogActivity();

  const emptyState = (
    <EmptyState
      icon={ClipboardList}
      title="No logs yet"
      message="Every workout you save and activity you log appears here."
      action={{ label: 'Log an activity', onPress: openLogActivity }}
    />
  );
  return (
    <StackScreen
      title="History"
      actions={<IconButton icon={Plus} label="Log activity" onPress={openLogActivity} />}
    >
      <ListContent
        data={logs}
        keyExtractor={({ clientId }) => clientId}
        refresh={refresh}
        ListHeaderComponent={
          <Column>
            <OfflineBanner
              message="You’re offline. You can still add, edit and delete logs."
              error={logSync.error}
            />
            <UnsyncedLogWrites />
          </Column>
        }
        ListEmptyComponent={hasSyncedLogs ? emptyState : <QueryPlaceholder query={logSync} />}
        renderItem={({ item: log, index }) => <HistoryItem log={log} newerLog={logs[index - 1]} />}
      />
    </StackScreen>
  );
}
