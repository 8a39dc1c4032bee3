import { authorSchema } from '@coached/domain/feed/post';
import { searchTextSchema } from '@coached/domain/text';
import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { createPageSchema, cursorSchema } from '../page.ts';

const coachedMemberSchema = authorSchema.extend({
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
  query: z.object({ search: searchTextSchema.default(''), cursor: cursorSchema.optional() }),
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
