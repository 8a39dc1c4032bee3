import { z } from 'zod';
import { publicMemberSchema } from '../publicMember.ts';
import { workoutLogSchema } from '../workoutLog.ts';
import { timestampSchema } from '../zonedTime.ts';
import { commentTextSchema, reactionSymbolSchema, type ReactionSymbol } from './reaction.ts';

const reactionCountSchema = z.object({
  symbol: reactionSymbolSchema,
  count: z.int(),
  /** True when `count` includes a reaction of the viewer. */
  isGiven: z.boolean(),
});
export type ReactionCount = z.infer<typeof reactionCountSchema>;

/** A shared log as other members see it. Its note, RPE, loads and substitutions are private. */
export const postSchema = workoutLogSchema
  .pick({
    title: true,
    workoutFormat: true,
    startedAt: true,
    localDate: true,
    durationSec: true,
    distanceKm: true,
    rounds: true,
    extraReps: true,
    timeSec: true,
  })
  .extend({
    logId: z.uuid(),
    author: publicMemberSchema,
    createdAt: timestampSchema,
    hasRecord: z.boolean(),
    isAdapted: z.boolean(),
    reactionCounts: z.array(reactionCountSchema),
    commentCount: z.int(),
    /** Tells the phone whether `commentCount` already includes a comment that it has queued. */
    ownCommentIds: z.array(z.uuid()),
  });
export type Post = z.infer<typeof postSchema>;

export const postCommentSchema = z.object({
  id: z.uuid(),
  author: publicMemberSchema,
  text: commentTextSchema,
  createdAt: timestampSchema,
});
export type PostComment = z.infer<typeof postCommentSchema>;

export function getReactionCount(post: Post, symbol: ReactionSymbol): ReactionCount {
  const reactionCount = post.reactionCounts.find((candidate) => candidate.symbol === symbol);
  return reactionCount ?? { symbol, count: 0, isGiven: false };
}
