import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { ApiError } from '../../../http/ApiError.ts';
import { getProductPlan } from '../getProductPlan.ts';
import type { VerifiedPurchase } from '../storeVerifier.ts';

type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

const STATUS_BY_STATE: Record<string, VerifiedPurchase['status'] | 'unpaid'> = {
  SUBSCRIPTION_STATE_PENDING: 'unpaid',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'unpaid',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
};

/** A deferred plan change lists both plans, and the future one has no `expiryTime` yet. */
function findCurrentItem(lineItems: LineItem[]): LineItem | null {
  const getExpiryMs = ({ expiryTime }: LineItem): number =>
    expiryTime ? Date.parse(expiryTime) : 0;
  return lineItems.toSorted((left, right) => getExpiryMs(right) - getExpiryMs(left))[0] ?? null;
}

/** Returns null for a subscription that has never been paid. */
export function toVerifiedPurchase(subscription: PlaySubscription): VerifiedPurchase | null {
  const state = subscription.subscriptionState ?? 'SUBSCRIPTION_STATE_UNSPECIFIED';
  const status = STATUS_BY_STATE[state];
  if (status === undefined) {
    throw new ApiError('invalid_purchase', `subscriptionState ${state} is not supported`);
  }
  if (status === 'unpaid') {
    return null;
  }
  const item = findCurrentItem(subscription.lineItems ?? []);
  if (!item?.productId || !item.expiryTime) {
    throw new ApiError('invalid_purchase', 'no line item has a productId and an expiryTime');
  }
  // A re-subscription made in the Play Store names its buyer only through the expired purchase.
  const accountIdentifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;

  return {
    status,
    endsAtMs: Date.parse(item.expiryTime),
    isAutoRenewing: item.autoRenewingPlan?.autoRenewEnabled === true,
    plan: getProductPlan(item.productId),
    isTrial: item.offerPhase?.freeTrial !== undefined,
    buyerId: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseId:
      subscription.linkedPurchaseToken ??
      subscription.outOfAppPurchaseContext?.expiredPurchaseToken ??
      null,
    needsAcknowledgement:
      status === 'active' && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
