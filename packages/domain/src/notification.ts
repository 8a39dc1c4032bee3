import { z } from 'zod';

const pushTypeSchema = z.enum([
  'friend_request',
  'friend_challenge',
  'challenge_week',
  'coach_message',
]);

/** `id` is the id of the requester, the friend challenge, the challenge or the coach's message. */
export const pushMessageSchema = z.object({
  type: pushTypeSchema,
  id: z.string(),
  title: z.string(),
  body: z.string().optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The phone schedules reminders. The server sends the other types. */
export const notificationTypeSchema = z.enum(['reminder', ...pushTypeSchema.options]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;
