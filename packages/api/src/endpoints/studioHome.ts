import { attentionSchema } from '@coached/domain/attention';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';

const attentionItemSchema = attentionSchema.extend({ userId: z.uuid(), displayName: z.string() });
export type AttentionItem = z.infer<typeof attentionItemSchema>;

const studioHomeSchema = z.object({
  /** The members who trained in the last 7 days, counted from the start of the hour. */
  activeMemberCount: z.int(),
  /** Omits the members who have had a message from the caller in the last 7 days. */
  attentionItems: z.array(attentionItemSchema),
  hasPick: z.boolean(),
  hasPublishedChallenge: z.boolean(),
  hasOpenReport: z.boolean(),
});
export type StudioHome = z.infer<typeof studioHomeSchema>;

export const getStudioHomeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/home',
  summary: 'Get the activity of the caller’s community, and the members who need attention',
  access: 'coach',
  response: studioHomeSchema,
});
