import type { Demo } from '../../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../../pose.ts';
import { TWO_DUMBBELLS } from '../../common/holds.ts';
import { alternateSides } from '../../common/mirror.ts';
import {
  BALANCE_ARM,
  SWING_DRIVE,
  SWING_HIKE,
  SWING_STANCE,
  SWING_TOP,
} from '../motions/liftingPoses.ts';
import { DUMBBELL_OVERHEAD, DUMBBELL_PRESS_START } from './dumbbellPoses.ts';

const FLOOR_SQUAT: Pose = {
  pelvisPosition: [-22, 47.2],
  pelvisPitchDeg: 60,
  neckFlexionDeg: -22,
  feet: SWING_STANCE,
};
const FLOOR_GRIP: HandPose = {
  floorPosition: [15, 3],
  shoulderProtractionCm: 5,
  gravityAlignment: 1,
};
const SNATCH_AT_KNEES: Pose = {
  ...SWING_DRIVE,
  pelvisPosition: [-22, 75],
  pelvisPitchDeg: 44,
  leftHand: BALANCE_ARM,
  rightHand: { floorPosition: [17, 6], elbowSwivelDeg: 40, gravityAlignment: 1, gripWeight: 1 },
};
const SNATCH_AT_HIPS: Pose = {
  ...SWING_TOP,
  leftHand: BALANCE_ARM,
  rightHand: { floorPosition: [20, 12], elbowSwivelDeg: 80, shoulderElevationCm: 3, gripWeight: 1 },
};
const SNATCH_AT_CHEST: Pose = {
  ...SNATCH_AT_HIPS,
  rightHand: {
    chestOffset: [22, -10, 19],
    elbowSwivelDeg: 105,
    wristRotationDeg: -35,
    gravityAlignment: 1,
    gripWeight: 1,
  },
};
const SNATCH_AT_HEAD: Pose = {
  ...SNATCH_AT_HIPS,
  rightHand: { chestOffset: [20, 30, 23], elbowSwivelDeg: 65, gravityAlignment: 1, gripWeight: 1 },
};
const SNATCH_LOCKOUT: Pose = {
  ...SNATCH_AT_HIPS,
  rightHand: { ...DUMBBELL_OVERHEAD, wristRotationDeg: 0, gripWeight: 1 },
};
const SNATCH_CATCH: Pose = {
  ...SNATCH_AT_HIPS,
  pelvisPosition: [-9, 80],
  pelvisPitchDeg: 11,
  rightHand: { chestOffset: [-9, 62.25, 21], elbowSwivelDeg: 40, gripWeight: 1 },
};

const BURPEE_GRIP: HandPose = {
  worldPosition: [34, 5.9, 23],
  elbowSwivelDeg: 5,
  wristRotationDeg: 90,
  gravityAlignment: 1,
};
const LOWERING_GRIP: HandPose = {
  floorPosition: [34, 23],
  wristRotationDeg: 90,
  gravityAlignment: 1,
};
const BURPEE_FEET: FootPose = { worldPosition: [-104, 0, 10], pitchDeg: 75 };
const BURPEE_CROUCH: Pose = {
  shoulderPosition: [32, 68.3],
  pelvisPitchDeg: 76,
  neckFlexionDeg: -15,
  feet: SWING_STANCE,
  hands: BURPEE_GRIP,
};
const BURPEE_JUMP: Pose = {
  shoulderPosition: [36, 68],
  pelvisPitchDeg: 96,
  feet: { worldPosition: [-52, 16, 18], pitchDeg: 50 },
  hands: BURPEE_GRIP,
};
const BURPEE_PLANK: Pose = {
  shoulderPosition: [35, 68.3],
  pelvisPitchDeg: 67.5,
  feet: BURPEE_FEET,
  hands: BURPEE_GRIP,
};
const BURPEE_MIDDLE: Pose = { ...BURPEE_PLANK, shoulderPosition: [42.1, 46], pelvisPitchDeg: 77.5 };
const BURPEE_BOTTOM: Pose = {
  ...BURPEE_PLANK,
  shoulderPosition: [45.2, 19],
  pelvisPitchDeg: 88.5,
  neckFlexionDeg: -12,
};
const DEVIL_HIKE: Pose = {
  ...SWING_HIKE,
  hands: { shoulderAngles: [42, -16, 3], wristRotationDeg: 90 },
};

export const DUMBBELL_SNATCH_DEMOS: Demo[] = [
  alternateSides({
    slug: 'dumbbell-snatch',
    durationSec: 3.4,
    cameraYawDeg: 55,
    posterTimeSec: 1.3,
    equipment: [{ type: 'dumbbell', hold: 'alternating' }],
    keyframes: [
      [0, { ...FLOOR_SQUAT, hands: FLOOR_GRIP, leftHand: { ...FLOOR_GRIP, gripWeight: 1 } }],
      [0.2, { ...FLOOR_SQUAT, hands: FLOOR_GRIP, rightHand: { ...FLOOR_GRIP, gripWeight: 1 } }],
      [0.56, SNATCH_AT_KNEES],
      [0.8, SNATCH_AT_HIPS],
      [0.98, SNATCH_AT_CHEST],
      [1.12, SNATCH_AT_HEAD],
      [1.3, SNATCH_CATCH],
      [1.65, SNATCH_LOCKOUT],
      [1.85, SNATCH_LOCKOUT],
      [2.12, SNATCH_AT_HEAD],
      [2.34, SNATCH_AT_CHEST],
      [2.6, SNATCH_AT_HIPS],
      [2.98, SNATCH_AT_KNEES],
    ],
  }),
  {
    slug: 'devil-press',
    durationSec: 5.6,
    cameraYawDeg: 32,
    posterTimeSec: 3.4,
    equipment: TWO_DUMBBELLS,
    keyframes: [
      [0, BURPEE_CROUCH],
      [0.1, BURPEE_CROUCH],
      [0.35, BURPEE_JUMP],
      [0.6, BURPEE_PLANK],
      [0.85, BURPEE_MIDDLE],
      [1.1, BURPEE_BOTTOM],
      [1.35, BURPEE_MIDDLE],
      [1.6, BURPEE_PLANK],
      [1.85, BURPEE_JUMP],
      [2.1, BURPEE_CROUCH],
      [
        2.42,
        {
          ...SWING_HIKE,
          pelvisPosition: [-24, 72],
          hands: { shoulderAngles: [70, -11, 3], wristRotationDeg: 90 },
        },
      ],
      [2.7, DEVIL_HIKE],
      [2.95, { ...SWING_DRIVE, hands: { shoulderAngles: [48, -14, 3], wristRotationDeg: 90 } }],
      [3.15, { ...SWING_TOP, hands: { shoulderAngles: [62, -7, 25], wristRotationDeg: 90 } }],
      [3.4, { ...SWING_TOP, hands: { shoulderAngles: [130, 0, 45], wristRotationDeg: 90 } }],
      [3.75, { ...SWING_TOP, hands: { shoulderAngles: [179, 0, 3], wristRotationDeg: 90 } }],
      [4.05, { ...SWING_TOP, hands: DUMBBELL_OVERHEAD }],
      [4.5, { ...SWING_TOP, hands: DUMBBELL_PRESS_START }],
      [4.75, { ...SWING_TOP, hands: { chestOffset: [30, -30, 23], wristRotationDeg: 90 } }],
      [5.05, { ...SWING_DRIVE, hands: LOWERING_GRIP }],
      [5.5, { ...BURPEE_CROUCH, hands: LOWERING_GRIP }],
    ],
  },
];
