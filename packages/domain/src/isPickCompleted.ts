import type { WorkoutLog } from './workoutLog.ts';
import type { Timestamp } from './zonedTime.ts';

/** A log from before the pick was published does not complete it. */
export function isPickCompleted(
  { publishedAt, workout }: { publishedAt: Timestamp; workout: { id: string } },
  logs: readonly WorkoutLog[],
): boolean {
  return logs.some((log) => log.workoutId === workout.id && log.startedAt >= publishedAt);
}
