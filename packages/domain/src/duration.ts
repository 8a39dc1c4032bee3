import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration.js';

dayjs.extend(durationPlugin);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatClock(durationSec: number): string {
  const duration = dayjs.duration(durationSec, 'seconds');
  const hourCount = Math.floor(duration.asHours());
  return hourCount > 0 ? `${hourCount}:${duration.format('mm:ss')}` : duration.format('m:ss');
}

/** Returns "45 s", "20 min", or "1:30" when `durationSec` is not a whole number of minutes. */
export function formatDuration(durationSec: number): string {
  if (durationSec < 60) {
    return `${durationSec} s`;
  }
  return durationSec % 60 === 0 ? `${durationSec / 60} min` : formatClock(durationSec);
}

export function roundToMinutes(durationSec: number): number {
  return Math.round(durationSec / 60);
}
