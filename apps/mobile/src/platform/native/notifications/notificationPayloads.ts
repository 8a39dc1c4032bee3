import { pushMessageSchema, type PushMessage } from '@coached/domain/notification';
import { z } from 'zod';

/** iOS reports a missing body as null. */
const pushPayloadSchema = pushMessageSchema.extend({
  body: pushMessageSchema.shape.body.catch(undefined),
});

const reminderPayloadSchema = z.object({ type: z.literal('reminder'), workoutId: z.string() });
export type ReminderPayload = z.infer<typeof reminderPayloadSchema>;

/** Returns null for a reminder, and for a message type that this version of the app lacks. */
export function parsePushPayload(payload: unknown): PushMessage | null {
  return pushPayloadSchema.safeParse(payload).data ?? null;
}

export function parseReminderPayload(payload: unknown): ReminderPayload | null {
  return reminderPayloadSchema.safeParse(payload).data ?? null;
}
