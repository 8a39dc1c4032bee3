import type { StoredLog } from '@coached/api/endpoints/logs';
import {
  applyLogChanges,
  buildLog,
  createWorkoutSnapshot,
  isFutureLog,
  type WorkoutSnapshot,
} from '@coached/domain/buildLog';
import { canSaveLog } from '@coached/domain/entitlement';
import {
  logInputSchema,
  workoutLogSchema,
  type LogChanges,
  type LogInput,
  type WorkoutLog,
} from '@coached/domain/workoutLog';
import type { Database } from '../../database/database.ts';
import { lockMember } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import { parseInput } from '../../http/parseInput.ts';
import { listMovementFocusTags } from '../movements/queries.ts';
import { getWorkout } from '../workouts/queries.ts';
import type { LogContext } from './logChange.ts';
import { deleteLogRow, findLog, isClientIdUsed, upsertLog } from './queries.ts';
import { updateRollups } from './updateRollups.ts';

async function findWorkoutSnapshot(
  transaction: Database,
  { workoutId, adaptation }: LogInput,
): Promise<WorkoutSnapshot | null> {
  if (workoutId === null) {
    return null;
  }
  const workout = await getWorkout(transaction, workoutId);
  const movementIds = (adaptation ?? workout).blocks.map(({ movementId }) => movementId);
  return createWorkoutSnapshot(workout, await listMovementFocusTags(transaction, movementIds));
}

async function storeLog(
  context: LogContext,
  log: WorkoutLog,
  previousLog: StoredLog | null,
): Promise<StoredLog> {
  const { transaction, userId, entitlementTerm, nowMs } = context;
  if (!canSaveLog(entitlementTerm, Date.parse(log.startedAt), nowMs)) {
    throw new ApiError(
      'subscription_required',
      `user ${userId} had no entitlement at startedAt ${log.startedAt}`,
    );
  }
  if (isFutureLog(log, nowMs)) {
    throw new ApiError(
      'invalid_input',
      `body/startedAt is on ${log.localDate}, which is after today in ${log.timezone}`,
    );
  }
  // Near the limits of the supported years, the derived `startedAt` or `localDate` is outside them.
  parseInput(workoutLogSchema, log);
  const storedLog = await upsertLog(transaction, userId, log);
  await updateRollups(context, { previousLog, log: storedLog });
  return storedLog;
}

/** A repeated `input.clientId` returns the stored log and changes nothing. */
export async function saveLog(context: LogContext, input: LogInput): Promise<StoredLog> {
  const { transaction, userId } = context;
  await lockMember(transaction, userId);
  if (await isClientIdUsed(transaction, userId, input.clientId)) {
    const existingLog = await findLog(transaction, userId, input.clientId);
    if (!existingLog) {
      throw new ApiError('log_deleted', `the log with clientId ${input.clientId} was deleted`);
    }
    return existingLog;
  }
  const snapshot = await findWorkoutSnapshot(transaction, input);
  return storeLog(context, buildLog(input, snapshot), null);
}

export async function editLog(
  context: LogContext,
  clientId: string,
  changes: LogChanges,
): Promise<StoredLog> {
  const { transaction, userId } = context;
  await lockMember(transaction, userId);
  const previousLog = await findLog(transaction, userId, clientId);
  if (!previousLog) {
    throw new ApiError('not_found', `no log has clientId ${clientId}`);
  }
  const log = applyLogChanges(workoutLogSchema.parse(previousLog), changes);
  parseInput(logInputSchema, log);
  return storeLog(context, log, previousLog);
}

/** Returns the deleted log. Repeating a deletion changes nothing and returns null. */
export async function deleteLog(context: LogContext, clientId: string): Promise<StoredLog | null> {
  const { transaction, userId } = context;
  await lockMember(transaction, userId);
  const previousLog = await findLog(transaction, userId, clientId);
  if (previousLog) {
    await deleteLogRow(transaction, previousLog);
    await updateRollups(context, { previousLog, log: null });
  } else if (!(await isClientIdUsed(transaction, userId, clientId))) {
    throw new ApiError('not_found', `no log has clientId ${clientId}`);
  }
  return previousLog;
}
