import { expect, test } from 'vitest';
import { formatTimeAgo } from './formatTimeAgo.ts';

test.each([
  ['2027-01-13T12:05:00Z', 'Just now'],
  ['2027-01-13T11:59:01Z', 'Just now'],
  ['2027-01-13T11:00:01Z', '59 min ago'],
  ['2027-01-13T11:00:00Z', '1 hour ago'],
  ['2027-01-06T12:00:01Z', '6 days ago'],
  ['2027-01-06T03:00:00Z', 'Jan 5, 2027'],
])('at noon UTC on 2027-01-13 in New York, %s reads "%s"', (timestamp, expectedText) => {
  const deviceTime = { nowMs: Date.parse('2027-01-13T12:00:00Z'), timezone: 'America/New_York' };

  expect(formatTimeAgo(timestamp, deviceTime)).toBe(expectedText);
});
