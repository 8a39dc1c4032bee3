import type { Demo } from '../../demo.ts';
import type { HandPose, Pose } from '../../pose.ts';
import { createContinuousRepetition } from '../common/motions.ts';
import { HIGH_PLANK, PUSH_UP_BOTTOM } from '../common/plank.ts';

const HANDSTAND: Pose = {
  shoulderPosition: [0, 57.5],
  pelvisPitchDeg: 187,
  feet: { hipAngles: [-1, -1, 3], pitchDeg: 40 },
  hands: { worldPosition: [-6, 3, 29], palmContact: 1, elbowSwivelDeg: 20 },
};
const KNEE_PLANK: Pose = {
  pelvisPosition: [33.2, 29.9],
  pelvisPitchDeg: 55,
  feet: { kneePosition: [-2, 9], pitchDeg: 155 },
  hands: { worldPosition: [74, 3, 25], palmContact: 1, elbowSwivelDeg: 25 },
};
const CHEST_ON_FLOOR: Pose = {
  ...HIGH_PLANK,
  legPitchDeg: 92.2,
  pelvisPitchDeg: 91,
  neckFlexionDeg: -14,
};
const RELEASED_HANDS: HandPose = {
  worldPosition: [25, 10, 33],
  palmContact: 0.9,
  elbowSwivelDeg: 25,
};
const DIAMOND_PLANK: Pose = {
  ...HIGH_PLANK,
  legPitchDeg: 73,
  hands: { worldPosition: [22, 3, 8], palmContact: 1, palmYawDeg: -30, elbowSwivelDeg: 18 },
};
const PIKE: Pose = {
  legPitchDeg: 23.9,
  pelvisPitchDeg: 148.4,
  feet: { worldPosition: [-60, 0, 9], pitchDeg: 40 },
  hands: { worldPosition: [36, 3, 25], palmContact: 1, elbowSwivelDeg: 20 },
};
const PIKE_BOTTOM: Pose = {
  ...PIKE,
  legPitchDeg: 50,
  pelvisPitchDeg: 139,
  feet: { worldPosition: [-60, 0, 9], pitchDeg: 62 },
};

export const PUSH_DEMOS: Demo[] = [
  {
    slug: 'push-up',
    durationSec: 2.4,
    cameraYawDeg: 22,
    posterTimeSec: 0.7,
    keyframes: [
      [0, HIGH_PLANK],
      [1.3, { ...PUSH_UP_BOTTOM, legPitchDeg: 90.5 }],
    ],
  },
  {
    slug: 'knee-push-up',
    durationSec: 2.4,
    cameraYawDeg: 20,
    posterTimeSec: 0.45,
    keyframes: [
      [0, KNEE_PLANK],
      [
        1.3,
        { ...KNEE_PLANK, pelvisPosition: [40.6, 11.4], pelvisPitchDeg: 82, neckFlexionDeg: -6 },
      ],
    ],
  },
  {
    slug: 'hand-release-push-up',
    cameraYawDeg: 38,
    ...createContinuousRepetition(
      [
        [0, HIGH_PLANK],
        [1.1, CHEST_ON_FLOOR],
        [1.45, { ...CHEST_ON_FLOOR, hands: RELEASED_HANDS }],
      ],
      0.3,
    ),
  },
  {
    slug: 'diamond-push-up',
    durationSec: 2.6,
    cameraYawDeg: 58,
    posterTimeSec: 0.3,
    keyframes: [
      [0, DIAMOND_PLANK],
      [1.4, { ...DIAMOND_PLANK, legPitchDeg: 87.5, neckFlexionDeg: -10 }],
    ],
  },
  {
    slug: 'pike-push-up',
    durationSec: 3,
    cameraYawDeg: 18,
    posterTimeSec: 1.15,
    keyframes: [
      [0, PIKE],
      [0.2, PIKE],
      [1.7, PIKE_BOTTOM],
    ],
  },
  {
    slug: 'handstand-push-up',
    durationSec: 3,
    cameraYawDeg: -24,
    posterTimeSec: 1.3,
    equipment: [{ type: 'wall', floorPosition: [26.5, 0], heightCm: 220 }],
    keyframes: [
      [0, HANDSTAND],
      [0.3, HANDSTAND],
      [1.7, { ...HANDSTAND, shoulderPosition: [10, 39], pelvisPitchDeg: 183 }],
    ],
  },
];
