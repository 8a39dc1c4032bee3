import { formatDuration, roundToMinutes } from '@coached/domain/duration';
import { formatLocalDate, type LocalDate } from '@coached/domain/localDate';
import type { WorkoutLog } from '@coached/domain/workoutLog';

/** Returns "Jan 4", or "Dec 28, 2026" for a date in another year than `today`. */
export function formatLogDate(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = formatLocalDate(date, 'YYYY') === formatLocalDate(today, 'YYYY');
  return formatLocalDate(date, isCurrentYear ? 'MMM D' : 'MMM D, YYYY');
}

/** Returns "45 s" or whole minutes, because `m:ss` could be mistaken for a finish time. */
export function formatLogDuration(durationSec: number): string {
  return durationSec < 60 ? formatDuration(durationSec) : `${roundToMinutes(durationSec)} min`;
}

/** Returns null for a log that was completed as written. */
export function formatScaling({ adaptation, isAsPrescribed }: WorkoutLog): string | null {
  if (adaptation) {
    return 'Adapted';
  }
  return isAsPrescribed ? null : 'Scaled';
}
