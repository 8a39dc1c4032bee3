import {
  addDays,
  countDaysBetween,
  addWeeks,
  getWeekStart,
  listDates,
  type LocalDate,
} from './localDate.ts';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function getNextMonthStart(date: LocalDate): LocalDate {
  return getMonthStart(addDays(getMonthStart(date), 31));
}

export function getPreviousMonthStart(date: LocalDate): LocalDate {
  return getMonthStart(addDays(getMonthStart(date), -1));
}

/** Returns the seven dates of each ISO week that overlaps the month of `date`. */
export function listMonthWeeks(date: LocalDate): LocalDate[][] {
  const firstWeekStart = getWeekStart(getMonthStart(date));
  const weekCount = Math.ceil(countDaysBetween(firstWeekStart, getNextMonthStart(date)) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listDates(addWeeks(firstWeekStart, weekIndex), 7),
  );
}
