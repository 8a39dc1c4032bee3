import { getStreakEndpoint } from '@coached/api/endpoints/streaks';
import { calculateStreak } from '@coached/domain/progress/calculateStreak';
import { getLocalDate } from '@coached/domain/zonedTime';
import { ApiError } from '../../http/ApiError.ts';
import type { Router } from '../../http/router.ts';
import { findStreakSource } from './queries.ts';

export function addStreakRoutes(router: Router): void {
  router.addRoute(getStreakEndpoint, async ({ transaction, userId, params, query, nowMs }) => {
    if (params.userId !== userId) {
      throw new ApiError('forbidden', `userId ${params.userId} is not the caller`);
    }
    const source = await findStreakSource(transaction, userId);
    if (!source) {
      throw new ApiError('not_found', `user ${userId} has no profile`);
    }
    return calculateStreak({
      ...source,
      today: query.today ?? getLocalDate(nowMs, source.timezone),
    });
  });
}
