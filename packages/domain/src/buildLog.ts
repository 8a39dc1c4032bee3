import { MINUTE_MS } from './duration.ts';
import type { Movement } from './movement.ts';
import { focusSchema, type Focus } from './trainingOptions.ts';
import type { Workout } from './workout.ts';
import { ACTIVITY_LABELS, type LogChanges, type LogInput, type WorkoutLog } from './workoutLog.ts';
import { getLocalDate, toTimestamp } from './zonedTime.ts';

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** What a log keeps of its workout, so that history and posts do not depend on reading it. */
export type WorkoutSnapshot = Pick<WorkoutLog, 'title' | 'workoutFormat' | 'focusTags'>;

/** The focus tags are the focus of `workout` and the primary focus of each main movement. */
export function createWorkoutSnapshot(
  workout: Pick<Workout, 'title' | 'format' | 'focus'>,
  mainMovements: readonly Pick<Movement, 'focusTags'>[],
): WorkoutSnapshot {
  const isTrained = (focus: Focus): boolean =>
    focus === workout.focus || mainMovements.some(({ focusTags }) => focusTags[0] === focus);
  return {
    title: workout.title,
    workoutFormat: workout.format,
    focusTags: focusSchema.options.filter(isTrained),
  };
}

/** `snapshot` is null for an activity. `startedAt` is normalized to UTC, so that it sorts as text. */
export function buildLog(input: LogInput, snapshot: WorkoutSnapshot | null): WorkoutLog {
  const startedAtMs = Date.parse(input.startedAt);
  return {
    ...input,
    startedAt: toTimestamp(startedAtMs),
    localDate: getLocalDate(startedAtMs, input.timezone),
    title: snapshot?.title ?? ACTIVITY_LABELS[input.activityType ?? 'other'],
    workoutFormat: snapshot?.workoutFormat ?? null,
    focusTags: snapshot?.focusTags ?? ['conditioning'],
  };
}

export function applyLogChanges(log: WorkoutLog, changes: LogChanges): WorkoutLog {
  return buildLog({ ...log, ...changes }, log.kind === 'workout' ? log : null);
}

export function isFutureLog(
  log: Pick<WorkoutLog, 'localDate' | 'timezone'>,
  nowMs: number,
): boolean {
  return log.localDate > getLocalDate(nowMs + MAX_CLOCK_SKEW_MS, log.timezone);
}
