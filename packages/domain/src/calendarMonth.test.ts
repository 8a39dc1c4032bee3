import { expect, test } from 'vitest';
import { getNextMonthStart, getPreviousMonthStart, listMonthWeeks } from './calendarMonth.ts';

test.each([
  ['2027-01-31', '2026-12-01', '2027-02-01'],
  ['2028-02-29', '2028-01-01', '2028-03-01'],
  ['2027-12-01', '2027-11-01', '2028-01-01'],
])('the months around %s start on %s and %s', (date, previousStart, nextStart) => {
  expect([getPreviousMonthStart(date), getNextMonthStart(date)]).toEqual([
    previousStart,
    nextStart,
  ]);
});

test.each([
  ['2027-01-13', '2026-12-28', '2027-01-31'],
  ['2027-02-28', '2027-02-01', '2027-02-28'],
  ['2027-05-01', '2027-04-26', '2027-06-06'],
])('the weeks of the month of %s run from %s to %s', (date, firstDate, lastDate) => {
  const dates = listMonthWeeks(date).flat();

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});
