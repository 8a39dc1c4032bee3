import type { Plan } from '@coached/domain/entitlement';
import type { Timestamp } from '@coached/domain/zonedTime';

/** The current state of a subscription, according to its store. */
export type VerifiedPurchase = {
  /** Identifies the subscription within its store, across renewals. */
  purchaseId: string;
  plan: Plan;
  isTrial: boolean;
  expiresAt: Timestamp;
};

export type StoreVerifier = {
  /** Throws an `invalid_purchase` error when the store does not confirm `purchaseToken`. */
  verifyPurchase(purchaseToken: string, userId: string): Promise<VerifiedPurchase>;
};
