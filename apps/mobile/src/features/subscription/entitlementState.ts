import { getEntitlementStatus, type CachedEntitlement } from '@coached/domain/entitlement';
import type { UseQueryResult } from '@tanstack/react-query';
import { atom } from 'jotai';
import { accountAtom } from '../../account/account.ts';
import { deviceTimeAtom } from '../../account/timeAtoms.ts';
import { createStoredAtom } from '../../sync/createStoredAtom.ts';
import { useSyncQuery } from '../../sync/useSyncQuery.ts';

export const cachedEntitlementAtom = createStoredAtom<CachedEntitlement | null>(
  'entitlement',
  null,
);

export const entitlementStatusAtom = atom((get) =>
  getEntitlementStatus(get(cachedEntitlementAtom), get(deviceTimeAtom).nowMs),
);

export const subscriptionsAtom = atom((get) => {
  const { userId, apiClient, platform, store } = get(accountAtom);
  return platform.createSubscriptions({
    userId,
    apiClient,
    onEntitlement: (entitlement) =>
      store.set(cachedEntitlementAtom, { entitlement, fetchedAtMs: platform.clock.getNowMs() }),
  });
});

export function useEntitlementSync(): UseQueryResult<null> {
  return useSyncQuery('entitlement', ({ store }) =>
    store.get(subscriptionsAtom).hasActiveSubscription(),
  );
}
