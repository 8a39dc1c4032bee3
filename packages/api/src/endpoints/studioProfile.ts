import { coachProfileInputSchema } from '@coached/domain/coachProfile';
import { loadUnitSchema } from '@coached/domain/units';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';

const coachProfileSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  bio: z.string(),
  defaultLoadUnit: loadUnitSchema.nullable(),
  inviteCode: z.string(),
  memberCount: z.int(),
});
export type CoachProfile = z.infer<typeof coachProfileSchema>;

export const getCoachProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/profile',
  summary: 'Get the caller’s coach profile',
  access: 'coach',
  response: coachProfileSchema,
});

export const saveCoachProfileEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/studio/profile',
  summary: 'Change the caller’s coach profile',
  access: 'coach',
  body: coachProfileInputSchema,
  response: coachProfileSchema,
});

export const rotateInviteCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/studio/profile/invite_code',
  summary: 'Replace the invite code, which invalidates the previous one',
  access: 'coach',
  response: coachProfileSchema,
});
