import { randomUUID } from 'node:crypto';
import { buildKeywords } from '@coached/domain/buildKeywords';
import { estimateWorkoutMinutes } from '@coached/domain/estimateWorkoutSeconds';
import { hasSameMainPart } from '@coached/domain/hasSameMainPart';
import { indexMovements, type MovementById } from '@coached/domain/movement';
import { listAllBlocks, type Workout, type WorkoutContent } from '@coached/domain/workout';
import type { Database } from '../../../database/database.ts';
import { ApiError } from '../../../http/ApiError.ts';
import { listMovementsByIds } from '../../movements/queries.ts';
import { toWorkoutRow } from '../../workouts/workoutRow.ts';
import { lockCoachWorkouts } from './lockCoachWorkouts.ts';
import {
  findCoachWorkout,
  insertWorkout,
  markWorkoutReplaced,
  replaceWorkoutReferences,
  updateWorkout,
  type WorkoutKey,
} from './queries.ts';

/** Throws unless every movement of `content` is built in or belongs to `coachId`. */
async function getWorkoutMovements(
  database: Database,
  coachId: string,
  content: WorkoutContent,
): Promise<MovementById> {
  const movementIds = listAllBlocks(content).map(({ movementId }) => movementId);
  const movements = await listMovementsByIds(database, movementIds);
  const movementById = indexMovements(
    movements.filter((movement) => movement.isBuiltIn || movement.coachId === coachId),
  );
  const invalidId = movementIds.find((movementId) => !movementById.has(movementId));
  if (invalidId !== undefined) {
    throw new ApiError(
      'invalid_input',
      `movementId ${invalidId} is not the lower-case id of a built-in or own movement`,
    );
  }
  return movementById;
}

/**
 * Creates or updates a workout. When the main part of a logged workout changes, a new workout takes
 * its position, so that the existing scores and records stay comparable.
 */
export async function saveCoachWorkout(
  transaction: Database,
  { coachId, workoutId }: WorkoutKey,
  content: WorkoutContent,
): Promise<Workout> {
  const movementById = await getWorkoutMovements(transaction, coachId, content);
  await lockCoachWorkouts(transaction, coachId);
  const current = await findCoachWorkout(transaction, { coachId, workoutId });
  const isReplacement = current !== null && current.hasLogs && !hasSameMainPart(current, content);

  const workout = {
    ...content,
    id: isReplacement ? randomUUID() : (current?.id ?? workoutId),
    coachId,
    ownerId: null,
    generated: false,
    estMinutes: estimateWorkoutMinutes({ movementById, workout: content }),
  };
  const row = { ...toWorkoutRow(workout), keywords: buildKeywords(workout, movementById) };

  if (current === null) {
    await insertWorkout(transaction, row);
  } else if (isReplacement) {
    const { createdAt, archivedAt } = current;
    await insertWorkout(transaction, { ...row, createdAt, archivedAt });
    await markWorkoutReplaced(transaction, current.id, workout.id);
    await replaceWorkoutReferences(transaction, current.id, workout.id);
  } else {
    await updateWorkout(transaction, current.id, row);
  }
  return workout;
}
