import { buildLog, createWorkoutSnapshot } from '@coached/domain/buildLog';
import type { MovementById } from '@coached/domain/movement';
import { logInputSchema } from '@coached/domain/workoutLog';
import { toTimestamp } from '@coached/domain/zonedTime';
import type { Account } from '../../account/account.ts';
import { enqueueWrite } from '../../sync/writeQueue.ts';
import { saveLogWrite } from '../logs/logWrites.ts';
import type { WorkoutResult } from '../logs/resultForm.ts';
import { activeSessionAtom } from './sessionAtoms.ts';

/** Queues the log before it clears the session, so a crash between the two loses nothing. */
export function saveSession(
  account: Account,
  result: WorkoutResult,
  movementById: MovementById,
): void {
  const session = account.store.get(activeSessionAtom);
  if (!session) {
    return;
  }
  const { clientId, workout, timezone, startedAtMs } = session;
  const input = logInputSchema.parse({
    ...result,
    clientId,
    timezone,
    kind: 'workout',
    workoutId: workout.id,
    adaptation: session.isAdapted
      ? { blocks: workout.blocks, formatParams: workout.formatParams }
      : null,
    startedAt: toTimestamp(startedAtMs),
  });
  const movements = workout.blocks.flatMap(({ movementId }) => movementById.get(movementId) ?? []);
  enqueueWrite(account, saveLogWrite, buildLog(input, createWorkoutSnapshot(workout, movements)));
  account.store.set(activeSessionAtom, null);
}
