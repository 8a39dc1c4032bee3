import type { Endpoint } from '@coached/api/endpoint';
import { useEffect } from 'react';
import { useAccount, type Account } from '../../account/account.ts';
import { getQueryKey } from '../../sync/apiQueries.ts';
import { syncedLogsAtom } from './syncedLogs.ts';

async function refetchEndpoint({ queryClient }: Account, endpoint: Endpoint): Promise<void> {
  const queryKey = getQueryKey(endpoint);
  // Invalidation alone would keep a first request that is still in flight.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Refetches `endpoints` whenever the server confirms or reports a change to the member's logs. */
export function useRefetchAfterLogSync(endpoints: readonly Endpoint[]): void {
  const account = useAccount();
  useEffect(
    () =>
      account.store.sub(syncedLogsAtom, () => {
        endpoints.forEach((endpoint) => void refetchEndpoint(account, endpoint));
      }),
    [account, endpoints],
  );
}
