import {
  getCoachEndpoint,
  getCommunityEndpoint,
  joinCoachEndpoint,
  leaveCoachEndpoint,
  searchCoachesEndpoint,
} from '@coached/api/endpoints/coaches';
import { ApiError } from '../../http/ApiError.ts';
import type { Router } from '../../http/router.ts';
import { joinCoach } from './joinCoach.ts';
import { deactivateMembership, getCoach, getCommunity, searchCoaches } from './queries.ts';

export function addCoachRoutes(router: Router): void {
  router.addRoute(searchCoachesEndpoint, async ({ transaction, query }) => ({
    items: await searchCoaches(transaction, query.search),
  }));

  router.addRoute(getCoachEndpoint, ({ transaction, params }) =>
    getCoach(transaction, params.coachId),
  );

  router.addRoute(getCommunityEndpoint, ({ transaction, coachId }) =>
    getCommunity(transaction, coachId),
  );

  router.addRoute(joinCoachEndpoint, async ({ transaction, userId, coachId, params }) => {
    if (coachId !== null) {
      throw new ApiError('forbidden', `user ${userId} is a coach and cannot join a community`);
    }
    const coach = await getCoach(transaction, params.coachId);
    await joinCoach(transaction, userId, coach.id);
    return getCommunity(transaction, coachId);
  });

  router.addRoute(leaveCoachEndpoint, async ({ transaction, userId, coachId, params }) => {
    await deactivateMembership(transaction, { userId, coachId: params.coachId });
    return getCommunity(transaction, coachId);
  });
}
