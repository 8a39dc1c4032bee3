import { coachMovementInputSchema } from '@coached/domain/coachMovement';
import { movementSchema } from '@coached/domain/movement';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';

export const saveCoachMovementEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/studio/movements/:movementId',
  summary: 'Create or change one of the caller’s own movements',
  access: 'coach',
  params: z.object({ movementId: z.uuid().toLowerCase() }),
  body: coachMovementInputSchema,
  response: movementSchema,
});
