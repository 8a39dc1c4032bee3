import { workoutSchema } from '@coached/domain/workout';
import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { workoutParamsSchema } from './studioWorkouts.ts';

export const MAX_PICK_COUNT = 50;

const studioPickSchema = z.object({
  publishedAt: timestampSchema,
  /** True until `publishedAt`, by the server's clock. */
  isScheduled: z.boolean(),
  workout: workoutSchema,
});
export type StudioPick = z.infer<typeof studioPickSchema>;

export const listStudioPicksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/picks',
  summary: 'List the caller’s published and scheduled picks in order',
  access: 'coach',
  response: z.object({ items: z.array(studioPickSchema) }),
});

export const reorderPicksEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/v1/studio/picks',
  summary: 'Reorder the picks. Picks that the list omits come first',
  access: 'coach',
  body: z.object({ workoutIds: z.array(z.uuid().toLowerCase()).max(MAX_PICK_COUNT) }),
  response: emptyResponseSchema,
});

export const publishPickEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/studio/picks/:workoutId',
  summary: 'Add a workout as the first pick, or change when a pick is published',
  access: 'coach',
  params: workoutParamsSchema,
  body: z.object({
    /** Null or a past time publishes the pick now. */
    publishAt: timestampSchema.nullable(),
  }),
  response: emptyResponseSchema,
});

export const removePickEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/studio/picks/:workoutId',
  summary: 'Remove a pick',
  access: 'coach',
  params: workoutParamsSchema,
  response: emptyResponseSchema,
});
