import type { LocalDate } from '@coached/domain/localDate';
import { getLocalDate } from '@coached/domain/zonedTime';

export const BROWSER_TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function getBrowserTime(): { nowMs: number; timezone: string; today: LocalDate } {
  const nowMs = Date.now();
  return { nowMs, timezone: BROWSER_TIMEZONE, today: getLocalDate(nowMs, BROWSER_TIMEZONE) };
}
