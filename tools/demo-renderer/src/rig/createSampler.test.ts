import { MathUtils, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { createDemo } from '../../test/createDemo.ts';
import { STANDING } from '../poses/common/standing.ts';
import { createSampler } from './createSampler.ts';

test('rejects a pose with two roots', () => {
  expect(() => createSampler(createDemo(STANDING, { legPitchDeg: 0 }))).toThrow('received 2');
});

test('rejects a pose without a hand target', () => {
  expect(() => createSampler(createDemo(STANDING, { hands: undefined }))).toThrow('both hands');
});

test('rejects a keyframe after the end of the loop', () => {
  expect(() => createSampler({ ...createDemo(STANDING), durationSec: 0.5 })).toThrow('must ascend');
});

test('moves the ball out of the hands to ballPosition', () => {
  const sampleSkeleton = createSampler(createDemo(STANDING, { ballPosition: [60, 270] }));

  expect(sampleSkeleton(1).ballPosition.toArray()).toEqual([60, 270, 0]);
});

test.each([
  [0, 'backward', new Vector3(-1, 0, 0)],
  [90, 'inward', new Vector3(0, 0, -1)],
  [180, 'forward', new Vector3(1, 0, 0)],
])(
  'wristRotationDeg %i turns the palm of a lowered arm %s',
  (wristRotationDeg, _name, expected) => {
    const demo = createDemo(STANDING, { hands: { shoulderAngles: [0, 0, 0], wristRotationDeg } });
    const [, rightArm] = createSampler(demo)(1).arms;

    expect(new Vector3(1, 0, 0).applyQuaternion(rightArm.handRotation).dot(expected)).toBeCloseTo(
      1,
    );
  },
);

test('wristExtensionDeg is the angle between the forearm and the hand', () => {
  const demo = createDemo(STANDING, { hands: { chestOffset: [20, 5, 27], wristExtensionDeg: 70 } });
  const [, { middle: elbow, wrist, end: grip }] = createSampler(demo)(1).arms;

  const angleRad = wrist.clone().sub(elbow).angleTo(grip.clone().sub(wrist));

  expect(MathUtils.radToDeg(angleRad)).toBeCloseTo(70);
});
