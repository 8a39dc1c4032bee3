import {
  deleteLogEndpoint,
  editLogEndpoint,
  listLogRevisionsEndpoint,
  listLogsEndpoint,
  saveLogEndpoint,
} from '@coached/api/endpoints/logs';
import { buildPage, creationKeySchema, decodeCursor } from '../../http/pagination.ts';
import type { Router } from '../../http/router.ts';
import { listLogRevisions } from './listLogRevisions.ts';
import { listLogs } from './queries.ts';
import { deleteLog, editLog, saveLog } from './writeLog.ts';

export function addLogRoutes(router: Router): void {
  router.addRoute(saveLogEndpoint, (context) => saveLog(context, context.body));

  router.addRoute(editLogEndpoint, (context) =>
    editLog(context, context.params.clientId, context.body),
  );

  router.addRoute(deleteLogEndpoint, async (context) => {
    const deletedLog = await deleteLog(context, context.params.clientId);
    return deletedLog ?? {};
  });

  router.addRoute(listLogsEndpoint, async ({ transaction, userId, query }) => {
    const afterKey = decodeCursor(query.cursor, creationKeySchema);
    return buildPage(await listLogs(transaction, userId, afterKey), creationKeySchema);
  });

  router.addRoute(listLogRevisionsEndpoint, ({ transaction, userId, query }) =>
    listLogRevisions(transaction, userId, query.afterRevision),
  );
}
