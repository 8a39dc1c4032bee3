import { expect, test } from 'vitest';
import { HOUR_MS } from './duration.ts';
import { canSaveLog, getEntitlementStatus } from './entitlement.ts';

test.each([
  [true, 24, 'active'],
  [true, 25, 'unverified'],
  [true, -25, 'unverified'],
  [false, 1, 'inactive'],
])(
  'a cached entitlement with active %s and an age of %d hours is %s',
  (active, ageHours, expected) => {
    const cached = { entitlement: { active }, fetchedAtMs: 0 };

    expect(getEntitlementStatus(cached, ageHours * HOUR_MS)).toBe(expected);
  },
);

test.each([
  ['2027-03-02T12:00:00.000Z', true],
  ['2027-03-02T12:00:00.001Z', false],
])(
  'after an expiry at noon on March 1, canSaveLog for a start at %s is %s',
  (startedAt, expected) => {
    const term = { expiresAt: '2027-03-01T12:00:00.000Z' };

    expect(canSaveLog(term, Date.parse(startedAt), Date.parse('2027-04-01'))).toBe(expected);
  },
);
