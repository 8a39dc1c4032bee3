import { z } from 'zod';
import { MINUTE_MS } from './duration.ts';
import type { LocalDate } from './localDate.ts';
import type { WorkoutLog } from './workoutLog.ts';
import { getLocalDate, timestampSchema, toTimestamp } from './zonedTime.ts';

export const REMINDER_MINUTES_OPTIONS = [0, 15, 30, 60];

/** Converts a timestamp to UTC, so that start times sort as text. That can change its year. */
export const startsAtSchema = timestampSchema
  .pipe(z.string().overwrite((timestamp) => toTimestamp(Date.parse(timestamp))))
  .pipe(timestampSchema);

export const scheduleEntrySchema = z.object({
  id: z.uuid(),
  workoutId: z.uuid(),
  startsAt: startsAtSchema,
  /** How many minutes before `startsAt` the reminder fires. */
  reminderMin: z.literal(REMINDER_MINUTES_OPTIONS),
});
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;

export const scheduleStatusSchema = z.enum(['planned', 'done', 'missed']);
export type ScheduleStatus = z.infer<typeof scheduleStatusSchema>;

export type LoggedDay = Pick<WorkoutLog, 'workoutId' | 'localDate' | 'timezone'>;

/**
 * A log of the workout on the entry's local day completes it. That day is taken in the log's own
 * time zone, so travel never undoes a completion. `timezone` is the member's current zone.
 */
export function calculateScheduleStatus(
  { workoutId, startsAt }: Pick<ScheduleEntry, 'workoutId' | 'startsAt'>,
  { logs, today, timezone }: { logs: readonly LoggedDay[]; today: LocalDate; timezone: string },
): ScheduleStatus {
  const startsAtMs = Date.parse(startsAt);
  const isCompleted = logs.some(
    (log) =>
      log.workoutId === workoutId && log.localDate === getLocalDate(startsAtMs, log.timezone),
  );
  if (isCompleted) {
    return 'done';
  }
  return getLocalDate(startsAtMs, timezone) < today ? 'missed' : 'planned';
}

/** Returns null when the reminder's time is not after `nowMs`. */
export function findReminderTimeMs(
  { startsAt, reminderMin }: Pick<ScheduleEntry, 'startsAt' | 'reminderMin'>,
  nowMs: number,
): number | null {
  const reminderTimeMs = Date.parse(startsAt) - reminderMin * MINUTE_MS;
  return reminderTimeMs > nowMs ? reminderTimeMs : null;
}
