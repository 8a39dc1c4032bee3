import { listFeedEndpoint } from '@coached/api/endpoints/feed';
import type { Timestamp } from '@coached/domain/zonedTime';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useAccount, type Account } from '../../account/account.ts';
import { useLiveMessages } from '../live/useLiveMessages.ts';

/** Counts at most one page. */
async function fetchPostCountAfter({ apiClient }: Account, timestamp: Timestamp): Promise<number> {
  const { items } = await apiClient.call(listFeedEndpoint, { query: {} });
  return items.filter(({ createdAt }) => createdAt > timestamp).length;
}

/** Counts the posts after the feed's first one, which was created at `newestCreatedAt`. */
export function useNewPostCount(
  newestCreatedAt: Timestamp | undefined,
  isScrolled: boolean,
): { newPostCount: number; resetNewPostCount: () => void } {
  const account = useAccount();
  const [newPostCount, setNewPostCount] = useState(0);
  const [countedFrom, setCountedFrom] = useState(newestCreatedAt);
  if (countedFrom !== newestCreatedAt) {
    setCountedFrom(newestCreatedAt);
    setNewPostCount(0);
  }

  useLiveMessages((message) => {
    if (message.type === 'new_posts') {
      setNewPostCount((previousCount) => previousCount + message.postCount);
    } else if (message.type === 'resync' && isScrolled && newestCreatedAt !== undefined) {
      // After a failure, the next `resync` counts again.
      fetchPostCountAfter(account, newestCreatedAt).then(setNewPostCount, noop);
    }
  });

  return { newPostCount, resetNewPostCount: () => setNewPostCount(0) };
}
