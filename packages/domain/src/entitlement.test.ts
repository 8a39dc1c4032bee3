import { expect, test } from 'vitest';
import { HOUR_MS } from './duration.ts';
import { getEntitlementStatus } from './entitlement.ts';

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
