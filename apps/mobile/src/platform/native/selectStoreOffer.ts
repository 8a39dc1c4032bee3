import { formatCount } from '@coached/domain/text';
import type {
  PricingPhaseAndroid,
  ProductSubscription,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'react-native-iap';
import type { PlanOffer } from '../subscriptions.ts';

export type StoreOffer = Omit<PlanOffer, 'plan'> & {
  /** Selects the offer in Google Play. Null in the App Store. */
  offerToken: string | null;
};

const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;
const ISO_PERIOD_UNITS = ['year', 'month', 'week', 'day'];

/** Returns "1 week 3 days" for "P1W3D". */
function formatIsoPeriod(period: string): string {
  const counts = ISO_PERIOD_PATTERN.exec(period)?.slice(1) ?? [];
  return ISO_PERIOD_UNITS.flatMap((unit, index) => {
    const count = Number(counts[index] ?? 0);
    return count > 0 ? formatCount(count, unit) : [];
  }).join(' ');
}

function selectAppStoreOffer(product: ProductSubscriptionIOS, isTrialAllowed: boolean): StoreOffer {
  const trial = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  const trialLength =
    isTrialAllowed && trial?.period && trial.period.unit !== 'unknown'
      ? formatCount(trial.period.value * (trial.periodCount ?? 1), trial.period.unit)
      : null;
  return { displayPrice: product.displayPrice, trialLength, offerToken: null };
}

function listPhases(offer: SubscriptionOffer | undefined): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

function isBasePlan(offer: SubscriptionOffer): boolean {
  return listPhases(offer).length === 1;
}

/** An offer with a discounted phase is excluded, because the Paywall could not state its terms. */
function isFreeTrial(offer: SubscriptionOffer): boolean {
  const phases = listPhases(offer);
  return phases.length === 2 && phases[0]?.priceAmountMicros === '0';
}

function selectGooglePlayOffer(
  { subscriptionOffers }: ProductSubscriptionAndroid,
  isTrialAllowed: boolean,
): StoreOffer | null {
  const trial = isTrialAllowed ? subscriptionOffers.find(isFreeTrial) : undefined;
  const offer = trial ?? subscriptionOffers.find(isBasePlan);
  const [trialPhase] = listPhases(trial);
  const recurringPhase = listPhases(offer).at(-1);
  if (!offer?.offerTokenAndroid || !recurringPhase) {
    return null;
  }
  return {
    displayPrice: recurringPhase.formattedPrice,
    trialLength: trialPhase ? formatIsoPeriod(trialPhase.billingPeriod) : null,
    offerToken: offer.offerTokenAndroid,
  };
}

/** Returns the product's free trial when `isTrialAllowed`, and otherwise its regular price. */
export function selectStoreOffer(
  product: ProductSubscription,
  isTrialAllowed: boolean,
): StoreOffer | null {
  return product.platform === 'ios'
    ? selectAppStoreOffer(product, isTrialAllowed)
    : selectGooglePlayOffer(product, isTrialAllowed);
}
