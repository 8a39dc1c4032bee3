import { getAnnouncementEndpoint } from '@coached/api/endpoints/announcement';
import { listFeedEndpoint } from '@coached/api/endpoints/feed';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useAccount } from '../../account/account.ts';
import { invalidateEndpoints } from '../../sync/apiQueries.ts';
import type { PullToRefresh } from '../../ui/scrolling.tsx';
import { useLiveMessages } from '../live/useLiveMessages.ts';
import { syncedLogsAtom } from '../logs/syncedLogs.ts';
import { invalidateFeed, truncateCachedFeed } from './feedCache.ts';

/** Counts the posts that were announced since `firstLogId` became the first post of the feed. */
function useNewPostCount(firstLogId: string | undefined): [count: number, reset: () => void] {
  const [announced, setAnnounced] = useState({ firstLogId, postCount: 0 });
  if (announced.firstLogId !== firstLogId) {
    setAnnounced({ firstLogId, postCount: 0 });
  }
  useLiveMessages((message) => {
    if (message.type === 'new_posts') {
      setAnnounced((previous) => ({
        ...previous,
        postCount: previous.postCount + message.postCount,
      }));
    }
  });
  return [announced.postCount, () => setAnnounced({ firstLogId, postCount: 0 })];
}

/** The member's own logs update the feed at once. Other members' posts wait for `refresh`. */
export function useFeedUpdates(firstLogId: string | undefined): {
  newPostCount: number;
  refresh: PullToRefresh;
} {
  const account = useAccount();
  const [newPostCount, resetNewPostCount] = useNewPostCount(firstLogId);
  const { isPending, mutate } = useMutation({
    mutationFn: () => {
      resetNewPostCount();
      truncateCachedFeed(account);
      return invalidateEndpoints(account, [listFeedEndpoint, getAnnouncementEndpoint]);
    },
  });

  // A layout effect runs before the feed's query starts its refetch on mount.
  useLayoutEffect(() => truncateCachedFeed(account), [account]);
  useEffect(() => account.store.sub(syncedLogsAtom, () => invalidateFeed(account)), [account]);
  useLiveMessages((message) => {
    if (message.type === 'resync') {
      invalidateFeed(account);
    }
  });

  return { newPostCount, refresh: { refreshing: isPending, onRefresh: () => mutate() } };
}
