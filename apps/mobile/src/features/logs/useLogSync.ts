import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncQuery } from '../../sync/useSyncQuery.ts';
import { syncLogs } from './syncedLogs.ts';

/** `data` is undefined until the logs have been synced once since launch. */
export function useLogSync(): UseQueryResult<null> {
  return useSyncQuery('logs', syncLogs);
}
