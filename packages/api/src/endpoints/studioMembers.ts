import { publicMemberSchema } from '@coached/domain/publicMember';
import { searchTextSchema } from '@coached/domain/text';
import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../page.ts';

const coachedMemberSchema = publicMemberSchema.extend({
  joinedAt: timestampSchema,
  streakWeekCount: z.int(),
  lastTrainedAt: timestampSchema.nullable(),
});
export type CoachedMember = z.infer<typeof coachedMemberSchema>;

export const listCoachedMembersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/members',
  summary: 'List or search the caller’s members, newest first',
  access: 'coach',
  query: pageQuerySchema.extend({ search: searchTextSchema.default('') }),
  response: createPageSchema(coachedMemberSchema),
});

export const removeMemberEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/studio/members/:userId',
  summary: 'Remove a member, who then cannot rejoin',
  access: 'coach',
  params: z.object({ userId: z.uuid() }),
  response: emptyResponseSchema,
});
