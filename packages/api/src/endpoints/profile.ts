import { profileInputSchema, profileSchema } from '@coached/domain/profile';
import { timestampSchema } from '@coached/domain/zonedTime';
import { defineEndpoint } from '../endpoint.ts';

export const getProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/profile',
  summary: 'Get the profile, or 404 before onboarding',
  access: 'signedIn',
  response: profileSchema,
});

export const saveProfileEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/profile',
  summary: 'Create or replace the profile',
  access: 'signedIn',
  body: profileInputSchema.extend({
    /** When an offline edit was made. It decides the week from which a new goal applies. */
    changedAt: timestampSchema.optional(),
  }),
  response: profileSchema,
});
