import { searchTextSchema } from '@coached/domain/text';
import {
  focusSchema,
  levelSchema,
  setupSchema,
  workoutFormatSchema,
} from '@coached/domain/trainingOptions';
import { workoutSchema } from '@coached/domain/workout';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../page.ts';

const minutesSchema = z.coerce.number<number>().int().min(0).max(600);

const libraryFiltersSchema = z
  .object({
    focus: focusSchema,
    level: levelSchema,
    format: workoutFormatSchema,
    setup: setupSchema,
    minMinutes: minutesSchema,
    maxMinutes: minutesSchema,
    search: searchTextSchema,
  })
  .partial();
export type LibraryFilters = z.infer<typeof libraryFiltersSchema>;

export const listWorkoutsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/workouts',
  summary: 'List library workouts',
  access: 'signedIn',
  query: libraryFiltersSchema.extend(pageQuerySchema.shape),
  response: createPageSchema(workoutSchema),
});

export const getWorkoutEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/workouts/:workoutId',
  summary: 'Get a workout',
  access: 'signedIn',
  params: z.object({ workoutId: z.uuid() }),
  response: workoutSchema,
});
