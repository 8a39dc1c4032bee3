import { SECOND_MS } from '@coached/domain/duration';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Account } from '../account/account.ts';
import { deviceTimeAtom } from '../account/timeAtoms.ts';
import { subscriptionsAtom } from '../features/subscription/entitlementState.ts';
import { startWriteSender } from '../sync/startWriteSender.ts';
import { WRITES } from './writes.ts';

const TIME_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Starts what runs for as long as `account` is signed in. Returns the function that stops it. */
export function startAccountServices(account: Account): () => void {
  const { store, platform } = account;
  const writeSender = startWriteSender(account, WRITES);

  const cleanups = [
    writeSender.stop,
    store.get(subscriptionsAtom).observePurchases(),
    platform.clock.subscribeToTicks(TIME_REFRESH_INTERVAL_MS, () => store.set(deviceTimeAtom)),
    platform.device.subscribeToForeground((isInForeground) => {
      store.set(deviceTimeAtom);
      focusManager.setFocused(isInForeground);
      writeSender.retryNow();
    }),
    platform.device.subscribeToConnectivity((isOnline) => {
      onlineManager.setOnline(isOnline);
      writeSender.retryNow();
    }),
  ];
  return () => cleanups.forEach((cleanUp) => cleanUp());
}
