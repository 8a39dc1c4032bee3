import { getWorkoutEndpoint, listWorkoutsEndpoint } from '@coached/api/endpoints/workouts';
import { buildPage, decodeCursor } from '../../http/pagination.ts';
import type { Router } from '../../http/router.ts';
import { getWorkout, libraryKeySchema, listLibraryWorkouts } from './queries.ts';

export function addWorkoutRoutes(router: Router): void {
  router.addRoute(listWorkoutsEndpoint, async ({ transaction, query }) => {
    const afterKey = decodeCursor(query.cursor, libraryKeySchema);
    return buildPage(await listLibraryWorkouts(transaction, query, afterKey), libraryKeySchema);
  });

  router.addRoute(getWorkoutEndpoint, ({ transaction, params }) =>
    getWorkout(transaction, params.workoutId),
  );
}
