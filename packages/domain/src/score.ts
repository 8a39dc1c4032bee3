import { formatClock } from './duration.ts';
import { formatCount } from './text.ts';
import type { WorkoutFormat } from './trainingOptions.ts';
import type { WorkoutLog } from './workoutLog.ts';

export type Score = Pick<WorkoutLog, 'rounds' | 'extraReps' | 'timeSec'>;

export function isScoredByTime(format: WorkoutFormat | null): boolean {
  return format === 'for_time' || format === 'ladder';
}

/** Returns text such as "7 rounds" or "7 rounds + 12". */
export function formatRounds(rounds: number, extraReps: number | null): string {
  return `${formatCount(rounds, 'round')}${extraReps ? ` + ${extraReps}` : ''}`;
}

/** Returns null for an activity, and for a workout that was saved without a score. */
export function formatScore(log: Score & Pick<WorkoutLog, 'workoutFormat'>): string | null {
  if (isScoredByTime(log.workoutFormat)) {
    return log.timeSec === null ? null : formatClock(log.timeSec);
  }
  if (log.workoutFormat === null || log.rounds === null) {
    return null;
  }
  return log.workoutFormat === 'emom'
    ? formatCount(log.rounds, 'interval')
    : formatRounds(log.rounds, log.extraReps);
}
