import { z } from 'zod';
import { DAY_MS } from './duration.ts';
import { createTextSchema } from './text.ts';
import { toTimestamp, type Timestamp } from './zonedTime.ts';

export const MAX_MESSAGE_LENGTH = 280;

const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1, 'Write a few words.');

export const coachMessageInputSchema = z.object({
  userId: z.uuid().toLowerCase(),
  text: messageTextSchema,
  workoutId: z.uuid().nullable(),
});
export type CoachMessageInput = z.infer<typeof coachMessageInputSchema>;

export const announcementInputSchema = z.object({ text: messageTextSchema });

/** A member who has received a message after the returned time cannot receive another. */
export function getMessageCutoff(nowMs: number): Timestamp {
  return toTimestamp(nowMs - 7 * DAY_MS);
}
