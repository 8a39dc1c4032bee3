import { getReactionCount, type Post, type PostComment } from './post.ts';
import type { ReactionSymbol } from './reaction.ts';

/**
 * The effect of one of the viewer's writes on what they see. Applying a change is idempotent, because
 * a response may or may not include a write that is still queued.
 */
export type FeedChange =
  | { type: 'set_reaction'; logId: string; symbol: ReactionSymbol; isGiven: boolean }
  | { type: 'add_comment'; logId: string; comment: PostComment }
  | { type: 'remove_comment'; commentId: string }
  | { type: 'remove_post'; logId: string }
  | { type: 'remove_author'; userId: string };

function setReaction(post: Post, symbol: ReactionSymbol, isGiven: boolean): Post {
  const previous = getReactionCount(post, symbol);
  if (previous.isGiven === isGiven) {
    return post;
  }
  const otherCounts = post.reactionCounts.filter((other) => other.symbol !== symbol);
  const count = previous.count + (isGiven ? 1 : -1);
  return { ...post, reactionCounts: [...otherCounts, { symbol, count, isGiven }] };
}

function addOwnComment(post: Post, commentId: string): Post {
  if (post.ownCommentIds.includes(commentId)) {
    return post;
  }
  const ownCommentIds = [...post.ownCommentIds, commentId];
  return { ...post, ownCommentIds, commentCount: post.commentCount + 1 };
}

function removeOwnComment(post: Post, commentId: string): Post {
  if (!post.ownCommentIds.includes(commentId)) {
    return post;
  }
  const ownCommentIds = post.ownCommentIds.filter((id) => id !== commentId);
  return { ...post, ownCommentIds, commentCount: post.commentCount - 1 };
}

/** A post that `change` does not affect keeps its identity. */
export function applyChangeToPosts(posts: Post[], change: FeedChange): Post[] {
  switch (change.type) {
    case 'set_reaction':
      return posts.map((post) =>
        post.logId === change.logId ? setReaction(post, change.symbol, change.isGiven) : post,
      );
    case 'add_comment':
      return posts.map((post) =>
        post.logId === change.logId ? addOwnComment(post, change.comment.id) : post,
      );
    case 'remove_comment':
      return posts.map((post) => removeOwnComment(post, change.commentId));
    case 'remove_post':
      return posts.filter(({ logId }) => logId !== change.logId);
    case 'remove_author':
      return posts.filter(({ author }) => author.userId !== change.userId);
  }
}

/** `comments` are ordered newest first. An added comment must belong to the same post. */
export function applyChangeToComments(comments: PostComment[], change: FeedChange): PostComment[] {
  switch (change.type) {
    case 'add_comment':
      return comments.some(({ id }) => id === change.comment.id)
        ? comments
        : [change.comment, ...comments];
    case 'remove_comment':
      return comments.filter(({ id }) => id !== change.commentId);
    case 'remove_author':
      return comments.filter(({ author }) => author.userId !== change.userId);
    case 'set_reaction':
    case 'remove_post':
      return comments;
  }
}
