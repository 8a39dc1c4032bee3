import { expect, test } from 'vitest';
import { createDemo } from '../../../test/createDemo.ts';
import { STANDING } from '../../poses/common/standing.ts';
import { createSampler } from '../../rig/createSampler.ts';
import { calculateAlternatingTransform, calculateGripTransform } from './grips.ts';

test.each([
  ['leftHand', -25],
  ['rightHand', 25],
])('an alternating load follows %s when only that hand has a gripWeight', (hand, expectedZ) => {
  const demo = createDemo(STANDING, { [hand]: { worldPosition: [20, 100, 25], gripWeight: 1 } });

  const [position] = calculateAlternatingTransform(createSampler(demo)(1), calculateGripTransform);

  expect(position.z).toBeCloseTo(expectedZ);
});

test('rejects an alternating load that neither hand holds', () => {
  const skeleton = createSampler(createDemo(STANDING))(0);

  expect(() => calculateAlternatingTransform(skeleton, calculateGripTransform)).toThrow(
    'gripWeight',
  );
});
