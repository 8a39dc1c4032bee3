import { describe, expect, test } from 'vitest';
import { calculateScheduleStatus, findReminderTimeMs } from './schedule.ts';

describe('calculateScheduleStatus', () => {
  const entry = { workoutId: 'a', startsAt: '2027-01-10T22:00:00-08:00' };
  const timezone = 'America/Los_Angeles';

  test.each([
    ['2027-01-09', 'planned'],
    ['2027-01-10', 'planned'],
    ['2027-01-11', 'missed'],
  ])('on %s, an entry of 2027-01-10 without a log is %s', (today, expected) => {
    expect(calculateScheduleStatus(entry, { logs: [], today, timezone })).toBe(expected);
  });

  test.each([
    ['its workout on its day', 'done', { workoutId: 'a', localDate: '2027-01-10' }],
    ['its workout on another day', 'missed', { workoutId: 'a', localDate: '2027-01-11' }],
    ['another workout on its day', 'missed', { workoutId: 'b', localDate: '2027-01-10' }],
    ['an activity on its day', 'missed', { workoutId: null, localDate: '2027-01-10' }],
  ])('a past entry with a log of %s is %s', (_, expected, log) => {
    const logs = [{ ...log, timezone }];

    expect(calculateScheduleStatus(entry, { logs, today: '2027-01-20', timezone })).toBe(expected);
  });

  test('stays done in a time zone where the entry is on the next day', () => {
    const logs = [{ workoutId: 'a', localDate: '2027-01-10', timezone }];

    expect(
      calculateScheduleStatus(entry, { logs, today: '2027-01-20', timezone: 'America/New_York' }),
    ).toBe('done');
  });
});

describe('findReminderTimeMs', () => {
  const entry = { startsAt: '2027-01-10T18:00:00Z', reminderMin: 15 };

  test('is reminderMin before startsAt', () => {
    expect(findReminderTimeMs(entry, Date.parse('2027-01-10T17:44:59Z'))).toBe(
      Date.parse('2027-01-10T17:45:00Z'),
    );
  });

  test('is null once that time has been reached', () => {
    expect(findReminderTimeMs(entry, Date.parse('2027-01-10T17:45:00Z'))).toBeNull();
  });
});
