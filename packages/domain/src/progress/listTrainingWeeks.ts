import { roundToMinutes } from '../duration.ts';
import { addWeeks, getWeekStart, listDates, type LocalDate } from '../localDate.ts';
import type { WorkoutLog } from '../workoutLog.ts';

export const GRID_WEEK_COUNT = 12;
export const TREND_WEEK_COUNT = 8;

export type TrainingDay = { date: LocalDate; minuteCount: number; isFuture: boolean };

export type TrainingWeek = {
  weekStart: LocalDate;
  minuteCount: number;
  /** Monday to Sunday. */
  days: TrainingDay[];
};

/** Any training is at least one minute, so that a day with a log never looks like a rest day. */
function toMinuteCount(durationSec: number): number {
  return durationSec > 0 ? Math.max(1, roundToMinutes(durationSec)) : 0;
}

/** Returns the `GRID_WEEK_COUNT` ISO weeks that end with the week of `today`, oldest first. */
export function listTrainingWeeks(logs: readonly WorkoutLog[], today: LocalDate): TrainingWeek[] {
  const firstWeekStart = addWeeks(getWeekStart(today), 1 - GRID_WEEK_COUNT);
  const durationSecByDate = new Map<LocalDate, number>();
  const getDurationSec = (date: LocalDate): number => durationSecByDate.get(date) ?? 0;
  for (const { localDate, durationSec } of logs) {
    if (localDate >= firstWeekStart && localDate <= today) {
      durationSecByDate.set(localDate, getDurationSec(localDate) + durationSec);
    }
  }

  return Array.from({ length: GRID_WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addWeeks(firstWeekStart, weekIndex);
    const dates = listDates(weekStart, 7);
    return {
      weekStart,
      minuteCount: toMinuteCount(
        dates.reduce((totalSec, date) => totalSec + getDurationSec(date), 0),
      ),
      days: dates.map((date) => ({
        date,
        minuteCount: toMinuteCount(getDurationSec(date)),
        isFuture: date > today,
      })),
    };
  });
}
