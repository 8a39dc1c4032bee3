import {
  deleteReactionBySymbolEndpoint,
  deleteReactionEndpoint,
  saveReactionEndpoint,
} from '@coached/api/endpoints/feed';
import { postCommentSchema } from '@coached/domain/feed/post';
import { reactionSymbolSchema } from '@coached/domain/feed/reaction';
import { z } from 'zod';
import { defineFeedWrite, ignoreMissingTarget, type FeedWrite } from './defineFeedWrite.ts';

const symbolInputSchema = z.object({
  logId: z.uuid(),
  symbol: reactionSymbolSchema,
  authorName: z.string(),
});

export const addReactionWrite = defineFeedWrite({
  kind: 'add_reaction',
  inputSchema: symbolInputSchema.extend({ reactionId: z.uuid() }),
  describe: ({ symbol, authorName }) => `Give ${symbol} to ${authorName}`,
  getChange: ({ logId, symbol }) => ({ type: 'set_reaction', logId, symbol, isGiven: true }),
  send(account, { reactionId, logId, symbol }) {
    const request = account.apiClient.call(saveReactionEndpoint, {
      params: { reactionId },
      body: symbol === 'kudos' ? { logId, type: 'kudos' } : { logId, type: 'emoji', emoji: symbol },
    });
    return ignoreMissingTarget(account, request);
  },
});

export const deleteReactionWrite = defineFeedWrite({
  kind: 'delete_reaction',
  inputSchema: symbolInputSchema,
  describe: ({ symbol, authorName }) => `Take back ${symbol} from ${authorName}`,
  getChange: ({ logId, symbol }) => ({ type: 'set_reaction', logId, symbol, isGiven: false }),
  async send({ apiClient }, { logId, symbol }) {
    await apiClient.call(deleteReactionBySymbolEndpoint, { params: { logId, symbol } });
  },
});

export const addCommentWrite = defineFeedWrite({
  kind: 'add_comment',
  inputSchema: z.object({ logId: z.uuid(), comment: postCommentSchema }),
  describe: ({ comment }) => `Comment “${comment.text}”`,
  getChange: (input) => ({ type: 'add_comment', ...input }),
  async send({ apiClient }, { logId, comment }) {
    await apiClient.call(saveReactionEndpoint, {
      params: { reactionId: comment.id },
      body: { logId, type: 'comment', text: comment.text },
    });
  },
});

export const deleteCommentWrite = defineFeedWrite({
  kind: 'delete_comment',
  inputSchema: z.object({ commentId: z.uuid() }),
  describe: () => 'Delete a comment',
  getChange: ({ commentId }) => ({ type: 'remove_comment', commentId }),
  async send({ apiClient }, { commentId }) {
    await apiClient.call(deleteReactionEndpoint, { params: { reactionId: commentId } });
  },
});

export const reactionWrites: FeedWrite[] = [
  addReactionWrite,
  deleteReactionWrite,
  addCommentWrite,
  deleteCommentWrite,
];
