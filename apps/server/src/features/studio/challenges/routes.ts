import {
  deleteChallengeEndpoint,
  getMeanWeeklyGoalEndpoint,
  getStudioChallengeEndpoint,
  listStudioChallengesEndpoint,
  saveChallengeEndpoint,
} from '@coached/api/endpoints/studioChallenges';
import { getLocalDate } from '@coached/domain/zonedTime';
import { ApiError } from '../../../http/ApiError.ts';
import { buildPage, decodeCursor } from '../../../http/pagination.ts';
import type { Router } from '../../../http/router.ts';
import {
  challengeKeySchema,
  listCoachChallenges,
  listWeekWorkouts,
} from '../../challenges/queries.ts';
import { deleteChallenge, getCoachChallenge, getMeanWeeklyGoal } from './queries.ts';
import { saveChallenge } from './saveChallenge.ts';
import { listSnapshots } from './snapshotQueries.ts';

export function addStudioChallengeRoutes(router: Router): void {
  router.addRoute(listStudioChallengesEndpoint, async ({ transaction, coachId, query }) => {
    const afterKey = decodeCursor(query.cursor, challengeKeySchema);
    const filter = { coachId, includesDrafts: true };
    return buildPage(await listCoachChallenges(transaction, filter, afterKey), challengeKeySchema);
  });

  router.addRoute(getStudioChallengeEndpoint, async ({ transaction, coachId, params }) => {
    const challenge = await getCoachChallenge(transaction, { coachId, ...params });
    const workouts = await listWeekWorkouts(transaction, challenge.id);
    return {
      ...challenge,
      workoutsByWeek: Array.from({ length: challenge.weeks }, (_, weekIndex) =>
        workouts.filter((workout) => workout.weekIndex === weekIndex),
      ),
      snapshots: await listSnapshots(transaction, challenge.id),
    };
  });

  router.addRoute(saveChallengeEndpoint, async ({ params, body, ...context }) => {
    const { transaction, coachId, nowMs, timezone } = context;
    await saveChallenge(
      transaction,
      { coachId, ...params, ...body },
      getLocalDate(nowMs, timezone),
    );
    return {};
  });

  router.addRoute(deleteChallengeEndpoint, async ({ transaction, coachId, params }) => {
    const { id, progressTotal } = await getCoachChallenge(transaction, { coachId, ...params });
    if (progressTotal > 0) {
      throw new ApiError('conflict', `challenge ${id} has progressTotal ${progressTotal}`);
    }
    await deleteChallenge(transaction, id);
    return {};
  });

  router.addRoute(getMeanWeeklyGoalEndpoint, ({ transaction }) => getMeanWeeklyGoal(transaction));
}
