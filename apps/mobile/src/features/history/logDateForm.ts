import { isFutureLog } from '@coached/domain/buildLog';
import { localDateSchema, type LocalDate } from '@coached/domain/localDate';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import { getInstantMs, getLocalDate, toTimestamp } from '@coached/domain/zonedTime';
import type { z } from 'zod';

/** The time of day of a log for which the member gives only a date. */
export const DEFAULT_LOG_TIME = '12:00';

export type LogDateContext = {
  nowMs: number;
  /** The device's time zone. */
  timezone: string;
  /** The log that the form edits. Null for a new log. */
  log: WorkoutLog | null;
};

type LogStart = Pick<WorkoutLog, 'startedAt' | 'timezone'>;

function getLogStart(date: LocalDate, { nowMs, timezone, log }: LogDateContext): LogStart {
  if (date === log?.localDate) {
    return { startedAt: log.startedAt, timezone: log.timezone };
  }
  const isToday = date === getLocalDate(nowMs, timezone);
  const startedAtMs = isToday ? nowMs : getInstantMs({ date, time: DEFAULT_LOG_TIME }, timezone);
  return { startedAt: toTimestamp(startedAtMs), timezone };
}

/** Converts a date field to the start of its log. An unchanged date stays valid after travel. */
export function createLogDateSchema(context: LogDateContext): z.ZodType<LogStart> {
  const { nowMs, timezone, log } = context;
  return localDateSchema
    .refine(
      (localDate) => localDate === log?.localDate || !isFutureLog({ localDate, timezone }, nowMs),
      'Choose today or an earlier date.',
    )
    .transform((date) => getLogStart(date, context));
}
