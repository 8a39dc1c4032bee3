import type { Demo } from '../../../demo.ts';
import type { Pose } from '../../../pose.ts';
import { createArmRepetition, createEvenRepetition } from '../../common/motions.ts';
import { BENT_OVER } from '../motions/liftingPoses.ts';
import {
  BARBELL,
  CLEAN_GRIP_Z_CM,
  PRESS_LOCKOUT,
  PRESS_MIDDLE,
  RACK_DIP,
  RACK_STAND,
} from './barbellPoses.ts';
import { listJerkKeyframes } from './listJerkKeyframes.ts';

const PRESS_START: Pose = {
  ...RACK_STAND,
  neckFlexionDeg: -6,
  hands: {
    chestOffset: [11.5, 3, CLEAN_GRIP_Z_CM],
    elbowSwivelDeg: -8,
    wristExtensionDeg: 55,
    shoulderProtractionCm: 1,
  },
};
const ON_BENCH: Pose = {
  shoulderPosition: [-50, 54.5],
  pelvisPitchDeg: -91.5,
  feet: { worldPosition: [34, 0, 27], yawDeg: 15 },
};

export const BARBELL_UPPER_BODY_DEMOS: Demo[] = [
  {
    slug: 'shoulder-press',
    cameraYawDeg: 50,
    equipment: BARBELL,
    ...createEvenRepetition([PRESS_START, PRESS_MIDDLE, PRESS_LOCKOUT], 3.2),
  },
  {
    slug: 'push-press',
    durationSec: 2.8,
    cameraYawDeg: 50,
    posterTimeSec: 1.22,
    equipment: BARBELL,
    keyframes: [
      [0, RACK_STAND],
      [0.3, RACK_STAND],
      [0.7, RACK_DIP],
      [0.9, { ...RACK_STAND, neckFlexionDeg: -10 }],
      [1.08, PRESS_MIDDLE],
      [1.45, PRESS_LOCKOUT],
      [1.85, PRESS_LOCKOUT],
      [2.35, PRESS_MIDDLE],
    ],
  },
  {
    slug: 'push-jerk',
    durationSec: 2.9,
    cameraYawDeg: 50,
    posterTimeSec: 1.25,
    equipment: BARBELL,
    keyframes: [[0, RACK_STAND], ...listJerkKeyframes(0.3)],
  },
  {
    slug: 'bench-press',
    cameraYawDeg: 56,
    cameraPitchDeg: 22,
    equipment: [...BARBELL, { type: 'bench', floorPosition: [-46, 0] }],
    ...createArmRepetition(ON_BENCH, [
      { chestOffset: [60.9, 0, 34], elbowSwivelDeg: 55 },
      { chestOffset: [14, -13, 34], elbowSwivelDeg: 55 },
    ]),
    posterTimeSec: 0.4,
  },
  {
    slug: 'barbell-row',
    cameraYawDeg: 52,
    equipment: BARBELL,
    ...createArmRepetition(BENT_OVER, [
      { floorPosition: [15, 27], elbowSwivelDeg: 25 },
      { chestOffset: [13.5, -22, 27], elbowSwivelDeg: 28 },
    ]),
  },
];
