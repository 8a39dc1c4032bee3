import { listPicksEndpoint } from '@coached/api/endpoints/picks';
import { toTimestamp } from '@coached/domain/zonedTime';
import type { Router } from '../../http/router.ts';
import { listPublishedPicks } from './queries.ts';

export function addPickRoutes(router: Router): void {
  router.addRoute(listPicksEndpoint, async ({ transaction, params, nowMs }) => ({
    items: await listPublishedPicks(transaction, params.coachId, toTimestamp(nowMs)),
  }));
}
