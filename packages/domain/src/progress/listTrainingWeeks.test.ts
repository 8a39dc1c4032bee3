import { expect, test } from 'vitest';
import { buildWorkoutLog } from '../../test/fixtures.ts';
import { listDates } from '../localDate.ts';
import { listTrainingWeeks } from './listTrainingWeeks.ts';

const WEDNESDAY = '2027-01-13';

function listWeeks(...logFields) {
  return listTrainingWeeks(logFields.map(buildWorkoutLog), WEDNESDAY);
}

test('covers the 84 days that end on the Sunday of the current week', () => {
  const dates = listWeeks().flatMap(({ days }) => days.map(({ date }) => date));

  expect(dates).toEqual(listDates('2026-10-26', 84));
});

test('marks the days after today as future', () => {
  const futureDays = listWeeks().flatMap(({ days }) => days.filter(({ isFuture }) => isFuture));

  expect(futureDays.map(({ date }) => date)).toEqual([
    '2027-01-14',
    '2027-01-15',
    '2027-01-16',
    '2027-01-17',
  ]);
});

test('puts a Sunday and the next Monday in different weeks', () => {
  const weeks = listWeeks(
    { localDate: '2027-01-10', durationSec: 600 },
    { localDate: '2027-01-11', durationSec: 1200 },
  );

  expect(weeks.slice(-2)).toMatchObject([
    { weekStart: '2027-01-04', minuteCount: 10 },
    { weekStart: '2027-01-11', minuteCount: 20 },
  ]);
});

test('sums the seconds of a week before it rounds to minutes', () => {
  const weeks = listWeeks(
    { localDate: '2027-01-11', durationSec: 90 },
    { localDate: '2027-01-12', durationSec: 90 },
  );

  expect(weeks.at(-1).minuteCount).toBe(3);
});

test('sums the logs of one day', () => {
  const weeks = listWeeks(
    { localDate: '2027-01-11', durationSec: 600 },
    { localDate: '2027-01-11', durationSec: 900 },
  );

  expect(weeks.at(-1).days[0].minuteCount).toBe(25);
});

test('counts a day with a 20-second log as one minute', () => {
  expect(listWeeks({ localDate: '2027-01-11', durationSec: 20 }).at(-1).days[0].minuteCount).toBe(
    1,
  );
});

test('ignores a log that is dated after today', () => {
  expect(listWeeks({ localDate: '2027-01-14' }).at(-1).minuteCount).toBe(0);
});
