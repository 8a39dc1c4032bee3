import { localDateSchema } from '@coached/domain/localDate';
import { weeklyProgressSchema } from '@coached/domain/progress/calculateStreak';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';

export const getStreakEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/streak_for/:userId',
  summary: 'Get the streak and week count of the caller',
  access: 'signedIn',
  params: z.object({ userId: z.uuid().toLowerCase() }),
  query: z.object({ today: localDateSchema.optional() }),
  response: weeklyProgressSchema,
});
