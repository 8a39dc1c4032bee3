import { getStudioHomeEndpoint } from '@coached/api/endpoints/studioHome';
import type { Router } from '../../../http/router.ts';
import { getHomeSummary, listAttentionItems } from './queries.ts';

export function addStudioHomeRoutes(router: Router): void {
  router.addRoute(getStudioHomeEndpoint, async ({ transaction, coachId, nowMs }) => ({
    ...(await getHomeSummary(transaction, coachId, nowMs)),
    attentionItems: await listAttentionItems(transaction, coachId, nowMs),
  }));
}
