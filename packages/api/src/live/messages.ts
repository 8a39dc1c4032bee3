import { SECOND_MS } from '@coached/domain/duration';
import { z } from 'zod';
import { challengeProgressSchema } from '../endpoints/challenges.ts';

export const LIVE_PATH = '/v1/live';

export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** The server closes a socket with 4000 plus the HTTP status that a request would have received. */
export function toCloseCode(httpStatus: number): number {
  return 4000 + httpStatus;
}

/** The first and only message of a client. */
export const authenticationMessageSchema = z.object({
  type: z.literal('authenticate'),
  accessToken: z.string(),
});
export type AuthenticationMessage = z.infer<typeof authenticationMessageSchema>;

export const liveMessageSchema = z.discriminatedUnion('type', [
  /**
   * The client may have missed changes, and should refetch what it shows. It is the first message
   * of every connection, and also follows a change to the user's community, friends or blocks.
   */
  z.object({ type: z.literal('resync') }),
  /** Counts the posts of others that the user may read, since the previous `new_posts`. */
  z.object({ type: z.literal('new_posts'), postCount: z.int() }),
  /** The current totals of a challenge of the user's community. */
  challengeProgressSchema.extend({ type: z.literal('challenge_progress'), challengeId: z.uuid() }),
  /** Shows that the connection works. Scripts cannot observe the protocol's own ping frames. */
  z.object({ type: z.literal('heartbeat') }),
]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;

/** Returns null unless `text` is JSON that matches `schema`. */
export function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
