import { expect, test } from 'vitest';
import { formatLastTrained } from './friendship.ts';

const deviceTime = { nowMs: Date.parse('2027-01-20T12:00:00Z'), timezone: 'UTC' };

test.each([
  [null, 'Hasn’t trained yet'],
  ['2027-01-20T12:00:00Z', 'Trained just now'],
  ['2027-01-20T10:00:00Z', 'Trained 2 hours ago'],
  ['2027-01-06T12:00:00Z', 'Trained Jan 6, 2027'],
])('a last log at %s reads "%s"', (lastTrainedAt, expected) => {
  expect(formatLastTrained(lastTrainedAt, deviceTime)).toBe(expected);
});
