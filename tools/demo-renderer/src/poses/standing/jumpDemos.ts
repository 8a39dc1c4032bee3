import type { Demo } from '../../demo.ts';
import type { FootPose, Pose } from '../../pose.ts';
import { HIP_STANCE, SQUAT_STANCE, STANDING } from '../common/standing.ts';
import { createStraightArm } from './arms.ts';
import { createSquatPose } from './createSquatPose.ts';

const COUNTERMOVEMENT: Pose = {
  pelvisPosition: [-18, 70],
  pelvisPitchDeg: 42,
  neckFlexionDeg: -22,
  feet: HIP_STANCE,
  hands: createStraightArm(-22),
};
const TAKEOFF: Pose = {
  pelvisPosition: [3, 95],
  pelvisPitchDeg: 5,
  feet: { ...HIP_STANCE, pitchDeg: 32 },
  hands: { shoulderAngles: [75, 15, 55], fingerExtension: 1 },
};
const SQUAT_TAKEOFF: Pose = {
  ...TAKEOFF,
  pelvisPosition: [3, 94],
  feet: { ...SQUAT_STANCE, pitchDeg: 35, kneeSwivelDeg: 28 },
  hands: createStraightArm(10),
};

function createFoot(x: number, y = 0, pitchDeg = 0): FootPose {
  return { ...HIP_STANCE, worldPosition: [x, y, 11], pitchDeg };
}

const BROAD_JUMP_LANDING: Pose = { ...createSquatPose([98, 62], 38), feet: createFoot(120) };

export const JUMP_DEMOS: Demo[] = [
  {
    slug: 'jump-squat',
    durationSec: 1.8,
    cameraYawDeg: 30,
    posterTimeSec: 0.72,
    keyframes: [
      [0, createSquatPose([-22, 48], 36)],
      [0.3, { ...createSquatPose([-14, 70], 28), hands: createStraightArm(70) }],
      [0.48, SQUAT_TAKEOFF],
      [
        0.72,
        {
          pelvisPosition: [5, 120.5],
          feet: { ...SQUAT_STANCE, worldPosition: [0, 24.5, 19], pitchDeg: 42 },
          hands: createStraightArm(-25),
        },
      ],
      [0.96, SQUAT_TAKEOFF],
      [1.18, { ...createSquatPose([-15, 69], 28), hands: createStraightArm(70) }],
    ],
  },
  {
    slug: 'tuck-jump',
    durationSec: 2.1,
    cameraYawDeg: 28,
    posterTimeSec: 1.02,
    keyframes: [
      [0, STANDING],
      [0.38, COUNTERMOVEMENT],
      [0.7, TAKEOFF],
      [
        1.02,
        {
          ...TAKEOFF,
          pelvisPosition: [-3, 130],
          pelvisPitchDeg: 8,
          feet: createFoot(20, 82, 25),
          hands: { shoulderAngles: [85, 15, 55], fingerExtension: 1 },
        },
      ],
      [1.34, TAKEOFF],
      [1.58, { ...COUNTERMOVEMENT, pelvisPitchDeg: 32, hands: createStraightArm(70) }],
    ],
  },
  {
    slug: 'broad-jump',
    durationSec: 4.9,
    cameraYawDeg: 14,
    posterTimeSec: 1.2,
    keyframes: [
      [0, STANDING],
      [0.3, { ...STANDING, hands: createStraightArm(60) }],
      [0.7, { ...COUNTERMOVEMENT, pelvisPosition: [-18, 66], pelvisPitchDeg: 52 }],
      [
        1.08,
        {
          pelvisPosition: [37, 90.5],
          pelvisPitchDeg: 28,
          neckFlexionDeg: -15,
          feet: createFoot(0, 0, 45),
          hands: createStraightArm(115),
        },
      ],
      [
        1.3,
        {
          pelvisPosition: [69, 110],
          pelvisPitchDeg: 20,
          neckFlexionDeg: -10,
          feet: createFoot(58, 38, 30),
          hands: createStraightArm(145),
        },
      ],
      [1.54, { ...createSquatPose([92, 82], 26), feet: createFoot(120) }],
      [1.8, BROAD_JUMP_LANDING],
      [2.15, BROAD_JUMP_LANDING],
      [2.8, { ...STANDING, pelvisPosition: [121, 92.6], feet: createFoot(120) }],
      // Backward steps return to the start, so that the clip loops.
      [
        3.1,
        {
          ...STANDING,
          pelvisPosition: [113, 91],
          leftFoot: createFoot(120),
          rightFoot: createFoot(92, 6, 20),
        },
      ],
      [
        3.4,
        {
          ...STANDING,
          pelvisPosition: [91, 87],
          leftFoot: createFoot(120),
          rightFoot: createFoot(60, 0, 18),
        },
      ],
      [
        3.7,
        {
          ...STANDING,
          pelvisPosition: [61, 91.5],
          leftFoot: createFoot(60, 6, 15),
          rightFoot: createFoot(60),
        },
      ],
      [
        4,
        {
          ...STANDING,
          pelvisPosition: [31, 87],
          leftFoot: createFoot(0, 0, 18),
          rightFoot: createFoot(60),
        },
      ],
      [4.3, { ...STANDING, pelvisPosition: [8, 91.5], rightFoot: createFoot(24, 6, 5) }],
      [4.6, STANDING],
    ],
  },
];
