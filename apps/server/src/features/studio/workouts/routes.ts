import {
  getCoachWorkoutEndpoint,
  listCoachWorkoutsEndpoint,
  saveCoachWorkoutEndpoint,
  setWorkoutArchivedEndpoint,
} from '@coached/api/endpoints/studioWorkouts';
import { toTimestamp } from '@coached/domain/zonedTime';
import { buildPage, creationKeySchema, decodeCursor } from '../../../http/pagination.ts';
import type { Router } from '../../../http/router.ts';
import { deletePick } from '../picks/queries.ts';
import { lockCoachWorkouts } from './lockCoachWorkouts.ts';
import { getCoachWorkout, listCoachWorkouts, updateWorkout } from './queries.ts';
import { saveCoachWorkout } from './saveCoachWorkout.ts';

export function addStudioWorkoutRoutes(router: Router): void {
  router.addRoute(listCoachWorkoutsEndpoint, async ({ transaction, coachId, query }) => {
    const afterKey = decodeCursor(query.cursor, creationKeySchema);
    const workouts = await listCoachWorkouts(transaction, { ...query, coachId }, afterKey);
    return buildPage(workouts, creationKeySchema);
  });

  router.addRoute(getCoachWorkoutEndpoint, ({ transaction, coachId, params }) =>
    getCoachWorkout(transaction, { coachId, ...params }),
  );

  router.addRoute(saveCoachWorkoutEndpoint, ({ transaction, coachId, params, body }) =>
    saveCoachWorkout(transaction, { coachId, ...params }, body),
  );

  router.addRoute(
    setWorkoutArchivedEndpoint,
    async ({ transaction, coachId, params, body, nowMs }) => {
      await lockCoachWorkouts(transaction, coachId);
      const { id } = await getCoachWorkout(transaction, { coachId, ...params });
      await updateWorkout(transaction, id, {
        archivedAt: body.isArchived ? toTimestamp(nowMs) : null,
      });
      if (body.isArchived) {
        await deletePick(transaction, { coachId, workoutId: id });
      }
      return {};
    },
  );
}
