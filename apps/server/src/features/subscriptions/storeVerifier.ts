import type { Plan, Store } from '@coached/domain/entitlement';
import type { BillingPeriod } from '@coached/domain/subscriptionTerm';
import { ApiError } from '../../http/ApiError.ts';

/** Shorter than the phone's request timeout, so that it receives the error. */
export const STORE_TIMEOUT_MS = 8000;

/** `purchaseId` identifies a subscription within its store, across renewals. */
export type PurchaseKey = { store: Store; purchaseId: string };

/** The current state of a subscription, according to its store. */
export type VerifiedPurchase = BillingPeriod & {
  plan: Plan;
  isTrial: boolean;
  /** The user id that the app attached to the purchase. */
  buyerId: string | null;
  /** The subscription that this one replaces, after a plan change or a re-subscription. */
  replacedPurchaseId: string | null;
  needsAcknowledgement: boolean;
};

/** Methods throw `invalid_purchase` when the store rejects a purchase, and `unavailable` when it fails. */
type StoreVerifier = {
  /** Returns the purchase id of the token that `userId` submitted. It says nothing about payment. */
  identifyPurchase(purchaseToken: string, userId: string): Promise<string>;
  /** Returns null while the first payment is pending, or when it was abandoned. */
  fetchPurchase(purchaseId: string): Promise<VerifiedPurchase | null>;
};

export type AppStoreVerifier = StoreVerifier & {
  /** Returns the purchase id that the notification is about, if any. Throws `unauthorized`. */
  verifyNotification(signedPayload: string): Promise<string | null>;
  signTrialDenial(plan: Plan, appTransactionId: string): string;
};

export type GooglePlayVerifier = StoreVerifier & {
  /** Returns the purchase id that the notification is about, if any. Throws `unauthorized`. */
  verifyNotification(messageData: string, idToken: string): Promise<string | null>;
  /** Changes nothing when the purchase needs no acknowledgement. */
  acknowledgePurchase(purchaseId: string): Promise<void>;
};

export type StoreVerifiers = { app_store?: AppStoreVerifier; google_play?: GooglePlayVerifier };

export function getStoreVerifier<T extends Store>(
  verifiers: StoreVerifiers,
  store: T,
): NonNullable<StoreVerifiers[T]> {
  const verifier = verifiers[store];
  if (!verifier) {
    throw new ApiError('store_not_configured', `store ${store} is not configured`);
  }
  return verifier;
}
