import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertFromMetric, convertToMetric, getDefaultUnits } from './units.ts';

test.each(['kg', 'lb', 'km', 'mi'])('shows any stored value in %s as it was entered', (unit) => {
  const enteredValues = fc.integer({ min: 0, max: 130_000 }).map((hundredths) => hundredths / 100);

  fc.assert(
    fc.property(enteredValues, (value) => {
      expect(convertFromMetric(convertToMetric(value, unit), unit)).toBe(value);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['US', 'lb', 'mi'],
  ['GB', 'kg', 'mi'],
  ['DE', 'kg', 'km'],
])('defaults region %s to %s and %s', (regionCode, loadUnit, distanceUnit) => {
  expect(getDefaultUnits(regionCode)).toEqual({ loadUnit, distanceUnit });
});
