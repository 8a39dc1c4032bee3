import type { Database } from '../../database/database.ts';
import { lockKey, lockMember } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import {
  activateMembership,
  deactivateMembership,
  findActiveCoachId,
  isMemberRemoved,
} from './queries.ts';

/** Makes `coachId` the only active membership of `userId`. Changes nothing when it already is. */
export async function joinCoach(
  transaction: Database,
  userId: string,
  coachId: string,
): Promise<void> {
  await lockMember(transaction, userId);
  const activeCoachId = await findActiveCoachId(transaction, userId);
  if (activeCoachId === coachId) {
    return;
  }
  if (await isMemberRemoved(transaction, { userId, coachId })) {
    throw new ApiError('member_removed', `coach ${coachId} has removed user ${userId}`);
  }
  if (activeCoachId !== null) {
    // A switch updates two member counts, so two switches in opposite directions could deadlock.
    await lockKey(transaction, 'switch_coach');
    await deactivateMembership(transaction, { userId, coachId: activeCoachId });
  }
  await activateMembership(transaction, { userId, coachId });
}
