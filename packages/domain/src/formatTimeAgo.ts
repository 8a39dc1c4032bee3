import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration.ts';
import { formatLocalDate } from './localDate.ts';
import { formatCount } from './text.ts';
import { getLocalDate, type Timestamp } from './zonedTime.ts';

/** Returns text such as "5 min ago", or the date in `timezone` after a week. */
export function formatTimeAgo(
  timestamp: Timestamp,
  { nowMs, timezone }: { nowMs: number; timezone: string },
): string {
  const instantMs = Date.parse(timestamp);
  const ageMs = nowMs - instantMs;
  if (ageMs < MINUTE_MS) {
    return 'Just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  }
  if (ageMs < 7 * DAY_MS) {
    return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
  }
  return formatLocalDate(getLocalDate(instantMs, timezone), 'MMM D, YYYY');
}
