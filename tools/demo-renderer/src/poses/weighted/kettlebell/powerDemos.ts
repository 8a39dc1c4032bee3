import type { Demo, Keyframe } from '../../../demo.ts';
import type { Pose } from '../../../pose.ts';
import { KETTLEBELL_OVERHEAD, KETTLEBELL_RACK } from '../../common/holds.ts';
import { BALANCE_ARM, SWING_DRIVE, SWING_HIKE, SWING_TOP } from '../motions/liftingPoses.ts';
import { CHEST_HEIGHT_SWING, OVERHEAD_SWING } from '../motions/swingMotions.ts';
import {
  KETTLEBELL_PRESS_MIDDLE,
  RIGHT_KETTLEBELL,
  TWO_HAND_KETTLEBELL,
} from './kettlebellPoses.ts';

const HIKE: Pose = {
  ...SWING_HIKE,
  leftHand: BALANCE_ARM,
  rightHand: { shoulderAngles: [37, -29, 3], loadTiltDeg: -20 },
};
const DRIVE: Pose = {
  ...SWING_DRIVE,
  leftHand: BALANCE_ARM,
  rightHand: { shoulderAngles: [35, -30, 3] },
};
const UPRIGHT: Pose = { ...SWING_TOP, leftHand: BALANCE_ARM };
const CLEAN_PULL: Pose = {
  ...UPRIGHT,
  rightHand: {
    chestOffset: [28, -36, 9],
    elbowSwivelDeg: 12,
    wristRotationDeg: 50,
    loadTiltDeg: 20,
    gravityAlignment: 0.8,
  },
};
const RACK: Pose = { ...UPRIGHT, rightHand: KETTLEBELL_RACK };
const PRESS: Pose = { ...UPRIGHT, rightHand: KETTLEBELL_PRESS_MIDDLE };
const LOCKOUT: Pose = { ...UPRIGHT, rightHand: KETTLEBELL_OVERHEAD };
const SNATCH_SWING: Pose = {
  ...UPRIGHT,
  rightHand: { chestOffset: [42, -42, 8], elbowSwivelDeg: 40 },
};
const SNATCH_PULL: Pose = {
  ...UPRIGHT,
  rightHand: { chestOffset: [37, 14, 17], elbowSwivelDeg: 70, loadTiltDeg: -15 },
};
const SNATCH_TURNOVER: Pose = {
  ...UPRIGHT,
  rightHand: {
    chestOffset: [21, 47, 20],
    elbowSwivelDeg: 50,
    wristRotationDeg: 40,
    loadTiltDeg: 50,
  },
};

/** From the hike at 0 s to a pause in the rack that ends at 1.2 s. */
const CLEAN: Keyframe[] = [
  [0, HIKE],
  [0.28, DRIVE],
  [0.52, CLEAN_PULL],
  [0.85, RACK],
  [1.2, RACK],
];

export const KETTLEBELL_POWER_DEMOS: Demo[] = [
  {
    slug: 'kettlebell-swing',
    cameraYawDeg: 30,
    equipment: TWO_HAND_KETTLEBELL,
    ...CHEST_HEIGHT_SWING,
  },
  {
    slug: 'american-kettlebell-swing',
    cameraYawDeg: 30,
    equipment: TWO_HAND_KETTLEBELL,
    ...OVERHEAD_SWING,
  },
  {
    slug: 'kettlebell-clean',
    durationSec: 2.1,
    cameraYawDeg: 48,
    posterTimeSec: 0.85,
    equipment: RIGHT_KETTLEBELL,
    keyframes: [...CLEAN, [1.55, CLEAN_PULL], [1.8, DRIVE]],
  },
  {
    slug: 'kettlebell-clean-and-press',
    durationSec: 4.4,
    cameraYawDeg: 48,
    posterTimeSec: 1.85,
    equipment: RIGHT_KETTLEBELL,
    keyframes: [
      ...CLEAN,
      [1.65, PRESS],
      [2.1, LOCKOUT],
      [2.4, LOCKOUT],
      [2.85, PRESS],
      [3.3, RACK],
      [3.5, RACK],
      [3.85, CLEAN_PULL],
      [4.1, DRIVE],
    ],
  },
  {
    slug: 'kettlebell-snatch',
    durationSec: 2.9,
    cameraYawDeg: 40,
    posterTimeSec: 1.1,
    equipment: RIGHT_KETTLEBELL,
    keyframes: [
      [0, HIKE],
      [0.28, DRIVE],
      [0.48, SNATCH_SWING],
      [0.7, SNATCH_PULL],
      [0.87, SNATCH_TURNOVER],
      [1.1, LOCKOUT],
      [1.65, LOCKOUT],
      [1.95, SNATCH_TURNOVER],
      [2.15, SNATCH_PULL],
      [2.4, SNATCH_SWING],
      [2.62, DRIVE],
    ],
  },
];
