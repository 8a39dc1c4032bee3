import {
  getPostEndpoint,
  listCommentsEndpoint,
  listFeedEndpoint,
} from '@coached/api/endpoints/feed';
import { hasErrorCode } from '@coached/api/errors';
import { applyChangeToComments, applyChangeToPosts } from '@coached/domain/feed/feedChange';
import type { Post, PostComment } from '@coached/domain/feed/post';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { useApiQuery, usePagedApiQuery } from '../../sync/apiQueries.ts';
import { isPendingEntry, writeQueueAtom } from '../../sync/writeQueue.ts';
import { blockMemberWrite, reportContentWrite } from '../moderation/moderationWrites.ts';
import type { FeedWrite } from './defineFeedWrite.ts';
import { reactionWrites } from './reactionWrites.ts';

const FEED_WRITES: FeedWrite[] = [...reactionWrites, reportContentWrite, blockMemberWrite];

/** Other members change these responses at any time, so each screen refetches when it opens. */
const ALWAYS_STALE = { staleTime: 0 };
const NO_BACKGROUND_REFETCH = { refetchOnReconnect: false, refetchOnWindowFocus: false };

const pendingChangesAtom = atom((get) =>
  get(writeQueueAtom)
    .filter(isPendingEntry)
    .flatMap(
      ({ kind, input }) => FEED_WRITES.find((write) => write.kind === kind)?.getChange(input) ?? [],
    ),
);

/** A refetch inserts new posts at the top, so none starts by itself while `isScrolled`. */
export function usePosts(isScrolled: boolean): {
  posts: Post[];
  query: UseInfiniteQueryResult<Post[]>;
} {
  const query = usePagedApiQuery(
    listFeedEndpoint,
    { query: {} },
    { ...ALWAYS_STALE, ...(isScrolled && NO_BACKGROUND_REFETCH) },
  );
  const changes = useAtomValue(pendingChangesAtom);
  return { posts: changes.reduce(applyChangeToPosts, query.data ?? []), query };
}

/** Uses the feed's copy of the post until the first response, so every cached post opens offline. */
export function usePost(logId: string): { post: Post | undefined; query: UseQueryResult } {
  const query = useApiQuery(getPostEndpoint, { params: { logId } }, ALWAYS_STALE);
  const feedQuery = usePagedApiQuery(
    listFeedEndpoint,
    { query: {} },
    { staleTime: Infinity, ...NO_BACKGROUND_REFETCH },
  );
  const changes = useAtomValue(pendingChangesAtom);
  const serverPost = query.data ?? feedQuery.data?.find((post) => post.logId === logId);
  if (!serverPost || hasErrorCode(query.error, 'not_found')) {
    return { post: undefined, query };
  }
  return { post: changes.reduce(applyChangeToPosts, [serverPost])[0], query };
}

/** `comments` is ordered oldest first. The next page of `query` holds earlier comments. */
export function useComments(logId: string): {
  comments: PostComment[];
  query: UseInfiniteQueryResult<PostComment[]>;
} {
  const input = { params: { logId }, query: {} };
  const query = usePagedApiQuery(listCommentsEndpoint, input, ALWAYS_STALE);
  const comments = useAtomValue(pendingChangesAtom)
    .filter((change) => change.type !== 'add_comment' || change.logId === logId)
    .reduce(applyChangeToComments, query.data ?? []);
  return { comments: [...comments].reverse(), query };
}
