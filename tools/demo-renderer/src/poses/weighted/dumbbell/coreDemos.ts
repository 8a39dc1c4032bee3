import type { Demo } from '../../../demo.ts';
import type { HandPose, Point, Pose } from '../../../pose.ts';
import { createWalkingMotion } from '../../common/createWalkingMotion.ts';
import { TWO_DUMBBELLS } from '../../common/holds.ts';
import { alternateSides } from '../../common/mirror.ts';
import { createEvenRepetition } from '../../common/motions.ts';
import { ARMS_DOWN, STANDING } from '../../common/standing.ts';
import { createDeadBugMotion, createRussianTwistMotion } from '../motions/coreMotions.ts';
import { createMarchMotion } from '../motions/legMotions.ts';
import { SWING_STANCE, WIDE_PLANK_FEET } from '../motions/liftingPoses.ts';
import {
  CROSSWISE_DUMBBELL,
  CUPPED_DUMBBELL,
  DUMBBELL_AT_SIDE,
  DUMBBELL_OVERHEAD,
  RIGHT_DUMBBELL,
} from './dumbbellPoses.ts';

const CHEST_HOLD: HandPose = {
  chestOffset: [18.5, -9, 16],
  elbowSwivelDeg: 25,
  wristRotationDeg: 90,
};
const SIT_UP_START: Pose = {
  pelvisPosition: [0, 11.9],
  pelvisPitchDeg: -90,
  feet: { worldPosition: [56, 0, 12] },
  hands: CHEST_HOLD,
};
const HAND_BEHIND_HEAD: HandPose = {
  chestOffset: [-8, 21, 7],
  elbowSwivelDeg: 105,
  fingerExtension: 0.7,
};
const CHOP_LOW: Pose = {
  pelvisPosition: [-15, 74, 3],
  pelvisYawDeg: -18,
  pelvisPitchDeg: 32,
  spineRotationDeg: -42,
  feet: SWING_STANCE,
  hands: { shoulderAngles: [50, -17.6, 8] },
};
const CHOP_HIGH: Pose = {
  pelvisPosition: [2, 91, -4],
  pelvisYawDeg: 35,
  spineRotationDeg: 25,
  feet: SWING_STANCE,
  rightFoot: { worldPosition: [2, 0, 35.9], yawDeg: -35, pitchDeg: 32 },
  hands: { shoulderAngles: [132, -18.2, 12] },
};

const DRAG_PALM: HandPose = { worldPosition: [32, 3, 19], palmContact: 1 };
const DRAG_PLANK: Pose = {
  pelvisPosition: [-15.9, 43.1],
  pelvisPitchDeg: 72,
  feet: WIDE_PLANK_FEET,
  hands: DRAG_PALM,
};
const DRAG_START: Point = [11, 5.8, -19];
const DRAG_END: Point = [11, 5.8, 19];
const DRAG_REACH: Pose = {
  ...DRAG_PLANK,
  pelvisPitchDeg: 77,
  spineRotationDeg: 12,
  dumbbellPosition: DRAG_START,
  rightHand: { worldPosition: DRAG_START, wristRotationDeg: 90 },
};
const DRAG_FINISH: Pose = {
  ...DRAG_PLANK,
  dumbbellPosition: DRAG_END,
  rightHand: { worldPosition: DRAG_END, wristRotationDeg: 90 },
};

export const DUMBBELL_CORE_DEMOS: Demo[] = [
  {
    slug: 'dumbbell-russian-twist',
    cameraYawDeg: 58,
    cameraPitchDeg: 16,
    equipment: CROSSWISE_DUMBBELL,
    ...createRussianTwistMotion({ hands: { ...CHEST_HOLD, chestOffset: [27, -14, 16] } }),
  },
  alternateSides({
    slug: 'dumbbell-dead-bug',
    cameraYawDeg: 24,
    cameraPitchDeg: 18,
    equipment: CROSSWISE_DUMBBELL,
    ...createDeadBugMotion({ chestOffset: [62.6, -4, 16], wristRotationDeg: 90 }),
  }),
  {
    slug: 'dumbbell-side-bend',
    cameraYawDeg: 78,
    equipment: RIGHT_DUMBBELL,
    ...createEvenRepetition([
      { ...STANDING, leftHand: HAND_BEHIND_HEAD, rightHand: DUMBBELL_AT_SIDE },
      {
        ...STANDING,
        pelvisPosition: [1, 92, -2],
        pelvisRollDeg: 5,
        spineLateralFlexionDeg: 25,
        leftHand: HAND_BEHIND_HEAD,
        rightHand: { ...DUMBBELL_AT_SIDE, floorPosition: [2, 29] },
      },
    ]),
  },
  {
    slug: 'dumbbell-woodchop',
    cameraYawDeg: 75,
    equipment: CUPPED_DUMBBELL,
    hasSlidingContact: true,
    ...createEvenRepetition([CHOP_LOW, CHOP_HIGH], 2.6),
  },
  {
    slug: 'dumbbell-sit-up',
    cameraYawDeg: 28,
    equipment: CROSSWISE_DUMBBELL,
    ...createEvenRepetition(
      [
        SIT_UP_START,
        { ...SIT_UP_START, pelvisPitchDeg: -70, spineFlexionDeg: 30, neckFlexionDeg: 12 },
        { ...SIT_UP_START, pelvisPitchDeg: -16, spineFlexionDeg: 14 },
      ],
      3.2,
    ),
    posterTimeSec: 0.85,
  },
  alternateSides({
    slug: 'dumbbell-plank-drag',
    durationSec: 2.6,
    cameraYawDeg: 58,
    posterTimeSec: 1.15,
    equipment: [{ type: 'dumbbell', hold: 'floor' }],
    keyframes: [
      [0, { ...DRAG_PLANK, dumbbellPosition: DRAG_START }],
      [
        0.35,
        {
          ...DRAG_PLANK,
          dumbbellPosition: DRAG_START,
          rightHand: { worldPosition: [22, 16, 2], fingerExtension: 0.6, wristRotationDeg: 60 },
        },
      ],
      [0.7, DRAG_REACH],
      [0.85, DRAG_REACH],
      [1.7, DRAG_FINISH],
      [1.8, DRAG_FINISH],
      [2.1, { ...DRAG_FINISH, rightHand: { worldPosition: [25, 19, 20], palmContact: 0.5 } }],
      [2.4, { ...DRAG_PLANK, dumbbellPosition: DRAG_END }],
    ],
  }),
  {
    slug: 'farmers-carry',
    cameraYawDeg: 35,
    posterTimeSec: 0.6,
    equipment: TWO_DUMBBELLS,
    ...createWalkingMotion({ hands: { floorPosition: [0, 28], wristRotationDeg: 90 } }),
  },
  {
    slug: 'dumbbell-suitcase-march',
    cameraYawDeg: 38,
    equipment: RIGHT_DUMBBELL,
    ...createMarchMotion({
      leftHand: ARMS_DOWN,
      rightHand: { shoulderAngles: [9, 90, 3], wristRotationDeg: 90 },
    }),
  },
  {
    slug: 'dumbbell-overhead-carry',
    cameraYawDeg: 48,
    posterTimeSec: 0.6,
    equipment: RIGHT_DUMBBELL,
    ...createWalkingMotion({ leftHand: ARMS_DOWN, rightHand: DUMBBELL_OVERHEAD }),
  },
];
