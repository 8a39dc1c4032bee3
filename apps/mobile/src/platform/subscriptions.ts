import type { ApiClient } from '@coached/api/client';
import {
  getEntitlementEndpoint,
  submitPurchaseEndpoint,
} from '@coached/api/endpoints/subscription';
import type { Entitlement, Plan, Store } from '@coached/domain/entitlement';

export type PlanOffer = {
  plan: Plan;
  /** The store's localized price for one billing period. */
  displayPrice: string;
  /** Such as "7 days". Null unless the backend says eligible and the store offers a trial. */
  trialLength: string | null;
};

/**
 * `pending` means that the store awaits a payment or an approval. `unconfirmed` means that the
 * store completed the purchase, but the backend could not verify it yet.
 */
export type PurchaseOutcome = 'purchased' | 'pending' | 'unconfirmed' | 'cancelled';

export type Subscriptions = {
  /** Receives the store's results, also those of `purchase`. Returns the function that stops this. */
  observePurchases(): () => void;
  /** Resolves to an empty list when the store returns no products. */
  fetchPlanOffers(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<void>;
  /** Asks the backend. */
  hasActiveSubscription(): Promise<boolean>;
};

export type SubscriptionsContext = {
  userId: string;
  apiClient: ApiClient;
  /** Receives every entitlement that the backend returns. */
  onEntitlement: (entitlement: Entitlement) => void;
};

export async function fetchEntitlement({
  apiClient,
  onEntitlement,
}: SubscriptionsContext): Promise<Entitlement> {
  const entitlement = await apiClient.call(getEntitlementEndpoint, {});
  onEntitlement(entitlement);
  return entitlement;
}

export async function submitPurchase(
  { apiClient, onEntitlement }: SubscriptionsContext,
  purchase: { store: Store; purchaseToken: string },
): Promise<Entitlement> {
  const entitlement = await apiClient.call(submitPurchaseEndpoint, { body: purchase });
  onEntitlement(entitlement);
  return entitlement;
}
