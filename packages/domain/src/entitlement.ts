import { z } from 'zod';
import { DAY_MS } from './duration.ts';
import { timestampSchema } from './zonedTime.ts';

/** How long the phone trusts a cached entitlement without reaching the server. */
const OFFLINE_GRACE_MS = DAY_MS;

export const planSchema = z.enum(['monthly', 'annual']);
export type Plan = z.infer<typeof planSchema>;

/** The subscription products, which have the same ids in App Store Connect and the Play Console. */
export const PRODUCT_ID_BY_PLAN: Record<Plan, string> = {
  monthly: 'coached_monthly',
  annual: 'coached_annual',
};

export const storeSchema = z.enum(['app_store', 'google_play']);
export type Store = z.infer<typeof storeSchema>;

export const entitlementSchema = z.object({
  userId: z.uuid(),
  active: z.boolean(),
  /** Null for a complimentary entitlement, and before the first purchase. */
  plan: planSchema.nullable(),
  store: storeSchema.nullable(),
  trial: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  /** The next charge. Null when the subscription will not renew. */
  renewsAt: timestampSchema.nullable(),
  isTrialEligible: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The term of a granted entitlement. A null `expiresAt` never expires. */
export type EntitlementTerm = Pick<Entitlement, 'expiresAt'>;

/** `term` is null for a user who has never had an entitlement. */
export function isEntitledAt(term: EntitlementTerm | null, instantMs: number): boolean {
  return term !== null && (term.expiresAt === null || instantMs <= Date.parse(term.expiresAt));
}

/** A session that the phone's cached entitlement allowed to start can always be saved. */
export function canSaveLog(
  term: EntitlementTerm | null,
  startedAtMs: number,
  nowMs: number,
): boolean {
  return isEntitledAt(term, nowMs) || isEntitledAt(term, startedAtMs - OFFLINE_GRACE_MS);
}

export type CachedEntitlement = { entitlement: Entitlement; fetchedAtMs: number };

/** `unverified` means that the phone must reach the server before it can decide. */
export type EntitlementStatus = 'active' | 'inactive' | 'unverified';

export function getEntitlementStatus(
  cached: CachedEntitlement | null,
  nowMs: number,
): EntitlementStatus {
  // The absolute value stops a device clock that was set back from extending the cache.
  if (cached === null || Math.abs(nowMs - cached.fetchedAtMs) > OFFLINE_GRACE_MS) {
    return 'unverified';
  }
  return cached.entitlement.active ? 'active' : 'inactive';
}
