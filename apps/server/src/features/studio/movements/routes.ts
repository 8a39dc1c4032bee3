import { saveCoachMovementEndpoint } from '@coached/api/endpoints/studioMovements';
import { buildCoachMovement, MAX_COACH_MOVEMENT_COUNT } from '@coached/domain/coachMovement';
import { ApiError } from '../../../http/ApiError.ts';
import type { Router } from '../../../http/router.ts';
import { listMovementsByIds } from '../../movements/queries.ts';
import { countCoachMovements, upsertMovement } from './queries.ts';

export function addStudioMovementRoutes(router: Router): void {
  router.addRoute(saveCoachMovementEndpoint, async ({ transaction, coachId, params, body }) => {
    const [source] = await listMovementsByIds(transaction, [body.sourceMovementId]);
    if (!source?.isBuiltIn) {
      throw new ApiError(
        'invalid_input',
        `sourceMovementId ${body.sourceMovementId} is not a built-in movement`,
      );
    }
    const movement = buildCoachMovement(source, { ...body, id: params.movementId, coachId });
    await upsertMovement(transaction, movement);
    if ((await countCoachMovements(transaction, coachId)) > MAX_COACH_MOVEMENT_COUNT) {
      throw new ApiError(
        'conflict',
        `coach ${coachId} already has ${MAX_COACH_MOVEMENT_COUNT} movements`,
      );
    }
    return movement;
  });
}
