import { reportInputSchema } from '@coached/domain/feed/report';
import { publicMemberSchema } from '@coached/domain/publicMember';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../page.ts';

const blockParamsSchema = z.object({ userId: z.uuid().toLowerCase() });

export const reportContentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/reports',
  summary: 'Report a post or a comment, and hide it from the caller. A repeat changes nothing',
  access: 'signedIn',
  body: reportInputSchema,
  response: emptyResponseSchema,
});

export const listBlockedMembersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/blocks',
  summary: 'List the members whom the caller has blocked, most recent first',
  access: 'signedIn',
  query: pageQuerySchema,
  response: createPageSchema(publicMemberSchema),
});

export const blockMemberEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/blocks/:userId',
  summary: 'Block a member, which ends the friendship and open friend challenges',
  access: 'signedIn',
  params: blockParamsSchema,
  response: emptyResponseSchema,
});

export const unblockMemberEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/blocks/:userId',
  summary: 'Unblock a member',
  access: 'signedIn',
  params: blockParamsSchema,
  response: emptyResponseSchema,
});
