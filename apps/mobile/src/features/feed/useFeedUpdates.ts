import { getAnnouncementEndpoint } from '@coached/api/endpoints/announcement';
import { listFeedEndpoint } from '@coached/api/endpoints/feed';
import type { Timestamp } from '@coached/domain/zonedTime';
import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useAccount } from '../../account/account.ts';
import { invalidateEndpoints } from '../../sync/apiQueries.ts';
import type { PullToRefresh } from '../../ui/scrolling.tsx';
import { useLiveMessages } from '../live/useLiveMessages.ts';
import { useRefetchAfterLogSync } from '../logs/useRefetchAfterLogSync.ts';
import { FEED_ENDPOINTS, invalidateFeed, truncateCachedFeed } from './feedCache.ts';
import { useNewPostCount } from './useNewPostCount.ts';

/** The member's own logs update the feed at once. Other members' posts wait for `refresh`. */
export function useFeedUpdates(
  newestCreatedAt: Timestamp | undefined,
  isScrolled: boolean,
): {
  newPostCount: number;
  refresh: PullToRefresh;
} {
  const account = useAccount();
  const { newPostCount, resetNewPostCount } = useNewPostCount(newestCreatedAt, isScrolled);
  const { isPending, mutate } = useMutation({
    mutationFn: () => {
      resetNewPostCount();
      truncateCachedFeed(account);
      return invalidateEndpoints(account, [listFeedEndpoint, getAnnouncementEndpoint]);
    },
  });

  // A layout effect runs before the feed's query starts its refetch on mount.
  useLayoutEffect(() => {
    if (!isScrolled) {
      truncateCachedFeed(account);
    }
  }, [account, isScrolled]);
  useRefetchAfterLogSync(FEED_ENDPOINTS);
  useLiveMessages((message) => {
    if (message.type === 'resync' && !isScrolled) {
      invalidateFeed(account);
    }
  });

  return { newPostCount, refresh: { refreshing: isPending, onRefresh: () => mutate() } };
}
