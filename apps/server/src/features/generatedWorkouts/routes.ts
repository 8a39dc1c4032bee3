import { saveGeneratedWorkoutEndpoint } from '@coached/api/endpoints/generatedWorkouts';
import { estimateWorkoutMinutes } from '@coached/domain/estimateWorkoutSeconds';
import { indexMovements, type MovementById } from '@coached/domain/movement';
import { listAllBlocks, type WorkoutContent } from '@coached/domain/workout';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Router } from '../../http/router.ts';
import { listMovementsByIds } from '../movements/queries.ts';
import { findGeneratedWorkout, insertGeneratedWorkout } from './queries.ts';

/** Throws when `content` refers to any other movement than a built-in one. */
async function getBuiltInMovements(
  database: Database,
  content: WorkoutContent,
): Promise<MovementById> {
  const movementIds = listAllBlocks(content).map(({ movementId }) => movementId);
  const movementById = indexMovements(await listMovementsByIds(database, movementIds));
  const invalidId = movementIds.find((movementId) => !movementById.get(movementId)?.isBuiltIn);
  if (invalidId !== undefined) {
    throw new ApiError(
      'invalid_input',
      `movementId ${invalidId} is not the lower-case id of a built-in movement`,
    );
  }
  return movementById;
}

export function addGeneratedWorkoutRoutes(router: Router): void {
  router.addRoute(
    saveGeneratedWorkoutEndpoint,
    async ({ transaction, userId, entitlementTerm, params: { workoutId }, body }) => {
      if (entitlementTerm === null) {
        throw new ApiError('subscription_required', `user ${userId} has never had an entitlement`);
      }
      const movementById = await getBuiltInMovements(transaction, body);
      await insertGeneratedWorkout(transaction, {
        ...body,
        id: workoutId,
        coachId: null,
        ownerId: userId,
        generated: true,
        estMinutes: estimateWorkoutMinutes({ movementById, workout: body }),
      });
      const workout = await findGeneratedWorkout(transaction, userId, workoutId);
      if (!workout) {
        throw new ApiError('conflict', `workoutId ${workoutId} belongs to another author`);
      }
      return workout;
    },
  );
}
