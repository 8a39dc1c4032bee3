import { expect, test } from 'vitest';
import {
  getInstantMs,
  getLocalDate,
  getLocalDateTime,
  timestampSchema,
  timezoneSchema,
} from './zonedTime.ts';

test.each([
  ['2027-01-03T23:30Z', 'Europe/Paris', '2027-01-04'],
  ['2027-01-04T03:30Z', 'America/Los_Angeles', '2027-01-03'],
  ['2027-01-07T19:00Z', 'Pacific/Auckland', '2027-01-08'],
])('%s in %s is on %s', (timestamp, timezone, expectedDate) => {
  expect(getLocalDate(Date.parse(timestamp), timezone)).toBe(expectedDate);
});

test('prints the hour after midnight as 00', () => {
  expect(getLocalDateTime(Date.parse('2027-01-04T00:05Z'), 'UTC')).toEqual({
    date: '2027-01-04',
    time: '00:05',
  });
});

test.each([
  ['a time after a transition', '2027-03-14', '07:00', '2027-03-14T11:00Z'],
  ['a skipped time', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
])('resolves %s in New York', (_description, date, time, expectedTimestamp) => {
  expect(getInstantMs({ date, time }, 'America/New_York')).toBe(Date.parse(expectedTimestamp));
});

test.each(['Mars/Olympus', '+01:00', ''])('rejects the time zone %j', (timezone) => {
  expect(timezoneSchema.safeParse(timezone).success).toBe(false);
});

test.each([
  ['2027-01-12T12:00:00+14:00', true],
  ['2027-01-12T12:00:00-03:30', true],
  ['2027-01-12T12:00:00+23:59', false],
  ['1970-01-01T00:00:00+14:00', false],
  ['2199-12-31T23:59:59-12:00', false],
])('the validity of the timestamp %s is %s', (timestamp, isValid) => {
  expect(timestampSchema.safeParse(timestamp).success).toBe(isValid);
});
