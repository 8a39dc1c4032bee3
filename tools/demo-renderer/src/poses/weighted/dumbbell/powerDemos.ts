import type { Demo } from '../../../demo.ts';
import type { HandPose, Pose } from '../../../pose.ts';
import { DUMBBELL_RACK, TWO_DUMBBELLS } from '../../common/holds.ts';
import {
  DEADLIFT_BOTTOM,
  SQUAT_BOTTOM,
  SQUAT_MIDDLE,
  SQUAT_TOP,
  STANDING,
} from '../../common/standing.ts';
import { HANG_POSITION, PARTIAL_SQUAT, TRIPLE_EXTENSION } from '../motions/liftingPoses.ts';
import { CHEST_HEIGHT_SWING } from '../motions/swingMotions.ts';
import {
  CUPPED_DUMBBELL,
  DUMBBELL_AT_SIDE,
  DUMBBELL_BESIDE_SHIN,
  DUMBBELL_OVERHEAD,
  DUMBBELL_PRESS_MIDDLE,
} from './dumbbellPoses.ts';

const RACK_STANCE: Pose = { ...SQUAT_TOP, hands: DUMBBELL_RACK };
const CLEAN_START: Pose = { ...DEADLIFT_BOTTOM, pelvisPitchDeg: 55, hands: DUMBBELL_BESIDE_SHIN };
const CLEAN_PULL: HandPose = {
  chestOffset: [23, -26, 27],
  elbowSwivelDeg: 20,
  wristRotationDeg: 90,
};
const HIGH_PULL_START: Pose = {
  ...HANG_POSITION,
  hands: { floorPosition: [14, 18.5], elbowSwivelDeg: 60 },
};
const HIGH_PULL_AT_THIGHS: Pose = {
  ...STANDING,
  hands: { floorPosition: [19, 18.5], elbowSwivelDeg: 80, shoulderElevationCm: 2 },
};

export const DUMBBELL_POWER_DEMOS: Demo[] = [
  {
    slug: 'dumbbell-thruster',
    durationSec: 2.8,
    cameraYawDeg: 38,
    posterTimeSec: 1.75,
    equipment: TWO_DUMBBELLS,
    keyframes: [
      [0, RACK_STANCE],
      [0.4, { ...RACK_STANCE, ...SQUAT_MIDDLE }],
      [0.85, { ...RACK_STANCE, ...SQUAT_BOTTOM }],
      [1.2, { ...RACK_STANCE, ...SQUAT_MIDDLE }],
      [1.45, RACK_STANCE],
      [1.66, { ...SQUAT_TOP, hands: DUMBBELL_PRESS_MIDDLE }],
      [1.9, { ...SQUAT_TOP, hands: DUMBBELL_OVERHEAD }],
      [2.15, { ...SQUAT_TOP, hands: DUMBBELL_OVERHEAD }],
      [2.5, { ...SQUAT_TOP, hands: DUMBBELL_PRESS_MIDDLE }],
    ],
  },
  { slug: 'dumbbell-swing', cameraYawDeg: 30, equipment: CUPPED_DUMBBELL, ...CHEST_HEIGHT_SWING },
  {
    slug: 'dumbbell-clean',
    durationSec: 3.6,
    cameraYawDeg: 32,
    posterTimeSec: 1.3,
    equipment: TWO_DUMBBELLS,
    keyframes: [
      [0, CLEAN_START],
      [0.25, CLEAN_START],
      [0.62, { ...HANG_POSITION, hands: DUMBBELL_BESIDE_SHIN }],
      [0.88, { ...TRIPLE_EXTENSION, hands: { ...DUMBBELL_BESIDE_SHIN, shoulderElevationCm: 4 } }],
      [1.05, { ...STANDING, pelvisPosition: [-2, 90], hands: CLEAN_PULL }],
      [1.3, { ...PARTIAL_SQUAT, hands: DUMBBELL_RACK }],
      [1.85, { ...STANDING, hands: DUMBBELL_RACK }],
      [2.1, { ...STANDING, hands: DUMBBELL_RACK }],
      [2.45, { ...STANDING, hands: CLEAN_PULL }],
      [2.75, { ...STANDING, hands: DUMBBELL_AT_SIDE }],
      [3.15, { ...HANG_POSITION, hands: DUMBBELL_BESIDE_SHIN }],
    ],
  },
  {
    slug: 'dumbbell-high-pull',
    durationSec: 2.3,
    cameraYawDeg: 52,
    posterTimeSec: 0.95,
    equipment: TWO_DUMBBELLS,
    keyframes: [
      [0, HIGH_PULL_START],
      [0.25, HIGH_PULL_START],
      [0.58, HIGH_PULL_AT_THIGHS],
      [
        0.95,
        {
          ...STANDING,
          pelvisPitchDeg: -3,
          hands: {
            chestOffset: [22, -11, 22],
            elbowSwivelDeg: 115,
            wristRotationDeg: -35,
            shoulderElevationCm: 3,
            gravityAlignment: 1,
          },
        },
      ],
      [1.6, HIGH_PULL_AT_THIGHS],
    ],
  },
];
