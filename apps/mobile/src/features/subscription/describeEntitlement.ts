import type { Entitlement } from '@coached/domain/entitlement';
import { formatLocalDate } from '@coached/domain/localDate';
import { getLocalDate, type Timestamp } from '@coached/domain/zonedTime';
import { PLAN_LABELS } from './planText.ts';

export function describeEntitlement(
  { active, plan, trial, expiresAt, renewsAt }: Entitlement,
  timezone: string,
): { title: string; subtitle: string } {
  const formatDate = (timestamp: Timestamp): string =>
    formatLocalDate(getLocalDate(Date.parse(timestamp), timezone), 'MMM D, YYYY');

  if (!active) {
    return {
      title: 'Not subscribed',
      subtitle:
        expiresAt === null
          ? 'Browsing is free. Subscribe to start training.'
          : `Your access ended on ${formatDate(expiresAt)}`,
    };
  }
  const title = plan === null ? 'Complimentary access' : `${PLAN_LABELS[plan]} plan`;
  if (renewsAt !== null) {
    const date = formatDate(renewsAt);
    return {
      title,
      subtitle: trial ? `Free trial. First payment on ${date}` : `Renews on ${date}`,
    };
  }
  if (expiresAt !== null) {
    return { title, subtitle: `${trial ? 'Free trial' : 'Active'} until ${formatDate(expiresAt)}` };
  }
  return { title, subtitle: 'Active, with no end date' };
}
