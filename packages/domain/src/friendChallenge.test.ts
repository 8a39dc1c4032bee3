import { expect, test } from 'vitest';
import { formatTimeLeft, getFriendChallengeStatus, isCompletingLog } from './friendChallenge.ts';

const expiresAt = '2027-01-20T12:00:00Z';

test.each([
  ['sent', '2027-01-20T11:59:59Z', 'sent'],
  ['sent', expiresAt, 'expired'],
  ['accepted', expiresAt, 'expired'],
  ['completed', expiresAt, 'completed'],
  ['declined', expiresAt, 'declined'],
])('a challenge stored as %s reads at %s as %s', (status, now, expected) => {
  expect(getFriendChallengeStatus({ status, expiresAt }, Date.parse(now))).toBe(expected);
});

test.each([
  ['2027-01-13T12:00:30Z', '7 days left'],
  ['2027-01-18T12:00:00Z', '2 days left'],
  ['2027-01-18T12:00:01Z', '47 hours left'],
  ['2027-01-20T11:00:00Z', '1 hour left'],
  ['2027-01-20T11:00:01Z', 'Under an hour left'],
])('at %s the time left reads "%s"', (now, expected) => {
  expect(formatTimeLeft(expiresAt, Date.parse(now))).toBe(expected);
});

test.each([
  ['fran', '2027-01-13T11:59:59Z', false],
  ['fran', '2027-01-13T12:00:00Z', true],
  ['fran', '2027-01-20T11:59:59Z', true],
  ['fran', expiresAt, false],
  ['cindy', '2027-01-14T12:00:00Z', false],
])(
  'a log of %s started at %s completes a challenge to fran: %s',
  (workoutId, startedAt, expected) => {
    const challenge = { workout: { id: 'fran' }, expiresAt };

    expect(isCompletingLog(challenge, { workoutId, startedAt })).toBe(expected);
  },
);
