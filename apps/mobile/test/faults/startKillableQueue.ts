import { setTimeout } from 'node:timers/promises';
import { createAuthenticator } from '../../src/account/authenticator.ts';
import { createAccount } from '../../src/account/createAccount.ts';
import { WRITES } from '../../src/app/writes.ts';
import type { Platform } from '../../src/platform/platform.ts';
import { startWriteSender } from '../../src/sync/startWriteSender.ts';
import { enqueueWrite, isPendingEntry, writeQueueAtom } from '../../src/sync/writeQueue.ts';

const POLL_INTERVAL_MS = 5;

async function launchQueue(platform: Platform) {
  let isKilled = false;

  /** A response can still arrive after `kill`, but a dead process could not store it. */
  function openStorage(storageId: string) {
    const storage = platform.openStorage(storageId);
    return {
      ...storage,
      setItem(key: string, value: string) {
        if (!isKilled) {
          storage.setItem(key, value);
        }
      },
    };
  }

  const session = await new Promise((resolve) => {
    void createAuthenticator(platform, resolve).restoreSession();
  });
  const account = createAccount({ ...platform, openStorage }, session);
  const sender = startWriteSender(account, WRITES);
  return {
    account,
    retryNow: sender.retryNow,
    kill() {
      isKilled = true;
      sender.stop();
    },
  };
}

/** Runs the app's write queue without screens. A restart keeps only the storage of `platform`. */
export async function startKillableQueue(platform: Platform) {
  let queue = await launchQueue(platform);
  return {
    readAtom: (atom) => queue.account.store.get(atom),
    enqueueWrite: (write, input) => enqueueWrite(queue.account, write, input),
    kill: () => queue.kill(),

    async killAndRestart() {
      queue.kill();
      queue = await launchQueue(platform);
    },

    /** Ends each backoff early, as a change of connectivity does. */
    async waitUntilSent() {
      while (queue.account.store.get(writeQueueAtom).some(isPendingEntry)) {
        queue.retryNow();
        await setTimeout(POLL_INTERVAL_MS);
      }
    },
  };
}
