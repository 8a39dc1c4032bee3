import type { ApiClient } from '@coached/api/client';
import type { QueryClient } from '@tanstack/react-query';
import { atom, useAtomValue, type Store } from 'jotai';
import type { Platform } from '../platform/platform.ts';
import type { ErasableStorage } from './createErasableStorage.ts';

/** The objects that exist once per signed-in user. Nothing in them is shared between accounts. */
export type Account = {
  userId: string;
  platform: Platform;
  apiClient: ApiClient;
  storage: ErasableStorage;
  store: Store;
  queryClient: QueryClient;
  /** Leaves `storage` intact, so queued writes are sent when the same user signs in again. */
  signOut: () => void;
};

const accountValueAtom = atom<Account | null>(null);

export const accountAtom = atom(
  (get) => {
    const account = get(accountValueAtom);
    if (!account) {
      throw new Error('accountAtom was read outside the store of a signed-in account');
    }
    return account;
  },
  (_get, set, account: Account) => set(accountValueAtom, account),
);

export function useAccount(): Account {
  return useAtomValue(accountAtom);
}
