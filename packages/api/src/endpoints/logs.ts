import { logChangesSchema, logInputSchema, workoutLogSchema } from '@coached/domain/workoutLog';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../page.ts';

const storedLogSchema = workoutLogSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  /** Increases with every change to any of the member's logs. */
  revision: z.int(),
});
export type StoredLog = z.infer<typeof storedLogSchema>;

/** `log` is null when the change is a deletion. */
const logRevisionSchema = z.object({
  clientId: z.uuid(),
  revision: z.int(),
  log: storedLogSchema.nullable(),
});
export type LogRevision = z.infer<typeof logRevisionSchema>;

const logParamsSchema = z.object({ clientId: z.uuid() });

export const saveLogEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/logs',
  summary: 'Save a log. A repeated clientId returns the stored log',
  // The handler applies `canSaveLog`, which also accepts a recently expired entitlement.
  access: 'signedIn',
  body: logInputSchema,
  response: storedLogSchema,
});

export const listLogsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/logs',
  summary: 'List own logs, most recently saved first',
  access: 'signedIn',
  query: pageQuerySchema,
  response: createPageSchema(storedLogSchema),
});

export const listLogRevisionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/log_revisions',
  summary: 'List additions, edits and deletions of own logs, oldest first',
  access: 'signedIn',
  query: z.object({ afterRevision: z.coerce.number<number>().int().min(0) }),
  response: z.object({ items: z.array(logRevisionSchema), hasMore: z.boolean() }),
});

export const editLogEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/v1/logs/:clientId',
  summary: 'Edit a log',
  // The handler applies `canSaveLog` to the edited log.
  access: 'signedIn',
  params: logParamsSchema,
  body: logChangesSchema,
  response: storedLogSchema,
});

export const deleteLogEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/logs/:clientId',
  summary: 'Delete and return a log, whose clientId can never be saved again. A repeat returns {}',
  access: 'signedIn',
  params: logParamsSchema,
  response: z.union([storedLogSchema, emptyResponseSchema]),
});
