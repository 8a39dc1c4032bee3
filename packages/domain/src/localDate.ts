import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';
import { DAY_MS } from './duration.ts';

dayjs.extend(isoWeek);
dayjs.extend(utc);

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** `isoText` is a date or a timestamp. The range keeps every derived year at four digits. */
export function isInSupportedYears(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200';
}

export const UNSUPPORTED_YEAR_MESSAGE = 'Choose a date between 1970 and 2199.';

export const localDateSchema = z.iso
  .date('Choose a valid date.')
  .refine(isInSupportedYears, UNSUPPORTED_YEAR_MESSAGE);

function toLocalDate(day: dayjs.Dayjs): LocalDate {
  return day.toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  // Streaks call this once per week, and dayjs would create several objects each time.
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addWeeks(date: LocalDate, weekCount: number): LocalDate {
  return addDays(date, 7 * weekCount);
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(dayjs.utc(date).startOf('isoWeek'));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** `template` uses the dayjs format tokens, such as `ddd, MMM D`. */
export function formatLocalDate(date: LocalDate, template: string): string {
  return dayjs.utc(date).format(template);
}

/** Returns "Jan 4", or "Dec 28, 2026" for a date in another year than `referenceDate`. */
export function formatShortDate(date: LocalDate, referenceDate: LocalDate): string {
  const isSameYear = formatLocalDate(date, 'YYYY') === formatLocalDate(referenceDate, 'YYYY');
  return formatLocalDate(date, isSameYear ? 'MMM D' : 'MMM D, YYYY');
}
