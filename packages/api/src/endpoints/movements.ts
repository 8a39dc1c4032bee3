import { movementSchema } from '@coached/domain/movement';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';

export const listMovementsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/movements',
  summary: 'List the built-in movements and those in workouts that the caller can read',
  access: 'signedIn',
  response: z.object({ items: z.array(movementSchema) }),
});
