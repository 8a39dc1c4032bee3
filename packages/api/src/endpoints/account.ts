import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';

export const getAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/account',
  summary: 'Get the email address with which the caller signs in',
  access: 'signedIn',
  allowsSuspendedUser: true,
  response: z.object({ email: z.string() }),
});

const exportedDataSchema = z.record(z.string(), z.array(z.record(z.string(), z.unknown())));
export type ExportedData = z.infer<typeof exportedDataSchema>;

export const exportAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/account/export',
  summary: 'Export the caller’s data, as one list of rows per table',
  access: 'signedIn',
  allowsSuspendedUser: true,
  response: z.object({ exportedAt: timestampSchema, data: exportedDataSchema }),
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/account',
  summary: 'Delete the account and all of its data',
  access: 'signedIn',
  allowsSuspendedUser: true,
  response: emptyResponseSchema,
});
