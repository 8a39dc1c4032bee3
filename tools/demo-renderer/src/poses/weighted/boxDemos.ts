import type { Demo, Keyframe } from '../../demo.ts';
import type { Equipment } from '../../equipment.ts';
import type { FootPose, HandPose, Pose } from '../../pose.ts';
import { alternateSides } from '../common/mirror.ts';
import { createEvenRepetition } from '../common/motions.ts';
import { HIP_STANCE, STANDING } from '../common/standing.ts';

const BOX_HEIGHT_CM = 50;
const BOX: Equipment[] = [{ type: 'box', floorPosition: [62, 0], sizeCm: [50, BOX_HEIGHT_CM, 60] }];
const FOOT_ON_BOX: FootPose = {
  worldPosition: [50, BOX_HEIGHT_CM, 11],
  surfaceHeightCm: BOX_HEIGHT_CM,
  yawDeg: 6,
};
const FOOT_BELOW_EDGE: FootPose = { worldPosition: [7, 40, 11], pitchDeg: 20, yawDeg: 6 };
const FOOT_ABOVE_EDGE: FootPose = { worldPosition: [26, 57, 11], pitchDeg: 10, yawDeg: 6 };
const ON_BOX: Pose = { ...STANDING, pelvisPosition: [51, 142.8], feet: FOOT_ON_BOX };

/** From the floor to the top of the box, led by the right foot. */
const STEP_UP: Pose[] = [
  STANDING,
  { ...STANDING, rightFoot: FOOT_BELOW_EDGE },
  {
    ...STANDING,
    pelvisPosition: [3, 92.6],
    rightFoot: { ...FOOT_ABOVE_EDGE, worldPosition: [30, 59, 11] },
  },
  { ...STANDING, pelvisPosition: [14, 91.3], pelvisPitchDeg: 18, rightFoot: FOOT_ON_BOX },
  {
    ...ON_BOX,
    pelvisPosition: [31, 116],
    pelvisPitchDeg: 24,
    leftFoot: { ...FOOT_BELOW_EDGE, worldPosition: [7, 25, 11], pitchDeg: 30 },
  },
  {
    ...ON_BOX,
    pelvisPosition: [46, 139],
    pelvisPitchDeg: 9,
    leftFoot: { ...FOOT_ABOVE_EDGE, worldPosition: [21, 57, 11], pitchDeg: 30 },
  },
  ON_BOX,
];
const STEP_DOWN = STEP_UP.toReversed().map((pose, index): Keyframe => [2.2 + index * 0.3, pose]);
const ARMS_FORWARD: HandPose = {
  shoulderAngles: [85, 8, 45],
  fingerExtension: 0.7,
  wristRotationDeg: 80,
};

export const BOX_DEMOS: Demo[] = [
  {
    slug: 'box-jump',
    durationSec: 4.2,
    cameraYawDeg: 14,
    posterTimeSec: 1.08,
    equipment: BOX,
    keyframes: [
      [0, STANDING],
      [
        0.42,
        {
          ...STANDING,
          pelvisPosition: [-16, 72],
          pelvisPitchDeg: 44,
          neckFlexionDeg: -20,
          hands: { ...ARMS_FORWARD, shoulderAngles: [-25, -10, 15] },
        },
      ],
      [
        0.76,
        {
          pelvisPosition: [10, 96],
          pelvisPitchDeg: 14,
          feet: { ...HIP_STANCE, pitchDeg: 35 },
          hands: { ...ARMS_FORWARD, shoulderAngles: [88, 8, 50] },
        },
      ],
      [
        0.94,
        {
          pelvisPosition: [21, 127],
          pelvisPitchDeg: 20,
          feet: { ...FOOT_BELOW_EDGE, worldPosition: [14, 46, 11], pitchDeg: 30 },
          hands: { ...ARMS_FORWARD, shoulderAngles: [108, 8, 50] },
        },
      ],
      [
        1.08,
        {
          pelvisPosition: [28, 132],
          pelvisPitchDeg: 26,
          feet: { ...FOOT_ABOVE_EDGE, worldPosition: [41, 63, 11] },
          hands: ARMS_FORWARD,
        },
      ],
      [1.22, { ...ON_BOX, pelvisPosition: [32, 125], pelvisPitchDeg: 30, hands: ARMS_FORWARD }],
      [
        1.4,
        {
          ...ON_BOX,
          pelvisPosition: [33, 117],
          pelvisPitchDeg: 34,
          neckFlexionDeg: -16,
          hands: ARMS_FORWARD,
        },
      ],
      [1.95, ON_BOX],
      ...STEP_DOWN,
    ],
  },
  alternateSides({
    slug: 'box-step-up',
    cameraYawDeg: 14,
    equipment: BOX,
    ...createEvenRepetition(STEP_UP, 4.1),
    posterTimeSec: 1,
  }),
];
