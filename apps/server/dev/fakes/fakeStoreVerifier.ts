import { DAY_MS } from '@coached/domain/duration';
import { planSchema, type Plan } from '@coached/domain/entitlement';
import { z } from 'zod';
import type {
  AppStoreVerifier,
  GooglePlayVerifier,
  VerifiedPurchase,
} from '../../src/features/subscriptions/storeVerifier.ts';
import { ApiError } from '../../src/http/ApiError.ts';
import type { ServerDependencies } from '../../src/services.ts';

const TRIAL_DAY_COUNT = 7;
const DAY_COUNT_BY_PLAN: Record<Plan, number> = { monthly: 30, annual: 365 };

const tokenPartsSchema = z.tuple([z.literal('test'), planSchema, z.uuid()]);

/**
 * Accepts `test:<plan>:<uuid>`. Like a real store, it makes each user's first purchase a trial.
 * Its subscriptions never renew, and it sends no notifications.
 */
export function createFakeStoreVerifier(
  clock: ServerDependencies['clock'],
): AppStoreVerifier & GooglePlayVerifier {
  const purchaseById = new Map<string, VerifiedPurchase>();
  const customerIds = new Set<string>();

  function createPurchase(purchaseId: string, plan: Plan, buyerId: string): void {
    const isTrial = !customerIds.has(buyerId);
    const dayCount = isTrial ? TRIAL_DAY_COUNT : DAY_COUNT_BY_PLAN[plan];
    customerIds.add(buyerId);
    purchaseById.set(purchaseId, {
      status: 'active',
      endsAtMs: clock.getNowMs() + dayCount * DAY_MS,
      isAutoRenewing: false,
      plan,
      isTrial,
      buyerId,
      replacedPurchaseId: null,
      needsAcknowledgement: false,
    });
  }

  return {
    identifyPurchase(purchaseToken, userId) {
      const tokenParts = tokenPartsSchema.safeParse(purchaseToken.split(':'));
      if (!tokenParts.success) {
        return Promise.reject(
          new ApiError('invalid_purchase', 'purchaseToken is not test:<plan>:<uuid>'),
        );
      }
      const [, plan, purchaseId] = tokenParts.data;
      if (!purchaseById.has(purchaseId)) {
        createPurchase(purchaseId, plan, userId);
      }
      return Promise.resolve(purchaseId);
    },
    fetchPurchase: (purchaseId) => Promise.resolve(purchaseById.get(purchaseId) ?? null),
    verifyNotification: () =>
      Promise.reject(new ApiError('unauthorized', 'the fake store sends no notifications')),
    acknowledgePurchase: () => Promise.resolve(),
    signTrialDenial: (plan) => `test:trial-denial:${plan}`,
  };
}
