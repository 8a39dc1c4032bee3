import { hasErrorCode } from '@coached/api/errors';
import type { FeedChange } from '@coached/domain/feed/feedChange';
import type { Account } from '../../account/account.ts';
import type { Write } from '../../sync/write.ts';
import { invalidateFeed, storeFeedChange } from './feedCache.ts';

export type FeedWrite<Input = unknown> = Write<Input> & {
  /** Returns the change that screens show while the write is queued. */
  getChange(input: Input): FeedChange;
};

/** Returns a write that also stores its change once `write.send` has succeeded. */
export function defineFeedWrite<Input>(write: FeedWrite<Input>): FeedWrite<Input> {
  return {
    ...write,
    async send(account, input) {
      await write.send(account, input);
      await storeFeedChange(account, write.getChange(input));
    },
  };
}

/** Treats `request` as successful when its target is gone, since the member has nothing to retry. */
export async function ignoreMissingTarget(
  account: Account,
  request: Promise<unknown>,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
    invalidateFeed(account);
  }
}
