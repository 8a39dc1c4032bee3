import { coachMessageInputSchema } from '@coached/domain/coachMessage';
import { workoutSchema } from '@coached/domain/workout';
import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';

const coachMessageSchema = z.object({
  id: z.uuid(),
  coachName: z.string(),
  text: z.string(),
  workout: workoutSchema.nullable(),
  sentAt: timestampSchema,
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;

const messageParamsSchema = z.object({ messageId: z.uuid() });

export const sendCoachMessageEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/studio/messages/:messageId',
  summary: 'Send a message to a member, who can receive one in 7 days',
  access: 'coach',
  params: messageParamsSchema,
  body: coachMessageInputSchema,
  response: emptyResponseSchema,
});

export const getCoachMessageEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/coach_messages/latest',
  summary: 'Get the latest message from the caller’s coach, unless the caller has dismissed it',
  access: 'signedIn',
  response: z.object({ message: coachMessageSchema.nullable() }),
});

export const dismissCoachMessageEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/coach_messages/:messageId/dismissal',
  summary: 'Dismiss a message that the caller received',
  access: 'signedIn',
  params: messageParamsSchema,
  response: emptyResponseSchema,
});
