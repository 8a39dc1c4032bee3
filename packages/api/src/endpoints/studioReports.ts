import { reportInputSchema } from '@coached/domain/feed/report';
import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../page.ts';

const openReportSchema = reportInputSchema.extend({
  id: z.uuid(),
  createdAt: timestampSchema,
  authorName: z.string(),
  /** The title of a post or the text of a comment. */
  content: z.string(),
});
export type OpenReport = z.infer<typeof openReportSchema>;

export const listOpenReportsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/studio/reports',
  summary: 'List the open reports in the caller’s community, newest first',
  access: 'coach',
  query: pageQuerySchema,
  response: createPageSchema(openReportSchema),
});

export const resolveReportEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/v1/studio/reports/:reportId',
  summary: 'Remove the reported content or dismiss the report. Both close its other reports too',
  access: 'coach',
  params: z.object({ reportId: z.uuid() }),
  body: z.object({ status: z.enum(['removed', 'dismissed']) }),
  response: emptyResponseSchema,
});
