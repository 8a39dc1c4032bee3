import { getLeaderboardEndpoint } from '@coached/api/endpoints/leaderboard';
import type { Router } from '../../http/router.ts';
import { listLeaderboardEntries } from './queries.ts';

export function addLeaderboardRoutes(router: Router): void {
  router.addRoute(getLeaderboardEndpoint, async ({ transaction, query }) => ({
    items: await listLeaderboardEntries(transaction, query.scope),
  }));
}
