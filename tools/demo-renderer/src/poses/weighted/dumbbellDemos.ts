import type { Demo } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { createSquatMotion } from '../shared/createSquatMotion.ts';
import { createWalkingMotion } from '../shared/createWalkingMotion.ts';
import { DUMBBELL_RACK, GOBLET_HOLD, TWO_DUMBBELLS } from '../shared/holds.ts';
import { SQUAT_BOTTOM, SQUAT_MIDDLE, SQUAT_TOP, STANDING } from '../shared/standing.ts';

const ROW_STANCE: Pose = {
  pelvisPosition: [0, 86],
  pelvisPitchDeg: 71,
  neckFlexionDeg: -10,
  leftFoot: { worldPosition: [14, 0, 14] },
  rightFoot: { worldPosition: [-24, 0, 17], yawDeg: 12 },
  leftHand: { worldPosition: [54, 47, 19], palmContact: 1 },
};
const PRESS_MIDDLE: Pose = {
  ...SQUAT_TOP,
  hands: { chestOffset: [15, 33, 28], elbowSwivelDeg: 20, wristRotationDeg: 90 },
};
const PRESS_TOP: Pose = {
  ...SQUAT_TOP,
  hands: { chestOffset: [0, 62.8, 22], elbowSwivelDeg: 40, wristRotationDeg: 90 },
};

export const DUMBBELL_DEMOS: Demo[] = [
  {
    slug: 'dumbbell-goblet-squat',
    cameraYawDeg: 40,
    posterTimeSec: 1.55,
    equipment: [{ type: 'dumbbell', hold: 'goblet' }],
    ...createSquatMotion({ hands: GOBLET_HOLD }),
  },
  {
    slug: 'dumbbell-thruster',
    durationSec: 2.8,
    cameraYawDeg: 38,
    posterTimeSec: 1.9,
    equipment: TWO_DUMBBELLS,
    keyframes: [
      [0, { ...SQUAT_TOP, hands: DUMBBELL_RACK }],
      [0.4, { ...SQUAT_MIDDLE, hands: DUMBBELL_RACK }],
      [0.85, { ...SQUAT_BOTTOM, hands: DUMBBELL_RACK }],
      [1.2, { ...SQUAT_MIDDLE, hands: DUMBBELL_RACK }],
      [1.45, { ...SQUAT_TOP, hands: DUMBBELL_RACK }],
      [1.66, PRESS_MIDDLE],
      [1.9, PRESS_TOP],
      [2.15, PRESS_TOP],
      [2.5, PRESS_MIDDLE],
    ],
  },
  {
    slug: 'single-arm-dumbbell-row',
    durationSec: 2.6,
    cameraYawDeg: 18,
    posterTimeSec: 1.1,
    equipment: [
      { type: 'dumbbell', hold: 'right' },
      { type: 'bench', floorPosition: [100, -20] },
    ],
    keyframes: [
      [0, { ...ROW_STANCE, rightHand: { floorPosition: [46, 21], wristRotationDeg: 90 } }],
      [
        1,
        {
          ...ROW_STANCE,
          spineRotationDeg: -6,
          rightHand: { worldPosition: [24, 82, 26], elbowSwivelDeg: 8, wristRotationDeg: 90 },
        },
      ],
      [
        1.25,
        {
          ...ROW_STANCE,
          spineRotationDeg: -6,
          rightHand: { worldPosition: [24, 82, 26], elbowSwivelDeg: 8, wristRotationDeg: 90 },
        },
      ],
    ],
  },
  {
    slug: 'dumbbell-biceps-curl',
    durationSec: 2.6,
    cameraYawDeg: 45,
    posterTimeSec: 0.7,
    equipment: TWO_DUMBBELLS,
    keyframes: [
      [0, { ...STANDING, hands: { shoulderAngles: [17, 30, 14], wristRotationDeg: 170 } }],
      [1.2, { ...STANDING, hands: { shoulderAngles: [84, 12, 135], wristRotationDeg: 180 } }],
    ],
  },
  {
    slug: 'dumbbell-lateral-raise',
    durationSec: 2.8,
    cameraYawDeg: 70,
    posterTimeSec: 1.2,
    equipment: TWO_DUMBBELLS,
    keyframes: [
      [0, { ...STANDING, hands: { shoulderAngles: [10, 75, 12], wristRotationDeg: 90 } }],
      [1.2, { ...STANDING, hands: { shoulderAngles: [88, 75, 16], elbowSwivelDeg: 60 } }],
    ],
  },
  {
    slug: 'farmers-carry',
    cameraYawDeg: 35,
    posterTimeSec: 0,
    equipment: TWO_DUMBBELLS,
    ...createWalkingMotion({ hands: { floorPosition: [0, 28], wristRotationDeg: 90 } }),
  },
];
