import {
  listLogRevisionsEndpoint,
  type LogRevision,
  type StoredLog,
} from '@coached/api/endpoints/logs';
import type { Account } from '../../account/account.ts';
import { createStoredAtom } from '../../sync/createStoredAtom.ts';

type SyncedLogs = {
  /** Every change up to this revision has been received. */
  revision: number;
  /** A null value marks a deleted log, so that a late response cannot restore it. */
  logByClientId: Record<string, StoredLog | null>;
};

/** The logs as the server last reported them. */
export const syncedLogsAtom = createStoredAtom<SyncedLogs>('logs', {
  revision: 0,
  logByClientId: {},
});

/** False until this device has received all of the member's logs once, even if there are none. */
export const hasSyncedLogsAtom = createStoredAtom('hasSyncedLogs', false);

type LogUpdate = Pick<LogRevision, 'clientId' | 'log'>;

function isNewer(log: StoredLog | null, knownLog: StoredLog | null | undefined): boolean {
  if (knownLog === null) {
    return false;
  }
  return knownLog === undefined || log === null || log.revision > knownLog.revision;
}

/** Responses of writes and of `syncLogs` can arrive in any order, so the highest revision wins. */
export function storeLogUpdates(
  { store }: Account,
  updates: readonly LogUpdate[],
  receivedRevision = 0,
): void {
  const synced = store.get(syncedLogsAtom);
  const logByClientId = { ...synced.logByClientId };
  for (const { clientId, log } of updates) {
    if (isNewer(log, logByClientId[clientId])) {
      logByClientId[clientId] = log;
    }
  }
  store.set(syncedLogsAtom, {
    revision: Math.max(synced.revision, receivedRevision),
    logByClientId,
  });
}

/** Downloads the additions, edits and deletions that this device has not received. */
export async function syncLogs(account: Account): Promise<void> {
  const afterRevision = account.store.get(syncedLogsAtom).revision;
  const { items, hasMore } = await account.apiClient.call(listLogRevisionsEndpoint, {
    query: { afterRevision },
  });
  const lastItem = items.at(-1);
  if (lastItem) {
    storeLogUpdates(account, items, lastItem.revision);
  }
  if (hasMore) {
    await syncLogs(account);
  } else {
    account.store.set(hasSyncedLogsAtom, true);
  }
}
