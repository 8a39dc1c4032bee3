import type { PostOrigin, Viewer } from './queries.ts';

/**
 * Returns a function that counts the `posts` of others that a viewer may read, by the rule of the
 * read policy of `workout_logs`. Its cost depends on the viewer's friends, not on the post count.
 */
export function createPostCounter(posts: PostOrigin[]): (viewer: Viewer) => number {
  const postsByCommunityId = Map.groupBy(posts, (post) => post.communityId);
  const postsByAuthorId = Map.groupBy(posts, (post) => post.authorId);
  const listPostsOf = (authorIds: string[]): PostOrigin[] =>
    authorIds.flatMap((authorId) => postsByAuthorId.get(authorId) ?? []);

  return ({ userId, communityId, friendIds, blockedIds }) => {
    const isInCommunity = (post: PostOrigin): boolean =>
      communityId !== null && post.communityId === communityId;
    const communityPosts = communityId === null ? [] : (postsByCommunityId.get(communityId) ?? []);
    const excludedPosts = new Set(listPostsOf([userId, ...blockedIds]));
    const excludedCommunityPosts = [...excludedPosts].filter(isInCommunity);
    const otherFriendPosts = listPostsOf(friendIds).filter(
      (post) => !isInCommunity(post) && !excludedPosts.has(post),
    );
    return communityPosts.length - excludedCommunityPosts.length + otherFriendPosts.length;
  };
}
