import { searchTextSchema } from '@coached/domain/text';
import { workoutContentSchema, workoutSchema } from '@coached/domain/workout';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../page.ts';

export const workoutParamsSchema = z.object({ workoutId: z.uuid().toLowerCase() });

const coachWorkoutSchema = workoutSchema.extend({
  /** When true, saving other blocks or another format replaces the workout with a new one. */
  hasLogs: z.boolean(),
});
export type CoachWorkout = z.infer<typeof coachWorkoutSchema>;

export const listCoachWorkoutsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/workouts',
  summary: 'List the caller’s own workouts, newest first',
  access: 'coach',
  query: pageQuerySchema.extend({
    search: searchTextSchema.default(''),
    status: z.enum(['active', 'archived']).default('active'),
  }),
  response: createPageSchema(workoutSchema),
});

export const getCoachWorkoutEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/workouts/:workoutId',
  summary: 'Get the current version of one of the caller’s own workouts',
  access: 'coach',
  params: workoutParamsSchema,
  response: coachWorkoutSchema,
});

export const saveCoachWorkoutEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/studio/workouts/:workoutId',
  summary: 'Create or change a workout. The result has a new id when it replaces a logged workout',
  access: 'coach',
  params: workoutParamsSchema,
  body: workoutContentSchema,
  response: workoutSchema,
});

export const setWorkoutArchivedEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/v1/studio/workouts/:workoutId',
  summary: 'Archive a workout, which also removes it from the picks, or restore it',
  access: 'coach',
  params: workoutParamsSchema,
  body: z.object({ isArchived: z.boolean() }),
  response: emptyResponseSchema,
});
