import { MAX_PICK_COUNT } from '@coached/api/endpoints/studioPicks';
import { toTimestamp, type Timestamp } from '@coached/domain/zonedTime';
import type { Database } from '../../../database/database.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { lockCoachWorkouts } from '../workouts/lockCoachWorkouts.ts';
import {
  isPickableWorkout,
  listStudioPicks,
  updatePickPositions,
  upsertPick,
  type PickKey,
} from './queries.ts';

export async function publishPick(
  transaction: Database,
  pick: PickKey,
  { publishAt, nowMs }: { publishAt: Timestamp | null; nowMs: number },
): Promise<void> {
  const { coachId, workoutId } = pick;
  const publishAtMs = publishAt === null ? nowMs : Math.max(Date.parse(publishAt), nowMs);
  await lockCoachWorkouts(transaction, coachId);
  const picks = await listStudioPicks(transaction, coachId, nowMs);

  const existingPick = picks.find(({ workout }) => workout.id === workoutId);
  if (existingPick) {
    // A pick that stays visible keeps its time, so it remains completed for those who logged it.
    if (existingPick.isScheduled || publishAtMs > nowMs) {
      await upsertPick(transaction, pick, toTimestamp(publishAtMs));
    }
    return;
  }

  if (!(await isPickableWorkout(transaction, pick))) {
    throw new ApiError(
      'not_found',
      `workoutId ${workoutId} is not an unarchived workout of the library or the caller`,
    );
  }
  if (picks.length >= MAX_PICK_COUNT) {
    throw new ApiError('conflict', `coach ${coachId} already has ${MAX_PICK_COUNT} picks`);
  }
  await upsertPick(transaction, pick, toTimestamp(publishAtMs));
  await updatePickPositions(transaction, coachId, [
    workoutId,
    ...picks.map(({ workout }) => workout.id),
  ]);
}
