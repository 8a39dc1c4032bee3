import {
  listStudioPicksEndpoint,
  publishPickEndpoint,
  removePickEndpoint,
  reorderPicksEndpoint,
} from '@coached/api/endpoints/studioPicks';
import type { Router } from '../../../http/router.ts';
import { lockCoachWorkouts } from '../workouts/lockCoachWorkouts.ts';
import { publishPick } from './publishPick.ts';
import { deletePick, listStudioPicks, updatePickPositions } from './queries.ts';

export function addStudioPickRoutes(router: Router): void {
  router.addRoute(listStudioPicksEndpoint, async ({ transaction, coachId, nowMs }) => ({
    items: await listStudioPicks(transaction, coachId, nowMs),
  }));

  router.addRoute(reorderPicksEndpoint, async ({ transaction, coachId, body, nowMs }) => {
    await lockCoachWorkouts(transaction, coachId);
    const picks = await listStudioPicks(transaction, coachId, nowMs);
    const workoutIds = picks
      .map(({ workout }) => workout.id)
      .sort((first, second) => body.workoutIds.indexOf(first) - body.workoutIds.indexOf(second));
    await updatePickPositions(transaction, coachId, workoutIds);
    return {};
  });

  router.addRoute(publishPickEndpoint, async ({ transaction, coachId, params, body, nowMs }) => {
    await publishPick(transaction, { coachId, ...params }, { publishAt: body.publishAt, nowMs });
    return {};
  });

  router.addRoute(removePickEndpoint, async ({ transaction, coachId, params }) => {
    await lockCoachWorkouts(transaction, coachId);
    await deletePick(transaction, { coachId, ...params });
    return {};
  });
}
