import type { FriendChallenge } from '@coached/api/endpoints/friendChallenges';
import { isEntitledAt } from '@coached/domain/entitlement';
import { getFriendChallengeStatus } from '@coached/domain/friendChallenge';
import type { Database } from '../../database/database.ts';
import type { Caller } from '../../database/runAsUser.ts';
import { ApiError } from '../../http/ApiError.ts';
import { listChallengeRows, listWorkoutsByIds } from './queries.ts';

export type FriendChallengeContext = Caller & { transaction: Database; nowMs: number };

/** With `challengeId`, the result has at most that challenge. */
export async function listFriendChallenges(
  { transaction, userId, entitlementTerm, nowMs }: FriendChallengeContext,
  challengeId?: string,
): Promise<FriendChallenge[]> {
  const rows = await listChallengeRows(transaction, userId, challengeId);
  if (rows.length === 0) {
    return [];
  }
  const workoutIds = rows.map(({ workoutId }) => workoutId);
  const workouts = await listWorkoutsByIds(transaction, workoutIds);
  return rows.flatMap((row) => {
    const workout = workouts.find(({ id }) => id === row.workoutId);
    const status = getFriendChallengeStatus(row, nowMs);
    const results = isEntitledAt(entitlementTerm, nowMs) ? row.results : null;
    // An account deletion can remove the workout between the two queries.
    return workout ? [{ ...row, workout, status, results }] : [];
  });
}

export async function getFriendChallenge(
  context: FriendChallengeContext,
  challengeId: string,
): Promise<FriendChallenge> {
  const [challenge] = await listFriendChallenges(context, challengeId);
  if (!challenge) {
    throw new ApiError(
      'not_found',
      `friend challenge ${challengeId} does not exist or is not readable`,
    );
  }
  return challenge;
}
