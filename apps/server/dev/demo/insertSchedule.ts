import { drawUuid } from '@coached/domain/generator/random';
import { addDays } from '@coached/domain/localDate';
import type { Workout } from '@coached/domain/workout';
import { getInstantMs, toTimestamp } from '@coached/domain/zonedTime';
import type { DemoContext } from './demoContext.ts';
import type { DemoMember } from './insertMember.ts';

const ENTRY_COUNT = 3;

/** Schedules `workouts` for every other evening from today, except those of the latest logs. */
export async function insertSchedule(
  { transaction, random, today, timezone }: DemoContext,
  { userId, logs }: DemoMember,
  workouts: Workout[],
): Promise<void> {
  const latestWorkoutIds = logs.slice(-ENTRY_COUNT).map(({ workoutId }) => workoutId);
  const entries = workouts
    .filter(({ id }) => !latestWorkoutIds.includes(id))
    .slice(0, ENTRY_COUNT)
    .map((workout, index) => {
      const date = addDays(today, 2 * index);
      const startsAt = toTimestamp(getInstantMs({ date, time: '18:30' }, timezone));
      return { id: drawUuid(random), userId, workoutId: workout.id, startsAt, reminderMin: 15 };
    });
  await transaction.insertInto('scheduledWorkouts').values(entries).execute();
}
