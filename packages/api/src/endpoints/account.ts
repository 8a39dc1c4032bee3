import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/account',
  summary: 'Delete the account and all of its data',
  access: 'signedIn',
  response: emptyResponseSchema,
});
