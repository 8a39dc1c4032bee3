import { hasErrorCode, isTransientError } from '@coached/api/errors';
import noop from 'lodash/noop';
import { Platform as OperatingSystem } from 'react-native';
import type { Purchase } from 'react-native-iap';
import {
  fetchEntitlement,
  submitPurchase,
  type PurchaseOutcome,
  type Subscriptions,
  type SubscriptionsContext,
} from '../subscriptions.ts';
import {
  connectToStore,
  fetchCatalogOffers,
  preparePurchaseRequest,
  type IapLibrary,
} from './storeCatalog.ts';

type StoreError = { code?: string; message: string };

/** How the store's purchase sheet ended. */
type SheetResult = { purchase: Purchase } | { error: StoreError };

export function createStoreSubscriptions(
  context: SubscriptionsContext,
  iap: IapLibrary,
): Subscriptions {
  const store = OperatingSystem.OS === 'ios' ? 'app_store' : 'google_play';
  /** Set while the purchase sheet is open, because its result arrives through the listeners. */
  let resolveSheet: ((result: SheetResult) => void) | null = null;

  function closeSheet(result: SheetResult): void {
    resolveSheet?.(result);
    resolveSheet = null;
  }

  /** A failure is harmless: the App Store delivers again, and the server acknowledges for Play. */
  function finishTransaction(purchase: Purchase): Promise<void> {
    return iap.finishTransaction({ purchase, isConsumable: false }).catch(noop);
  }

  /**
   * Returns whether the member is entitled afterwards. The transaction is finished only once the
   * backend has recorded it, so that the store keeps a purchase that could not be submitted.
   */
  async function confirmPurchase(purchase: Purchase): Promise<boolean> {
    const { purchaseState, purchaseToken } = purchase;
    if (purchaseState === 'pending' || !purchaseToken) {
      return false;
    }
    try {
      const { active } = await submitPurchase(context, { store, purchaseToken });
      await finishTransaction(purchase);
      return active;
    } catch (error) {
      if (hasErrorCode(error, 'purchase_in_use')) {
        // The backend has recorded it for its owner.
        await finishTransaction(purchase);
      }
      throw error;
    }
  }

  /** Returns whether any purchase of the store account entitles the member. */
  async function confirmOwnedPurchases(): Promise<boolean> {
    await connectToStore(iap);
    const purchases = await iap.getAvailablePurchases();
    const results = await Promise.allSettled(purchases.map(confirmPurchase));
    const isEntitled = results.some((result) => result.status === 'fulfilled' && result.value);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure && !isEntitled) {
      throw failure.reason;
    }
    return isEntitled;
  }

  async function awaitConfirmation(confirmation: Promise<boolean>): Promise<PurchaseOutcome> {
    try {
      if (await confirmation) {
        return 'purchased';
      }
    } catch (error) {
      if (isTransientError(error)) {
        return 'unconfirmed';
      }
      throw error;
    }
    throw new Error('the store returned no purchase with an active subscription');
  }

  async function getOutcome(result: SheetResult): Promise<PurchaseOutcome> {
    if ('purchase' in result) {
      return result.purchase.purchaseState === 'pending'
        ? 'pending'
        : awaitConfirmation(confirmPurchase(result.purchase));
    }
    const { code = 'unknown', message } = result.error;
    switch (code) {
      case 'user-cancelled':
        return 'cancelled';
      case 'deferred-payment':
      case 'pending':
        return 'pending';
      case 'already-owned':
      case 'duplicate-purchase':
        return awaitConfirmation(confirmOwnedPurchases());
      default:
        throw new Error(`the purchase failed with code ${code}: ${message}`);
    }
  }

  return {
    observePurchases() {
      const updateListener = iap.purchaseUpdatedListener(
        (purchase) => {
          if (resolveSheet) {
            closeSheet({ purchase });
          } else {
            // `hasActiveSubscription` retries after a failure.
            confirmPurchase(purchase).catch(noop);
          }
        },
        // Buying a subscription that the Apple Account already has repeats its transaction.
        { dedupeTransactionIOS: false },
      );
      const errorListener = iap.purchaseErrorListener((error) => closeSheet({ error }));
      connectToStore(iap).catch(noop);
      return () => {
        updateListener.remove();
        errorListener.remove();
      };
    },

    fetchPlanOffers: () => fetchCatalogOffers(context, iap),

    async purchase(plan) {
      const request = await preparePurchaseRequest(context, iap, plan);
      const result = await new Promise<SheetResult>((resolve) => {
        resolveSheet = resolve;
        iap.requestPurchase({ type: 'subs', request }).catch((error: unknown) => {
          closeSheet({ error: error instanceof Error ? error : { message: String(error) } });
        });
      });
      return getOutcome(result);
    },

    async restore() {
      await connectToStore(iap);
      // When the member dismisses Apple's sign-in prompt, the purchases on the device still count.
      await iap.restorePurchases().catch((error: unknown) => {
        if (!iap.isUserCancelledError(error)) {
          throw error;
        }
      });
      await confirmOwnedPurchases();
    },

    async hasActiveSubscription() {
      const { active } = await fetchEntitlement(context);
      // The store can hold a paid purchase that never reached the backend.
      return active || confirmOwnedPurchases().catch(() => false);
    },
  };
}
