import type { Database } from '../../database/database.ts';
import { lockMember } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import { updateEntitlement, upsertSubscription, type NewSubscription } from './queries.ts';

/** Stores a verified purchase or a complimentary grant, and updates the user's entitlement. */
export async function saveSubscription(
  transaction: Database,
  subscription: NewSubscription,
): Promise<void> {
  await lockMember(transaction, subscription.userId);
  if (!(await upsertSubscription(transaction, subscription))) {
    throw new ApiError('purchase_in_use', 'the purchase already entitles another account');
  }
  await updateEntitlement(transaction, subscription.userId);
}
