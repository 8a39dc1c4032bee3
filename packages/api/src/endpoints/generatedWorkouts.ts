import { workoutContentSchema, workoutSchema } from '@coached/domain/workout';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';

export const saveGeneratedWorkoutEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/generated_workouts/:workoutId',
  summary: 'Save a workout that the phone generated. A repeated id returns the stored workout',
  // The handler accepts anyone who has ever subscribed, so that the workout of a late log syncs too.
  access: 'signedIn',
  params: z.object({ workoutId: z.uuid() }),
  body: workoutContentSchema,
  response: workoutSchema,
});
