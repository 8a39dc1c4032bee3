import { challengePlanSchema } from '@coached/domain/challengePlan';
import { workoutSchema } from '@coached/domain/workout';
import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../page.ts';
import { challengeParamsSchema, challengeSchema } from './challenges.ts';

const progressSnapshotSchema = z.object({ takenAt: timestampSchema, progressTotal: z.int() });
export type ProgressSnapshot = z.infer<typeof progressSnapshotSchema>;

const studioChallengeSchema = challengeSchema.extend({
  workoutsByWeek: z.array(z.array(workoutSchema)),
  /** Earlier totals, oldest first. */
  snapshots: z.array(progressSnapshotSchema),
});
export type StudioChallenge = z.infer<typeof studioChallengeSchema>;

export const listStudioChallengesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/challenges',
  summary: 'List the caller’s challenges and drafts, latest start first',
  access: 'coach',
  query: pageQuerySchema,
  response: createPageSchema(challengeSchema),
});

export const getStudioChallengeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/challenges/:challengeId',
  summary: 'Get a challenge of the caller, with all its weeks and the history of its total',
  access: 'coach',
  params: challengeParamsSchema,
  response: studioChallengeSchema,
});

export const saveChallengeEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/studio/challenges/:challengeId',
  summary: 'Create or change a challenge. Publishing is final, and fixes its dates and goal unit',
  access: 'coach',
  params: challengeParamsSchema,
  body: challengePlanSchema.extend({ status: z.enum(['draft', 'active']) }),
  response: emptyResponseSchema,
});

export const deleteChallengeEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/studio/challenges/:challengeId',
  summary: 'Delete a challenge whose total is still 0',
  access: 'coach',
  params: challengeParamsSchema,
  response: emptyResponseSchema,
});

export const getMeanWeeklyGoalEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/mean_weekly_goal',
  summary: 'Get the mean weekly goal of the caller’s 200 newest members',
  access: 'coach',
  response: z.object({ meanWeeklyGoal: z.number().nullable() }),
});
