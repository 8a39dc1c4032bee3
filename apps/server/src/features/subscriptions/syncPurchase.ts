import { calculateSubscriptionTerm } from '@coached/domain/subscriptionTerm';
import { toTimestamp } from '@coached/domain/zonedTime';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { lockKey, lockMember } from '../../database/locks.ts';
import { ApiError } from '../../http/ApiError.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { findUserById } from '../account/queries.ts';
import { acknowledgePurchaseJob } from './googlePlay/acknowledgePurchaseJob.ts';
import {
  detachSubscription,
  findSubscription,
  isPurchaseReplaced,
  updateEntitlement,
  type Subscription,
} from './queries.ts';
import { saveSubscription } from './saveSubscription.ts';
import { getStoreVerifier, type PurchaseKey, type VerifiedPurchase } from './storeVerifier.ts';

/** Returns null when the purchase names no buyer, or one whose account was deleted. */
async function findBuyerId(
  database: Database,
  { buyerId }: VerifiedPurchase,
): Promise<string | null> {
  const userId = z.uuid().safeParse(buyerId);
  const buyer = userId.success ? await findUserById(database, userId.data) : null;
  return buyer?.id ?? null;
}

async function retireSubscription(
  transaction: Database,
  { id, userId }: Subscription,
  nowMs: number,
): Promise<void> {
  await lockMember(transaction, userId);
  await detachSubscription(transaction, id, toTimestamp(nowMs - 1));
  await updateEntitlement(transaction, userId);
}

/**
 * Fetches the current state of a purchase from its store and saves it. Purchases, restores,
 * notifications and the refresh job all call this, so their order and repetition do not matter.
 *
 * Returns the id of the one user who owns the purchase, or null when it is unpaid, replaced or
 * ownerless. `claimantId` becomes the owner only when neither its buyer nor an earlier owner exists.
 */
export async function syncPurchase(
  { database, clock, storeVerifiers }: Services,
  key: PurchaseKey,
  claimantId: string | null = null,
): Promise<string | null> {
  const { store, purchaseId } = key;
  const nowMs = clock.getNowMs();
  const verifiedAt = toTimestamp(nowMs);
  const purchase = await getStoreVerifier(storeVerifiers, store).fetchPurchase(purchaseId);
  if (!purchase) {
    return null;
  }
  const { plan, isTrial, replacedPurchaseId } = purchase;

  return database.transaction().execute(async (transaction) => {
    // One change can involve two purchases and two users, so narrower locks could deadlock.
    await lockKey(transaction, `purchases:${store}`);
    if (await isPurchaseReplaced(transaction, key)) {
      return null;
    }
    const stored = await findSubscription(transaction, key);
    if (stored?.verifiedAt && stored.verifiedAt > verifiedAt) {
      // A concurrent call has saved a newer state.
      return stored.userId;
    }
    const replaced = replacedPurchaseId
      ? await findSubscription(transaction, { store, purchaseId: replacedPurchaseId })
      : null;
    const buyerId = await findBuyerId(transaction, purchase);
    const userId = buyerId ?? stored?.userId ?? replaced?.userId ?? claimantId;
    if (userId === null) {
      return null;
    }

    if (replaced) {
      await retireSubscription(transaction, replaced, nowMs);
    }
    // The App Store keeps the purchase id when one Apple Account subscribes again for another user.
    if (stored && stored.userId !== userId) {
      await retireSubscription(transaction, stored, nowMs);
    }
    await saveSubscription(transaction, {
      ...key,
      ...calculateSubscriptionTerm(purchase, nowMs),
      userId,
      plan,
      isTrial,
      replacedPurchaseId,
      verifiedAt,
    });
    if (purchase.needsAcknowledgement) {
      await enqueueJob(transaction, acknowledgePurchaseJob, { purchaseId });
    }
    return userId;
  });
}

/** Like `syncPurchase`, but returns null when the store rejects the purchase, which no retry fixes. */
export async function syncPurchaseIfValid(
  services: Services,
  key: PurchaseKey,
): Promise<string | null> {
  try {
    return await syncPurchase(services, key);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'invalid_purchase')) {
      throw error;
    }
    services.logger.warn({ err: error, store: key.store }, 'invalid purchase ignored');
    return null;
  }
}
