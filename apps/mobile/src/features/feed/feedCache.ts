import {
  getPostEndpoint,
  listCommentsEndpoint,
  listFeedEndpoint,
} from '@coached/api/endpoints/feed';
import {
  applyChangeToComments,
  applyChangeToPosts,
  type FeedChange,
} from '@coached/domain/feed/feedChange';
import type { Post, PostComment } from '@coached/domain/feed/post';
import type { Account } from '../../account/account.ts';
import { getQueryKey, invalidateEndpoints } from '../../sync/apiQueries.ts';
import {
  updateCachedPages,
  updateCachedResponses,
  type CachedPages,
} from '../../sync/updateCachedResponses.ts';

export const FEED_ENDPOINTS = [listFeedEndpoint, getPostEndpoint, listCommentsEndpoint];

function updateCachedComments(account: Account, change: FeedChange): Promise<void> {
  if (change.type !== 'add_comment') {
    return updateCachedPages<PostComment>(account, getQueryKey(listCommentsEndpoint), (comments) =>
      applyChangeToComments(comments, change),
    );
  }
  const queryKey = getQueryKey(listCommentsEndpoint, {
    params: { logId: change.logId },
    query: {},
  });
  return updateCachedPages<PostComment>(account, queryKey, (comments, pageIndex) =>
    pageIndex === 0 ? applyChangeToComments(comments, change) : comments,
  );
}

/** Applies a change that the server has confirmed, which saves refetching every loaded page. */
export async function storeFeedChange(account: Account, change: FeedChange): Promise<void> {
  await updateCachedPages<Post>(account, getQueryKey(listFeedEndpoint), (posts) =>
    applyChangeToPosts(posts, change),
  );
  await updateCachedResponses(
    account,
    getPostEndpoint,
    (post) => applyChangeToPosts([post], change)[0] ?? post,
  );
  await updateCachedComments(account, change);
}

export function invalidateFeed(account: Account): void {
  void invalidateEndpoints(account, FEED_ENDPOINTS);
}

/** A refetch requests every cached page in turn, so a feed at its top keeps only one. */
export function truncateCachedFeed({ queryClient }: Account): void {
  queryClient.setQueriesData<CachedPages<Post>>(
    { queryKey: getQueryKey(listFeedEndpoint) },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}
