import { z } from 'zod';
import { createTextSchema } from '../text.ts';

/** In Unicode code points, after trimming. */
export const MAX_COMMENT_LENGTH = 280;

export const commentTextSchema = createTextSchema(MAX_COMMENT_LENGTH).min(1, 'Write a comment.');

export const emojiSchema = z.enum(['💪', '🔥', '👏', '🎉', '😅', '❤️']);

/** A reaction that a member gives a post at most once. */
export const reactionSymbolSchema = z.enum(['kudos', ...emojiSchema.options]);
export type ReactionSymbol = z.infer<typeof reactionSymbolSchema>;

export const REACTION_LABELS: Record<ReactionSymbol, string> = {
  kudos: 'Kudos',
  '💪': 'Strong',
  '🔥': 'Fire',
  '👏': 'Applause',
  '🎉': 'Celebrate',
  '😅': 'Sweat',
  '❤️': 'Love',
};

const baseInputSchema = z.object({
  logId: z.uuid(),
  emoji: z.null().default(null),
  text: z.null().default(null),
});

export const reactionInputSchema = z.discriminatedUnion('type', [
  baseInputSchema.extend({ type: z.literal('kudos') }),
  baseInputSchema.extend({ type: z.literal('emoji'), emoji: emojiSchema }),
  baseInputSchema.extend({ type: z.literal('comment'), text: commentTextSchema }),
]);
export type ReactionInput = z.infer<typeof reactionInputSchema>;
