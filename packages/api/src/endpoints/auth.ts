import { emailSchema, signInCodeSchema } from '@coached/domain/signIn';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';

export const credentialsSchema = z.object({
  userId: z.uuid(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const requestCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/codes',
  summary: 'Email a sign-in code',
  access: 'public',
  body: z.object({ email: emailSchema }),
  response: emptyResponseSchema,
});

export const signInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sessions',
  summary: 'Exchange a sign-in code for tokens, creating the account on first use',
  access: 'public',
  body: z.object({ email: emailSchema, code: signInCodeSchema }),
  response: credentialsSchema,
});

export const refreshTokensEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  access: 'public',
  body: refreshTokenBodySchema,
  response: credentialsSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/auth/sign_out',
  summary: 'Revoke the session of a refresh token',
  access: 'public',
  body: refreshTokenBodySchema,
  response: emptyResponseSchema,
});
