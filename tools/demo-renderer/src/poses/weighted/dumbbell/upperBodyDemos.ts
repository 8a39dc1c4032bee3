import type { Demo } from '../../../demo.ts';
import type { HandPose, Pose } from '../../../pose.ts';
import { DUMBBELL_RACK, TWO_DUMBBELLS } from '../../common/holds.ts';
import { SUPINE } from '../../common/lying.ts';
import { alternateSides } from '../../common/mirror.ts';
import { createArmRepetition, createEvenRepetition } from '../../common/motions.ts';
import { STANDING } from '../../common/standing.ts';
import { BENT_OVER, DIP, STAGGERED_ROW, WIDE_PLANK_FEET } from '../motions/liftingPoses.ts';
import {
  CROSSWISE_DUMBBELL,
  DUMBBELL_OVERHEAD,
  DUMBBELL_PRESS_MIDDLE,
  DUMBBELL_PRESS_START,
  GOBLET_DUMBBELL,
  RIGHT_DUMBBELL,
} from './dumbbellPoses.ts';

const RACK_STANCE: Pose = { ...STANDING, hands: DUMBBELL_RACK };
const ROW_TOP: HandPose = { chestOffset: [12, -32, 27], elbowSwivelDeg: 8, wristRotationDeg: 90 };
const RENEGADE_GRIP: HandPose = {
  worldPosition: [27, 5.9, 20],
  wristRotationDeg: 90,
  gravityAlignment: 1,
};
const RENEGADE_PLANK: Pose = {
  shoulderPosition: [27.9, 68.6],
  pelvisPitchDeg: 67.5,
  feet: WIDE_PLANK_FEET,
  hands: RENEGADE_GRIP,
};

export const DUMBBELL_UPPER_BODY_DEMOS: Demo[] = [
  {
    slug: 'dumbbell-shoulder-press',
    cameraYawDeg: 55,
    equipment: TWO_DUMBBELLS,
    ...createArmRepetition(STANDING, [
      DUMBBELL_PRESS_START,
      DUMBBELL_PRESS_MIDDLE,
      DUMBBELL_OVERHEAD,
    ]),
  },
  {
    slug: 'dumbbell-push-press',
    durationSec: 2.4,
    cameraYawDeg: 35,
    posterTimeSec: 0.4,
    equipment: TWO_DUMBBELLS,
    keyframes: [
      [0, RACK_STANCE],
      [0.4, { ...RACK_STANCE, ...DIP }],
      [0.62, RACK_STANCE],
      [0.8, { ...STANDING, hands: DUMBBELL_PRESS_MIDDLE }],
      [1.1, { ...STANDING, hands: DUMBBELL_OVERHEAD }],
      [1.5, { ...STANDING, hands: DUMBBELL_OVERHEAD }],
      [2, { ...STANDING, hands: DUMBBELL_PRESS_MIDDLE }],
    ],
  },
  {
    slug: 'dumbbell-floor-press',
    cameraYawDeg: 16,
    cameraPitchDeg: 20,
    equipment: TWO_DUMBBELLS,
    ...createArmRepetition(SUPINE, [
      { chestOffset: [27.5, -19, 38], elbowSwivelDeg: 47, wristRotationDeg: 35 },
      { chestOffset: [62.7, -5, 19], elbowSwivelDeg: 47, wristRotationDeg: 15 },
    ]),
  },
  {
    slug: 'dumbbell-lateral-raise',
    cameraYawDeg: 70,
    equipment: TWO_DUMBBELLS,
    ...createArmRepetition(STANDING, [
      { shoulderAngles: [10, 75, 12], wristRotationDeg: 90 },
      { shoulderAngles: [88, 75, 16], elbowSwivelDeg: 60 },
    ]),
  },
  {
    slug: 'dumbbell-overhead-triceps-extension',
    cameraYawDeg: 24,
    equipment: GOBLET_DUMBBELL,
    ...createArmRepetition({ ...STANDING, neckFlexionDeg: 8 }, [
      { chestOffset: [1, 61.2, 4.5], elbowSwivelDeg: 15, loadTiltDeg: -65 },
      { chestOffset: [-19, 47, 4.5], elbowSwivelDeg: 28, loadTiltDeg: -35 },
      { chestOffset: [-24, 22, 4.5], elbowSwivelDeg: 60, loadTiltDeg: -5 },
    ]),
  },
  {
    slug: 'dumbbell-triceps-kickback',
    cameraYawDeg: 14,
    equipment: TWO_DUMBBELLS,
    ...createArmRepetition(BENT_OVER, [
      { chestOffset: [24, -41, 26], wristRotationDeg: 90 },
      { chestOffset: [8, -58, 26], wristRotationDeg: 90 },
      { chestOffset: [-14.5, -60.7, 26], wristRotationDeg: 90 },
    ]),
  },
  {
    slug: 'dumbbell-bent-over-row',
    cameraYawDeg: 26,
    equipment: TWO_DUMBBELLS,
    ...createArmRepetition(BENT_OVER, [{ floorPosition: [20, 24], wristRotationDeg: 90 }, ROW_TOP]),
  },
  {
    slug: 'single-arm-dumbbell-row',
    cameraYawDeg: 24,
    equipment: RIGHT_DUMBBELL,
    ...createEvenRepetition([
      { ...STAGGERED_ROW, rightHand: { floorPosition: [26, 21], wristRotationDeg: 90 } },
      { ...STAGGERED_ROW, rightHand: ROW_TOP },
    ]),
  },
  alternateSides({
    slug: 'renegade-row',
    cameraYawDeg: 36,
    equipment: TWO_DUMBBELLS,
    ...createEvenRepetition(
      [
        RENEGADE_PLANK,
        {
          ...RENEGADE_PLANK,
          rightHand: { ...RENEGADE_GRIP, worldPosition: [8, 47, 26], elbowSwivelDeg: 8 },
        },
      ],
      2.2,
    ),
  }),
  {
    slug: 'dumbbell-reverse-fly',
    cameraYawDeg: 58,
    equipment: TWO_DUMBBELLS,
    ...createArmRepetition(BENT_OVER, [
      { shoulderAngles: [66, -5, 18], elbowSwivelDeg: 70, wristRotationDeg: 90 },
      { shoulderAngles: [86, 84, 22], elbowSwivelDeg: 80, wristRotationDeg: 80 },
    ]),
  },
  {
    slug: 'dumbbell-biceps-curl',
    cameraYawDeg: 45,
    equipment: TWO_DUMBBELLS,
    ...createArmRepetition(STANDING, [
      { shoulderAngles: [17, 30, 5], wristRotationDeg: 170 },
      { shoulderAngles: [84, 12, 135], wristRotationDeg: 180 },
    ]),
    posterTimeSec: 0.75,
  },
  {
    slug: 'dumbbell-pullover',
    cameraYawDeg: 24,
    cameraPitchDeg: 20,
    equipment: CROSSWISE_DUMBBELL,
    ...createArmRepetition(SUPINE, [
      { shoulderAngles: [85, -2.3, 14], wristRotationDeg: 90 },
      { shoulderAngles: [128, -3, 16], wristRotationDeg: 90 },
      { shoulderAngles: [170, -13, 18], wristRotationDeg: 90 },
    ]),
    posterTimeSec: 0.8,
  },
];
