import { formatDuration, roundToMinutes } from '@coached/domain/duration';
import { joinDetails } from '@coached/domain/formatWorkout';
import { formatScore } from '@coached/domain/score';
import { formatMeasurement, type DistanceUnit } from '@coached/domain/units';
import type { WorkoutLog } from '@coached/domain/workoutLog';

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

/** Returns the score, distance, duration and scaling of `log` as one line. */
export function formatLogDetails(log: WorkoutLog, distanceUnit: DistanceUnit): string {
  return joinDetails([
    formatScore(log),
    log.distanceKm === null ? null : formatMeasurement(log.distanceKm, distanceUnit),
    formatLogDuration(log.durationSec),
    formatScaling(log),
  ]);
}
