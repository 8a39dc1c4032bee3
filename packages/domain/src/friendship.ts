import { z } from 'zod';
import { formatTimeAgo } from './formatTimeAgo.ts';
import type { Timestamp } from './zonedTime.ts';

/** Counts a member's friends and the requests that the member has sent. */
export const MAX_FRIEND_COUNT = 500;

/** What another member is to the viewer. `incoming` and `outgoing` are unanswered requests. */
export const friendRelationSchema = z.enum(['friend', 'incoming', 'outgoing']);
export type FriendRelation = z.infer<typeof friendRelationSchema>;

/** Returns text such as "Trained 2 hours ago". */
export function formatLastTrained(
  lastTrainedAt: Timestamp | null,
  deviceTime: { nowMs: number; timezone: string },
): string {
  if (lastTrainedAt === null) {
    return 'Hasn’t trained yet';
  }
  return `Trained ${formatTimeAgo(lastTrainedAt, deviceTime).replace('Just now', 'just now')}`;
}
