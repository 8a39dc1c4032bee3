import type { Database } from '../../database/database.ts';
import { getOrCreateUser } from '../account/getOrCreateUser.ts';
import { updateUser } from '../account/queries.ts';
import { saveSubscription } from '../subscriptions/saveSubscription.ts';
import { createInviteCode } from './createInviteCode.ts';
import { deactivateMembership, findActiveCoachId } from './queries.ts';

type NewCoach = { email: string; name: string; bio: string; inviteCode?: string };

export type CreatedCoach = { coachId: string; userId: string; inviteCode: string };

/** Makes the new or existing user with `email` a coach, with a complimentary entitlement. */
export async function createCoach(
  transaction: Database,
  { email, name, bio, inviteCode = createInviteCode() }: NewCoach,
): Promise<CreatedCoach> {
  const { id: userId, displayName } = await getOrCreateUser(transaction, email);
  await updateUser(transaction, userId, { role: 'coach', displayName: displayName || name });
  await saveSubscription(transaction, { userId, expiresAt: null });

  const joinedCoachId = await findActiveCoachId(transaction, userId);
  if (joinedCoachId !== null) {
    await deactivateMembership(transaction, { userId, coachId: joinedCoachId });
  }
  return transaction
    .insertInto('coaches')
    .values({ userId, name, bio, inviteCode })
    .returning(['id as coachId', 'userId', 'inviteCode'])
    .executeTakeFirstOrThrow();
}
