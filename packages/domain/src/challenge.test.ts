import { expect, test } from 'vitest';
import {
  calculateContribution,
  countUnlockedWeeks,
  hasEndedInEveryTimezone,
  isWeekWorkoutCompleted,
} from './challenge.ts';
import { formatChallengeDates, formatChallengeStatus } from './formatChallenge.ts';

const period = { startDate: '2027-01-04', weeks: 2 };

test.each([
  ['2026-12-01', 0],
  ['2027-01-03', 0],
  ['2027-01-04', 1],
  ['2027-01-10', 1],
  ['2027-01-11', 2],
  ['2027-06-01', 2],
])('on %s, %i of two weeks from January 4 are unlocked', (today, expectedCount) => {
  expect(countUnlockedWeeks(period, today)).toBe(expectedCount);
});

test('counts the logs from the first day through the last', () => {
  const logs = [
    { localDate: '2027-01-03', durationSec: 1 },
    { localDate: '2027-01-04', durationSec: 20 },
    { localDate: '2027-01-17', durationSec: 300 },
    { localDate: '2027-01-18', durationSec: 4000 },
  ];

  expect(calculateContribution(period, logs)).toEqual({ logCount: 2, durationSec: 320 });
});

test.each([
  ['2027-01-18T11:59:59Z', false],
  ['2027-01-18T12:00:00Z', true],
])('at %s, the last day is over in every time zone: %s', (timestamp, expected) => {
  expect(hasEndedInEveryTimezone(period, Date.parse(timestamp))).toBe(expected);
});

test.each([
  ['2027-01-10', 'fran', false],
  ['2027-01-11', 'fran', true],
  ['2027-01-11', 'cindy', false],
])(
  'a log on %s of %s completes fran in the week of January 11: %s',
  (localDate, workoutId, expected) => {
    expect(
      isWeekWorkoutCompleted({ workoutId: 'fran', unlockDate: '2027-01-11' }, [
        { workoutId, localDate },
      ]),
    ).toBe(expected);
  },
);

test.each([
  ['2026-12-30', 'Starts in 5 days'],
  ['2027-01-03', 'Starts tomorrow'],
  ['2027-01-04', 'Week 1 of 2'],
  ['2027-01-17', 'Week 2 of 2'],
  ['2027-01-18', 'Ended'],
])('on %s the status reads "%s"', (today, expectedText) => {
  expect(formatChallengeStatus(period, today)).toBe(expectedText);
});

test('the dates end with the last day that counts', () => {
  expect(formatChallengeDates(period)).toBe('Jan 4 – Jan 17, 2027');
});

test('dates in two years name both years', () => {
  expect(formatChallengeDates({ startDate: '2026-12-28', weeks: 6 })).toBe(
    'Dec 28, 2026 – Feb 7, 2027',
  );
});
