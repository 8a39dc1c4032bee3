import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount, type Account } from '../account/account.ts';
import type { StoredAtom } from './createStoredAtom.ts';

/** Runs `syncData` on mount, on reconnect, on return to the foreground and on pull to refresh. */
export function useSyncQuery(
  name: string,
  syncData: (account: Account) => Promise<unknown>,
): UseQueryResult<null> {
  const account = useAccount();
  return useQuery({
    queryKey: ['sync', name],
    queryFn: async () => {
      await syncData(account);
      return null;
    },
    refetchOnWindowFocus: 'always',
    meta: { isTransient: true },
  });
}

/** Stores the result of `fetchValue`, unless a write stored a newer value during the request. */
export async function refreshStoredAtom<Value>(
  { store }: Account,
  storedAtom: StoredAtom<Value>,
  fetchValue: () => Promise<NoInfer<Value>>,
): Promise<void> {
  const valueBeforeRequest = store.get(storedAtom);
  const value = await fetchValue();
  if (store.get(storedAtom) === valueBeforeRequest) {
    store.set(storedAtom, value);
  }
}
