import { hasErrorCode, isTransientError, ResponseError } from '@coached/api/errors';
import { getErrorText } from '@coached/api/getErrorText';
import type { Account } from '../account/account.ts';
import type { Write } from './write.ts';
import {
  isPendingEntry,
  removeWrite,
  setWriteFailure,
  writeQueueAtom,
  type WriteEntry,
} from './writeQueue.ts';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type WriteSender = {
  /** Ends the current backoff, for example when the connection returns. */
  retryNow: () => void;
  stop: () => void;
};

/** Sends the pending entries of the write queue in order, one at a time, until it is stopped. */
export function startWriteSender(account: Account, writes: readonly Write[]): WriteSender {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to false when `entry` must be sent again. */
  async function sendEntry({ id, kind, input }: WriteEntry): Promise<boolean> {
    try {
      const write = writes.find((candidate) => candidate.kind === kind);
      if (!write) {
        throw new Error(`no write has kind ${kind}`);
      }
      await write.send(account, input);
      if (!isStopped) {
        removeWrite(account, id);
      }
    } catch (error) {
      // A stopped sender must not write: the next session of this user may already own the queue.
      if (isStopped || isTransientError(error) || hasErrorCode(error, 'unauthorized')) {
        return false;
      }
      if (!(error instanceof ResponseError)) {
        account.platform.crashReporter.recordError(error);
      }
      setWriteFailure(account, id, getErrorText(error));
    }
    return true;
  }

  function scheduleRetry(): void {
    // The jitter spreads the requests of many phones after an outage.
    retryTimeoutId = setTimeout(sendNextEntry, retryDelayMs * (0.5 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function sendNextEntry(): void {
    const entry = account.store.get(writeQueueAtom).find(isPendingEntry);
    if (isSending || isStopped || !entry) {
      return;
    }
    clearTimeout(retryTimeoutId);
    isSending = true;
    void sendEntry(entry).then((isSettled) => {
      isSending = false;
      if (isSettled) {
        retryNow();
      } else if (!isStopped) {
        scheduleRetry();
      }
    });
  }

  function retryNow(): void {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    sendNextEntry();
  }

  const unsubscribeFromQueue = account.store.sub(writeQueueAtom, sendNextEntry);
  sendNextEntry();
  return {
    retryNow,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimeoutId);
      unsubscribeFromQueue();
    },
  };
}
