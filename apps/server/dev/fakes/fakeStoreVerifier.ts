import { DAY_MS } from '@coached/domain/duration';
import { planSchema, type Plan } from '@coached/domain/entitlement';
import { toTimestamp } from '@coached/domain/zonedTime';
import { z } from 'zod';
import type {
  StoreVerifier,
  VerifiedPurchase,
} from '../../src/features/subscriptions/storeVerifier.ts';
import { ApiError } from '../../src/http/ApiError.ts';
import type { ServerDependencies } from '../../src/services.ts';

const TRIAL_DAY_COUNT = 7;
const DAY_COUNT_BY_PLAN: Record<Plan, number> = { monthly: 30, annual: 365 };

const tokenPartsSchema = z.tuple([z.literal('test'), planSchema, z.uuid()]);

/** Accepts `test:<plan>:<uuid>`. Like a real store, it makes each user's first purchase a trial. */
export function createFakeStoreVerifier(clock: ServerDependencies['clock']): StoreVerifier {
  const purchaseById = new Map<string, VerifiedPurchase>();
  const customerIds = new Set<string>();

  function createPurchase(purchaseId: string, plan: Plan, userId: string): VerifiedPurchase {
    const isTrial = !customerIds.has(userId);
    const dayCount = isTrial ? TRIAL_DAY_COUNT : DAY_COUNT_BY_PLAN[plan];
    const purchase = {
      purchaseId,
      plan,
      isTrial,
      expiresAt: toTimestamp(clock.getNowMs() + dayCount * DAY_MS),
    };
    customerIds.add(userId);
    purchaseById.set(purchaseId, purchase);
    return purchase;
  }

  return {
    verifyPurchase(purchaseToken, userId) {
      const tokenParts = tokenPartsSchema.safeParse(purchaseToken.split(':'));
      if (!tokenParts.success) {
        return Promise.reject(
          new ApiError('invalid_purchase', 'purchaseToken is not test:<plan>:<uuid>'),
        );
      }
      const [, plan, purchaseId] = tokenParts.data;
      return Promise.resolve(
        purchaseById.get(purchaseId) ?? createPurchase(purchaseId, plan, userId),
      );
    },
  };
}
