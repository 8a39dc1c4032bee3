import { listCoachWorkoutsEndpoint } from '@coached/api/endpoints/studioWorkouts';
import { buildPage, creationKeySchema, decodeCursor } from '../../../http/pagination.ts';
import type { Router } from '../../../http/router.ts';
import { listCoachWorkouts } from './queries.ts';

export function addStudioWorkoutRoutes(router: Router): void {
  router.addRoute(listCoachWorkoutsEndpoint, async ({ transaction, coachId, query }) => {
    const afterKey = decodeCursor(query.cursor, creationKeySchema);
    const workouts = await listCoachWorkouts(transaction, { ...query, coachId }, afterKey);
    return buildPage(workouts, creationKeySchema);
  });
}
