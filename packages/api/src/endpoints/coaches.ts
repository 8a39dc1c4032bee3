import { searchTextSchema } from '@coached/domain/text';
import { z } from 'zod';
import { defineEndpoint } from '../endpoint.ts';

const coachSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  bio: z.string(),
  avatarUrl: z.string().nullable(),
  memberCount: z.int(),
});
export type Coach = z.infer<typeof coachSchema>;

const communitySchema = z.object({
  /** The coach of the caller's active membership, or the caller's own coach page. */
  coach: coachSchema.nullable(),
  isOwnCommunity: z.boolean(),
});
export type Community = z.infer<typeof communitySchema>;

export const coachParamsSchema = z.object({ coachId: z.uuid() });

export const searchCoachesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/coaches',
  summary: 'Find coaches by name or invite code, largest community first',
  access: 'signedIn',
  query: z.object({ search: searchTextSchema.default('') }),
  response: z.object({ items: z.array(coachSchema) }),
});

export const getCoachEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/coaches/:coachId',
  summary: 'Get a coach',
  access: 'signedIn',
  params: coachParamsSchema,
  response: coachSchema,
});

export const getCommunityEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/community',
  summary: 'Get the community that the caller belongs to',
  access: 'signedIn',
  response: communitySchema,
});

export const joinCoachEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/coaches/:coachId/membership',
  summary: 'Join a coach, leaving any other',
  access: 'signedIn',
  params: coachParamsSchema,
  response: communitySchema,
});

export const leaveCoachEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/coaches/:coachId/membership',
  summary: 'Leave a coach',
  access: 'signedIn',
  params: coachParamsSchema,
  response: communitySchema,
});
