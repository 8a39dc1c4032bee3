import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export function buildAppStoreProduct(id, offerFields = {}) {
  const trial = {
    type: 'introductory',
    paymentMode: 'free-trial',
    period: { unit: 'week', value: 1 },
    ...offerFields,
  };
  return {
    id,
    type: 'subs',
    platform: 'ios',
    displayPrice: '€9.99',
    subscriptionGroupIdIOS: 'group',
    subscriptionOffers: [trial],
  };
}

/** `introductoryPhases` precede the recurring phase in the offer whose token is `trial`. */
export function buildGooglePlayProduct(
  id,
  introductoryPhases = [{ priceAmountMicros: '0', billingPeriod: 'P1W' }],
) {
  const recurringPhase = { priceAmountMicros: '9990000', formattedPrice: '€9.99' };
  const buildOffer = (offerTokenAndroid, pricingPhaseList) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  return {
    id,
    type: 'subs',
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [
      buildOffer('trial', [...introductoryPhases, recurringPhase]),
      buildOffer('base', [recurringPhase]),
    ],
  };
}

export function buildPurchase(fields = {}) {
  return { purchaseState: 'purchased', purchaseToken: `test:annual:${randomUUID()}`, ...fields };
}

/** A stand-in for react-native-iap, written from its types. It runs no store code. */
export function createFakeIapLibrary(initialState = {}) {
  const events = new EventEmitter();
  const buildProduct = Platform.OS === 'ios' ? buildAppStoreProduct : buildGooglePlayProduct;
  const state = {
    products: [buildProduct('coached_monthly'), buildProduct('coached_annual')],
    isEligibleForIntroOffer: true,
    /** The purchase sheet ends with `errorCode` when it is set, and otherwise with `nextPurchase`. */
    errorCode: null,
    nextPurchase: buildPurchase(),
    ownedPurchases: [],
    finishedPurchases: [],
    requests: [],
    ...initialState,
  };

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }

  function deliverPurchase(purchase) {
    state.ownedPurchases.push(purchase);
    events.emit('purchase', purchase);
  }

  return {
    state,
    deliverPurchase,
    initConnection: async () => true,
    fetchProducts: async () => state.products,
    isEligibleForIntroOfferIOS: async () => state.isEligibleForIntroOffer,
    getAppTransactionIOS: async () => ({ appTransactionId: '7001' }),
    purchaseUpdatedListener: (listener) => addListener('purchase', listener),
    purchaseErrorListener: (listener) => addListener('failure', listener),
    restorePurchases: async () => {},
    getAvailablePurchases: async () => state.ownedPurchases,
    finishTransaction: async ({ purchase }) => void state.finishedPurchases.push(purchase),
    async requestPurchase({ request }) {
      state.requests.push(request);
      if (state.errorCode) {
        events.emit('failure', { code: state.errorCode, message: 'store error' });
      } else {
        deliverPurchase(state.nextPurchase);
      }
    },
  };
}
