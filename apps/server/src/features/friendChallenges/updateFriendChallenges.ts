import type { LogChange, LogContext } from '../logs/logChange.ts';
import { updateCompletion } from './queries.ts';

/** Runs no statement for an activity, or for an edit that keeps `startedAt`. */
export async function updateFriendChallenges(
  { transaction, userId }: LogContext,
  { previousLog, log }: LogChange,
): Promise<void> {
  const workoutId = (log ?? previousLog)?.workoutId;
  if (workoutId && previousLog?.startedAt !== log?.startedAt) {
    await updateCompletion(transaction, { toId: userId, workoutId });
  }
}
