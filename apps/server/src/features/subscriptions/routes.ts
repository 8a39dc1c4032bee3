import {
  appStoreNotificationEndpoint,
  getEntitlementEndpoint,
  googlePlayNotificationEndpoint,
  signTrialDenialEndpoint,
  submitPurchaseEndpoint,
} from '@coached/api/endpoints/subscription';
import { MINUTE_MS } from '@coached/domain/duration';
import type { Store } from '@coached/domain/entitlement';
import type { RateLimitOptions } from '@fastify/rate-limit';
import { ApiError } from '../../http/ApiError.ts';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { getEntitlement } from './queries.ts';
import { getStoreVerifier } from './storeVerifier.ts';
import { syncPurchase, syncPurchaseIfValid } from './syncPurchase.ts';

/** Each submission uses the store's API quota, which all members share. */
const PURCHASE_RATE_LIMIT: RateLimitOptions = {
  max: 60,
  timeWindow: MINUTE_MS,
  keyGenerator: ({ headers, ip }) => headers.authorization ?? ip,
};

async function handleNotification(
  services: Services,
  store: Store,
  purchaseId: string | null,
): Promise<void> {
  if (purchaseId !== null) {
    await syncPurchaseIfValid(services, { store, purchaseId });
  }
}

export function addSubscriptionRoutes(router: Router, services: Services): void {
  const { storeVerifiers } = services;

  router.addRoute(getEntitlementEndpoint, ({ transaction, userId, nowMs }) =>
    getEntitlement(transaction, userId, nowMs),
  );

  router.addPrivilegedRoute(
    submitPurchaseEndpoint,
    async ({ database, userId, body: { store, purchaseToken } }) => {
      const verifier = getStoreVerifier(storeVerifiers, store);
      const purchaseId = await verifier.identifyPurchase(purchaseToken, userId);
      const ownerId = await syncPurchase(services, { store, purchaseId }, userId);
      if (ownerId !== null && ownerId !== userId) {
        throw new ApiError('purchase_in_use', 'the purchase already entitles another account');
      }
      return getEntitlement(database, userId, services.clock.getNowMs());
    },
    { rateLimit: PURCHASE_RATE_LIMIT },
  );

  // A signed approval would override the App Store's limit of one trial per Apple Account.
  router.addRoute(signTrialDenialEndpoint, async ({ transaction, userId, body, nowMs }) => {
    const verifier = getStoreVerifier(storeVerifiers, 'app_store');
    const { isTrialEligible } = await getEntitlement(transaction, userId, nowMs);
    return {
      signature: isTrialEligible
        ? null
        : verifier.signTrialDenial(body.plan, body.appTransactionId),
    };
  });

  router.addPrivilegedRoute(appStoreNotificationEndpoint, async ({ body }) => {
    const verifier = getStoreVerifier(storeVerifiers, 'app_store');
    const purchaseId = await verifier.verifyNotification(body.signedPayload);
    await handleNotification(services, 'app_store', purchaseId);
    return {};
  });

  router.addPrivilegedRoute(googlePlayNotificationEndpoint, async ({ request, body }) => {
    const verifier = getStoreVerifier(storeVerifiers, 'google_play');
    const idToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const purchaseId = await verifier.verifyNotification(body.message.data, idToken);
    await handleNotification(services, 'google_play', purchaseId);
    return {};
  });
}
