import type { Database } from '../../database/database.ts';
import { lockMember } from '../../database/locks.ts';
import { updateEntitlement, upsertSubscription, type NewSubscription } from './queries.ts';

/** Stores a verified purchase or a complimentary grant, and updates the user's entitlement. */
export async function saveSubscription(
  transaction: Database,
  subscription: NewSubscription,
): Promise<void> {
  await lockMember(transaction, subscription.userId);
  await upsertSubscription(transaction, subscription);
  await updateEntitlement(transaction, subscription.userId);
}
