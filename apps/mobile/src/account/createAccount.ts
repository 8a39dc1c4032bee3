import { createStore } from 'jotai';
import type { Platform } from '../platform/platform.ts';
import { createQueryClient } from '../sync/queryClient.ts';
import { accountAtom, type Account } from './account.ts';
import type { AuthSession } from './authenticator.ts';
import { createErasableStorage } from './createErasableStorage.ts';

export function createAccount(platform: Platform, session: AuthSession): Account {
  const account = {
    ...session,
    platform,
    storage: createErasableStorage(platform.openStorage(`user-${session.userId}`)),
    store: createStore(),
    queryClient: createQueryClient(),
  };
  account.store.set(accountAtom, account);
  return account;
}
