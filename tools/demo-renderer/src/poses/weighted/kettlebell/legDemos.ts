import type { Demo } from '../../../demo.ts';
import type { HandPose, Pose } from '../../../pose.ts';
import { createSquatMotion } from '../../common/createSquatMotion.ts';
import { KETTLEBELL_RACK } from '../../common/holds.ts';
import { BRIDGE, SUPINE } from '../../common/lying.ts';
import { createEvenRepetition } from '../../common/motions.ts';
import { SQUAT_BOTTOM, SQUAT_MIDDLE, SQUAT_TOP } from '../../common/standing.ts';
import { createReverseLungeMotion } from '../motions/legMotions.ts';
import {
  BALANCE_ARM,
  ROMANIAN_BOTTOM,
  ROMANIAN_MIDDLE,
  ROMANIAN_TOP,
  SWING_DRIVE,
  SWING_HIKE,
  SWING_TOP,
} from '../motions/liftingPoses.ts';
import {
  GOBLET_KETTLEBELL,
  HORNS_AT_CHEST,
  HORNS_AT_FOREHEAD,
  HORNS_OVERHEAD,
  RIGHT_KETTLEBELL,
  TWO_HAND_KETTLEBELL,
} from './kettlebellPoses.ts';

const GOBLET_STANCE: Pose = { ...SQUAT_TOP, hands: HORNS_AT_CHEST };
const HORNS_ON_HIPS: HandPose = {
  chestOffset: [31, -34, 9],
  elbowSwivelDeg: 40,
  wristRotationDeg: 90,
  loadTiltDeg: -50,
};
const LEFT_LEG_STANCE: Pose = { leftFoot: { worldPosition: [0, 0, 9] }, leftHand: BALANCE_ARM };

export const KETTLEBELL_LEG_DEMOS: Demo[] = [
  {
    slug: 'goblet-squat',
    cameraYawDeg: 42,
    posterTimeSec: 1.55,
    equipment: GOBLET_KETTLEBELL,
    ...createSquatMotion({ hands: HORNS_AT_CHEST }),
  },
  {
    slug: 'kettlebell-front-rack-squat',
    cameraYawDeg: 55,
    posterTimeSec: 1.55,
    equipment: RIGHT_KETTLEBELL,
    ...createSquatMotion({
      rightHand: KETTLEBELL_RACK,
      leftHand: { shoulderAngles: [95, 50, 8], fingerExtension: 1 },
    }),
  },
  {
    slug: 'kettlebell-thruster',
    cameraYawDeg: 38,
    equipment: GOBLET_KETTLEBELL,
    ...createEvenRepetition(
      [
        { ...GOBLET_STANCE, ...SQUAT_BOTTOM },
        { ...GOBLET_STANCE, ...SQUAT_MIDDLE },
        GOBLET_STANCE,
        { ...SQUAT_TOP, hands: HORNS_AT_FOREHEAD },
        { ...SQUAT_TOP, hands: HORNS_OVERHEAD },
      ],
      3.2,
    ),
  },
  {
    slug: 'kettlebell-goblet-reverse-lunge',
    cameraYawDeg: 26,
    equipment: GOBLET_KETTLEBELL,
    ...createReverseLungeMotion({ hands: HORNS_AT_CHEST }),
  },
  {
    slug: 'kettlebell-deadlift',
    cameraYawDeg: 42,
    equipment: TWO_HAND_KETTLEBELL,
    ...createEvenRepetition([
      {
        ...SWING_HIKE,
        pelvisPosition: [-30, 64.8],
        pelvisPitchDeg: 59.5,
        hands: { floorPosition: [6, 4], gravityAlignment: 1 },
      },
      {
        ...SWING_DRIVE,
        pelvisPosition: [-20, 82],
        hands: { floorPosition: [9, 4], gravityAlignment: 1 },
      },
      { ...SWING_TOP, hands: { floorPosition: [16, 4], gravityAlignment: 1 } },
    ]),
    posterTimeSec: 0,
  },
  {
    slug: 'kettlebell-good-morning',
    cameraYawDeg: 22,
    equipment: GOBLET_KETTLEBELL,
    ...createEvenRepetition(
      [ROMANIAN_TOP, ROMANIAN_MIDDLE, ROMANIAN_BOTTOM].map((pose) => ({
        ...pose,
        hands: HORNS_AT_CHEST,
      })),
      3.4,
    ),
  },
  {
    slug: 'kettlebell-single-leg-deadlift',
    cameraYawDeg: 20,
    equipment: RIGHT_KETTLEBELL,
    ...createEvenRepetition(
      [
        {
          ...LEFT_LEG_STANCE,
          pelvisPosition: [1, 92.3, -5],
          rightFoot: { hipAngles: [-16, 0, 60] },
          rightHand: { floorPosition: [12, 24], gravityAlignment: 1, wristRotationDeg: 60 },
        },
        {
          ...LEFT_LEG_STANCE,
          pelvisPosition: [-7, 91, -5],
          pelvisPitchDeg: 40,
          rightFoot: { hipAngles: [-4, 0, 22] },
          rightHand: { floorPosition: [24, 14], gravityAlignment: 1, wristRotationDeg: 30 },
        },
        {
          ...LEFT_LEG_STANCE,
          pelvisPosition: [-13, 89.5, -5],
          pelvisPitchDeg: 80,
          neckFlexionDeg: -8,
          rightFoot: { hipAngles: [-2, 0, 4] },
          rightHand: { floorPosition: [31, 10], gravityAlignment: 1 },
        },
      ],
      3.6,
    ),
  },
  {
    slug: 'kettlebell-glute-bridge',
    cameraYawDeg: 14,
    equipment: GOBLET_KETTLEBELL,
    ...createEvenRepetition([
      { ...SUPINE, hands: HORNS_ON_HIPS },
      { ...BRIDGE, hands: { ...HORNS_ON_HIPS, chestOffset: [30.5, -39, 9] } },
    ]),
  },
];
