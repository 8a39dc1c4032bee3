import { Platform as OperatingSystem } from 'react-native';
import type { Platform } from '../../src/platform/platform.ts';
import {
  fetchEntitlement,
  submitPurchase,
  type Subscriptions,
  type SubscriptionsContext,
} from '../../src/platform/subscriptions.ts';

const PURCHASE_TOKEN_KEY = 'purchaseToken';

/** A store that approves every purchase. Only the development server accepts its tokens. */
export function createFakeSubscriptions(
  context: SubscriptionsContext,
  { openStorage, createUuid }: Pick<Platform, 'openStorage' | 'createUuid'>,
): Subscriptions {
  const store = OperatingSystem.OS === 'android' ? 'google_play' : 'app_store';
  const storeAccount = openStorage('fake-store');
  return {
    observePurchases: () => () => undefined,

    async fetchPlanOffers() {
      const { isTrialEligible } = await fetchEntitlement(context);
      const trialLength = isTrialEligible ? '7 days' : null;
      return [
        { plan: 'annual', displayPrice: '$99.99', trialLength },
        { plan: 'monthly', displayPrice: '$14.99', trialLength },
      ];
    },

    async purchase(plan) {
      const purchaseToken = `test:${plan}:${createUuid()}`;
      storeAccount.setItem(PURCHASE_TOKEN_KEY, purchaseToken);
      await submitPurchase(context, { store, purchaseToken });
      return 'purchased';
    },

    async restore() {
      const purchaseToken = storeAccount.getItem(PURCHASE_TOKEN_KEY);
      if (purchaseToken !== null) {
        await submitPurchase(context, { store, purchaseToken });
      }
    },

    hasActiveSubscription: async () => (await fetchEntitlement(context)).active,
  };
}
