import { DAY_MS, MINUTE_MS } from './duration.ts';
import { toTimestamp, type Timestamp } from './zonedTime.ts';

/** Keeps a renewing subscription active while the store has not yet reported its renewal. */
const RENEWAL_LEEWAY_MS = DAY_MS;

const MIN_REFRESH_DELAY_MS = 10 * MINUTE_MS;
const MAX_REFRESH_DELAY_MS = DAY_MS;

/** A subscription's latest billing period, according to its store. */
export type BillingPeriod = {
  /**
   * `active` includes a grace period and the remainder of a cancelled period. `suspended` is a
   * failed payment or a pause, from which the subscription can recover.
   */
  status: 'active' | 'suspended' | 'ended';
  endsAtMs: number;
  isAutoRenewing: boolean;
};

type SubscriptionTerm = {
  /** The last instant of access. */
  expiresAt: Timestamp;
  renewsAt: Timestamp | null;
  /** When to ask the store again, in case a notification is lost. */
  refreshAt: Timestamp | null;
};

export function calculateSubscriptionTerm(
  { status, endsAtMs, isAutoRenewing }: BillingPeriod,
  nowMs: number,
): SubscriptionTerm {
  if (status !== 'active') {
    return {
      expiresAt: toTimestamp(Math.min(endsAtMs, nowMs - 1)),
      renewsAt: null,
      refreshAt: status === 'suspended' ? toTimestamp(nowMs + MAX_REFRESH_DELAY_MS) : null,
    };
  }
  const remainingMs = Math.max(endsAtMs - nowMs, MIN_REFRESH_DELAY_MS);
  return {
    expiresAt: toTimestamp(isAutoRenewing ? endsAtMs + RENEWAL_LEEWAY_MS : endsAtMs),
    renewsAt: isAutoRenewing ? toTimestamp(endsAtMs) : null,
    refreshAt: toTimestamp(nowMs + Math.min(remainingMs, MAX_REFRESH_DELAY_MS)),
  };
}
