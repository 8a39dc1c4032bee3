import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { signInEndpoint } from './auth.ts';

const accessTokenResponseSchema = z.object({ accessToken: z.string() });

export const signInToStudioEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/studio/session',
  summary: 'Exchange a sign-in code for an access token and a refresh token cookie',
  access: 'public',
  body: signInEndpoint.body,
  response: accessTokenResponseSchema,
});

export const refreshStudioSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/studio/session/refresh',
  summary: 'Rotate the refresh token cookie and get a new access token',
  access: 'public',
  response: accessTokenResponseSchema,
});

export const signOutOfStudioEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/studio/session',
  summary: 'Revoke the session of the refresh token cookie',
  access: 'public',
  response: emptyResponseSchema,
});
