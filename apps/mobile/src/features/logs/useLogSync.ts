import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncQuery } from '../../sync/useSyncQuery.ts';
import { syncLogs } from './syncedLogs.ts';

export function useLogSync(): UseQueryResult<null> {
  return useSyncQuery('logs', syncLogs);
}
