import {
  listOpenReportsEndpoint,
  resolveReportEndpoint,
} from '@coached/api/endpoints/studioReports';
import { buildPage, creationKeySchema, decodeCursor } from '../../../http/pagination.ts';
import type { Router } from '../../../http/router.ts';
import { listOpenReports, resolveReport } from '../../moderation/reportQueries.ts';

export function addStudioReportRoutes(router: Router): void {
  router.addRoute(listOpenReportsEndpoint, async ({ transaction, coachId, query }) => {
    const afterKey = decodeCursor(query.cursor, creationKeySchema);
    return buildPage(await listOpenReports(transaction, coachId, afterKey), creationKeySchema);
  });

  router.addRoute(resolveReportEndpoint, async ({ transaction, params, body }) => {
    await resolveReport(transaction, params.reportId, body.status);
    return {};
  });
}
