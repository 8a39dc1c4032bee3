import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';

/** The app creates this notification channel, and every FCM message names it. */
export const ANDROID_PUSH_CHANNEL_ID = 'community';

const pushDeviceSchema = z.object({
  service: z.enum(['apns', 'fcm']),
  // The APNs client puts the token in a URL path without escaping it.
  token: z
    .string()
    .regex(/^[\w:-]{1,1024}$/, 'Expected 1 to 1024 letters, digits, "_", ":" or "-"'),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const registerPushDeviceEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/push_device',
  summary: 'Send push messages to this device until its session ends',
  access: 'signedIn',
  body: pushDeviceSchema,
  response: emptyResponseSchema,
});
