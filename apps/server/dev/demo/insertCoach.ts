import { DAY_MS, HOUR_MS } from '@coached/domain/duration';
import { workoutContentSchema } from '@coached/domain/workout';
import { toTimestamp } from '@coached/domain/zonedTime';
import { createCoach, type CreatedCoach } from '../../src/features/coaches/createCoach.ts';
import { saveCoachWorkout } from '../../src/features/studio/workouts/saveCoachWorkout.ts';
import type { CommunityDefinition } from './content/communityDefinition.ts';
import type { DemoContext } from './demoContext.ts';
import { onboardUser } from './onboardUser.ts';

const ACCOUNT_AGE_MS = 200 * DAY_MS;

/** Inserts the coach of `community` with their workouts, picks and announcement. */
export async function insertCoach(
  context: DemoContext,
  community: CommunityDefinition,
): Promise<CreatedCoach> {
  const { transaction, nowMs } = context;
  await onboardUser(context, {
    email: community.coach.email,
    createdAtMs: nowMs - ACCOUNT_AGE_MS,
    answers: { displayName: community.coach.name, level: 'advanced', setups: [community.setup] },
  });
  const coach = await createCoach(transaction, community.coach);
  const { coachId } = coach;

  for (const workout of [...community.picks, community.draftWorkout]) {
    const content = workoutContentSchema.parse(workout);
    await saveCoachWorkout(transaction, { coachId, workoutId: workout.id }, content);
  }
  const picks = community.picks.map((workout, position) => ({
    coachId,
    workoutId: workout.id,
    position,
    publishedAt: toTimestamp(nowMs - (1 + 3 * position) * DAY_MS),
  }));
  await transaction.insertInto('coachPicks').values(picks).execute();
  await transaction
    .insertInto('announcements')
    .values({ coachId, text: community.announcement, pinnedAt: toTimestamp(nowMs - HOUR_MS) })
    .execute();
  return coach;
}
