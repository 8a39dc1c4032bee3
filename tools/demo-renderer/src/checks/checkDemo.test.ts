import { expect, test } from 'vitest';
import { createDemo } from '../../test/createDemo.ts';
import { FOREARM_PLANK, HIGH_PLANK } from '../poses/common/plank.ts';
import { QUADRUPED } from '../poses/common/quadruped.ts';
import { STANDING } from '../poses/common/standing.ts';
import { checkDemo } from './checkDemo.ts';

test.each([
  ['unreachable leg target', STANDING, { pelvisPosition: [0, 96] }],
  ['unreachable arm target', HIGH_PLANK, { legPitchDeg: 69 }],
  ['NaN', HIGH_PLANK, { legPitchDeg: NaN }],
  ['knee flexion', STANDING, { pelvisPosition: [-8, 18] }],
  ['elbow flexion', STANDING, { hands: { shoulderAngles: [90, 0, 165] } }],
  ['hip extension', STANDING, { rightFoot: { hipAngles: [-45, 3, 4] } }],
  ['foot slide', STANDING, { feet: { worldPosition: [2, 0, 11] } }],
  ['hand slide', HIGH_PLANK, { hands: { worldPosition: [28, 3, 27], palmContact: 1 } }],
  ['knee slide', QUADRUPED, { feet: { kneePosition: [-5, 9] } }],
  ['elbow slide', FOREARM_PLANK, { hands: { elbowPosition: [41, 17] } }],
  ['floor penetration', HIGH_PLANK, { legPitchDeg: 95 }],
])('reports %s', (expectedText, pose, changes) => {
  expect(checkDemo(createDemo(pose, changes)).join()).toContain(expectedText);
});

test('reports a barbell inside the thighs', () => {
  const demo = createDemo(STANDING, { hands: { floorPosition: [0, 25] } });

  expect(checkDemo({ ...demo, equipment: [{ type: 'barbell' }] }).join()).toContain(
    'barbell in thigh',
  );
});

test('reports toes inside a wall', () => {
  const demo = { ...createDemo(STANDING), equipment: [{ type: 'wall', floorPosition: [15, 0] }] };

  expect(checkDemo(demo).join()).toContain('furniture penetration (toes)');
});

test('reports an arm that moves overhead in two frames', () => {
  const demo = createDemo(STANDING, { hands: { shoulderAngles: [170, 0, 5] } });

  expect(checkDemo({ ...demo, durationSec: 1.07 }).join()).toContain('joint acceleration');
});

test('accepts a sliding foot when the demo has hasSlidingContact', () => {
  const demo = createDemo(STANDING, { feet: { worldPosition: [2, 0, 11] } });

  expect(checkDemo({ ...demo, hasSlidingContact: true })).toEqual([]);
});
