import { workoutSchema } from '@coached/domain/workout';
import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';
import { coachParamsSchema } from './coaches.ts';

const coachPickSchema = z.object({
  position: z.int(),
  publishedAt: timestampSchema,
  workout: workoutSchema,
});
export type CoachPick = z.infer<typeof coachPickSchema>;

export const listPicksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/coaches/:coachId/picks',
  summary: 'List the published picks of a coach',
  access: 'signedIn',
  params: coachParamsSchema,
  response: z.object({ items: z.array(coachPickSchema) }),
});
