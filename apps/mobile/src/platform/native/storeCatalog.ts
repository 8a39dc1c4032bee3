import { signTrialDenialEndpoint } from '@coached/api/endpoints/subscription';
import { PRODUCT_ID_BY_PLAN, type Plan } from '@coached/domain/entitlement';
import type * as ReactNativeIap from 'react-native-iap';
import { fetchEntitlement, type SubscriptionsContext } from '../subscriptions.ts';
import { selectStoreOffer, type StoreOffer } from './selectStoreOffer.ts';

export type IapLibrary = typeof ReactNativeIap;

type CatalogOffer = StoreOffer & { plan: Plan };
type PurchaseRequest = ReactNativeIap.RequestSubscriptionPropsByPlatforms;

const PLAN_DISPLAY_ORDER: Plan[] = ['annual', 'monthly'];

/** Precedes every store operation, because Google Play can close the connection at any time. */
export async function connectToStore(iap: IapLibrary): Promise<void> {
  if (!(await iap.initConnection())) {
    throw new Error('initConnection returned false');
  }
}

/** Returns no products when the store is unreachable, or the device has none. */
async function fetchProducts(iap: IapLibrary): Promise<ReactNativeIap.ProductSubscription[]> {
  try {
    await connectToStore(iap);
    const skus = Object.values(PRODUCT_ID_BY_PLAN);
    const products = (await iap.fetchProducts({ skus, type: 'subs' })) ?? [];
    return products.filter((product) => product.type === 'subs');
  } catch {
    return [];
  }
}

/** Google Play omits a trial that the store account has used. The App Store has to be asked. */
async function isStoreTrialUnused(
  iap: IapLibrary,
  product: ReactNativeIap.ProductSubscription,
): Promise<boolean> {
  if (product.platform === 'android') {
    return true;
  }
  const groupId = product.subscriptionGroupIdIOS;
  return groupId ? iap.isEligibleForIntroOfferIOS(groupId).catch(() => false) : false;
}

/** An offer has a trial only when the backend and the store both allow it. */
export async function fetchCatalogOffers(
  context: SubscriptionsContext,
  iap: IapLibrary,
): Promise<CatalogOffer[]> {
  const [entitlement, products] = await Promise.all([
    fetchEntitlement(context),
    fetchProducts(iap),
  ]);
  const offers: CatalogOffer[] = [];
  for (const plan of PLAN_DISPLAY_ORDER) {
    const product = products.find(({ id }) => id === PRODUCT_ID_BY_PLAN[plan]);
    if (!product) {
      continue;
    }
    const isTrialAllowed = entitlement.isTrialEligible && (await isStoreTrialUnused(iap, product));
    const offer = selectStoreOffer(product, isTrialAllowed);
    if (offer) {
      offers.push({ ...offer, plan });
    }
  }
  return offers;
}

/** Without this signature, the App Store gives the trial to any Apple Account that has not used it. */
async function fetchTrialDenial(
  { apiClient }: SubscriptionsContext,
  iap: IapLibrary,
  plan: Plan,
): Promise<string | null> {
  const appTransaction = await iap.getAppTransactionIOS().catch(() => null);
  const appTransactionId = appTransaction?.appTransactionId;
  if (!appTransactionId) {
    return null;
  }
  const body = { plan, appTransactionId };
  return (await apiClient.call(signTrialDenialEndpoint, { body })).signature;
}

/** The request carries the user id, from which the backend learns who bought the subscription. */
export async function preparePurchaseRequest(
  context: SubscriptionsContext,
  iap: IapLibrary,
  plan: Plan,
): Promise<PurchaseRequest> {
  const sku = PRODUCT_ID_BY_PLAN[plan];
  const offers = await fetchCatalogOffers(context, iap);
  const offer = offers.find((candidate) => candidate.plan === plan);
  if (!offer) {
    throw new Error(`the store has no offer for product ${sku}`);
  }
  const { offerToken, trialLength } = offer;
  if (offerToken !== null) {
    const subscriptionOffers = [{ sku, offerToken }];
    return { google: { skus: [sku], obfuscatedAccountId: context.userId, subscriptionOffers } };
  }
  const compactJWS = trialLength === null ? await fetchTrialDenial(context, iap, plan) : null;
  return { apple: { sku, appAccountToken: context.userId, compactJWS } };
}
