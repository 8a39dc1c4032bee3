import type { Plan } from '@coached/domain/entitlement';
import type { PlanOffer } from '../../platform/subscriptions.ts';

export const PLAN_LABELS: Record<Plan, string> = { annual: 'Annual', monthly: 'Monthly' };

export const BILLING_PERIOD_LABELS: Record<Plan, string> = {
  annual: 'per year',
  monthly: 'per month',
};

export function formatRenewalTerms({ plan, displayPrice, trialLength }: PlanOffer): string {
  const price = `${displayPrice} ${BILLING_PERIOD_LABELS[plan]}`;
  const charge = trialLength === null ? price : `Free for ${trialLength}, then ${price}`;
  return `${charge}. Renews automatically until you cancel in your store account.`;
}
