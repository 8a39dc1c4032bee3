import type { Demo } from '../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../pose.ts';
import { SQUAT_BOTTOM, SQUAT_MIDDLE, SQUAT_STANCE, SQUAT_TOP } from '../common/standing.ts';

const ROPE_HANDS: HandPose = {
  chestOffset: [14, -44, 38],
  elbowSwivelDeg: -15,
  wristRotationDeg: 130,
};
const ROPE_LANDING: Pose = {
  pelvisPosition: [2, 90],
  feet: { worldPosition: [0, 0, 7], pitchDeg: 8 },
  hands: ROPE_HANDS,
};
const ROPE_TAKEOFF: Pose = {
  pelvisPosition: [4, 96],
  feet: { worldPosition: [0, 0, 7], pitchDeg: 27 },
  hands: ROPE_HANDS,
};
const BALL_RACK: HandPose = {
  chestOffset: [27, 4, 15.5],
  fingerExtension: 0.8,
  wristRotationDeg: 90,
};
const BALL_RELEASE: Pose = {
  ...SQUAT_TOP,
  hands: { chestOffset: [28, 54, 15.5], fingerExtension: 1, wristRotationDeg: 70 },
};
const BALL_GRIP = { fingerExtension: 0.8, wristRotationDeg: 90 };
const SLAM_PICKUP: Pose = {
  ...SQUAT_BOTTOM,
  pelvisPosition: [-25, 47],
  pelvisPitchDeg: 55,
  spineFlexionDeg: 0,
  hands: { ...BALL_GRIP, worldPosition: [30, 14.5, 15.5] },
};
const ROWER_FEET: FootPose = { worldPosition: [40, 16, 10.5], pitchDeg: -42 };
const ROWER_CATCH: Pose = {
  pelvisPosition: [-7, 45],
  pelvisPitchDeg: 22,
  neckFlexionDeg: -14,
  feet: ROWER_FEET,
  hands: { shoulderAngles: [95, 3, 4] },
};
const ROWER_LEGS_EXTENDED: Pose = {
  ...ROWER_CATCH,
  pelvisPosition: [-44, 45],
  pelvisPitchDeg: 18,
  hands: { shoulderAngles: [90, 3, 4] },
};
const ROWER_HIPS_EXTENDED: Pose = {
  pelvisPosition: [-46, 45],
  pelvisPitchDeg: -14,
  neckFlexionDeg: 8,
  feet: ROWER_FEET,
  hands: { shoulderAngles: [57, 3.5, 10], elbowSwivelDeg: 15 },
};
const ROWER_FINISH: Pose = {
  ...ROWER_HIPS_EXTENDED,
  pelvisPitchDeg: -22,
  hands: { worldPosition: [-41, 77, 22], elbowSwivelDeg: 25 },
};

export const CONDITIONING_DEMOS: Demo[] = [
  {
    slug: 'single-under',
    durationSec: 0.6,
    cameraYawDeg: 50,
    posterTimeSec: 0.2,
    equipment: [{ type: 'jumpRope', turnCount: 1 }],
    keyframes: [
      [0, ROPE_LANDING],
      [0.14, ROPE_TAKEOFF],
      [
        0.3,
        {
          pelvisPosition: [4, 105],
          feet: { worldPosition: [0, 7, 7], pitchDeg: 30 },
          hands: ROPE_HANDS,
        },
      ],
      [0.46, ROPE_TAKEOFF],
    ],
  },
  {
    slug: 'double-under',
    durationSec: 1,
    cameraYawDeg: 50,
    posterTimeSec: 0.6,
    equipment: [{ type: 'jumpRope', turnCount: 2 }],
    keyframes: [
      [0, ROPE_LANDING],
      [0.1, ROPE_TAKEOFF],
      [
        0.5,
        {
          pelvisPosition: [4, 114],
          feet: { worldPosition: [0, 20, 7], pitchDeg: 30 },
          hands: ROPE_HANDS,
        },
      ],
      [0.9, ROPE_TAKEOFF],
    ],
  },
  {
    slug: 'wall-ball',
    durationSec: 2.8,
    cameraYawDeg: -20,
    posterTimeSec: 1.65,
    equipment: [{ type: 'ball' }, { type: 'wall', floorPosition: [80, 0], heightCm: 295 }],
    keyframes: [
      [0, { ...SQUAT_TOP, hands: BALL_RACK }],
      [0.3, { ...SQUAT_MIDDLE, hands: BALL_RACK }],
      [0.7, { ...SQUAT_BOTTOM, hands: BALL_RACK }],
      [1, { ...SQUAT_MIDDLE, hands: BALL_RACK }],
      [1.2, { ...SQUAT_TOP, hands: BALL_RACK }],
      [1.45, BALL_RELEASE],
      [1.95, { ...BALL_RELEASE, ballPosition: [66, 272] }],
      [2.45, BALL_RELEASE],
    ],
  },
  {
    slug: 'medicine-ball-slam',
    durationSec: 2.6,
    cameraYawDeg: 30,
    posterTimeSec: 1.4,
    equipment: [{ type: 'ball' }],
    keyframes: [
      [0, SLAM_PICKUP],
      [
        0.45,
        {
          ...SQUAT_MIDDLE,
          pelvisPitchDeg: 32,
          hands: { ...BALL_GRIP, shoulderAngles: [58, -3.5, 45] },
        },
      ],
      [
        0.85,
        {
          ...SQUAT_TOP,
          pelvisPosition: [-1, 91],
          hands: { ...BALL_GRIP, shoulderAngles: [95, -4.5, 105] },
        },
      ],
      [
        1.4,
        {
          pelvisPosition: [3, 95],
          feet: { ...SQUAT_STANCE, pitchDeg: 20 },
          hands: { ...BALL_GRIP, shoulderAngles: [172, -18, 12] },
        },
      ],
      [
        1.68,
        {
          ...SQUAT_MIDDLE,
          pelvisPosition: [-12, 80],
          hands: { ...BALL_GRIP, shoulderAngles: [118, -3.2, 25] },
        },
      ],
      [
        1.82,
        {
          ...SQUAT_MIDDLE,
          pelvisPosition: [-22, 66],
          pelvisPitchDeg: 44,
          hands: { ...BALL_GRIP, shoulderAngles: [78, -2.8, 10] },
        },
      ],
      [
        1.92,
        {
          ...SQUAT_MIDDLE,
          pelvisPosition: [-24, 61],
          pelvisPitchDeg: 50,
          ballPosition: [30, 14.5],
          hands: { ...BALL_GRIP, shoulderAngles: [64, 2, 10] },
        },
      ],
      [2.4, { ...SLAM_PICKUP, ballPosition: [30, 14.5] }],
    ],
  },
  {
    slug: 'row',
    durationSec: 2.8,
    cameraYawDeg: 18,
    posterTimeSec: 0.8,
    equipment: [{ type: 'rower' }],
    keyframes: [
      [0, ROWER_CATCH],
      [0.55, ROWER_LEGS_EXTENDED],
      [0.8, ROWER_HIPS_EXTENDED],
      [1.1, ROWER_FINISH],
      [1.5, ROWER_HIPS_EXTENDED],
      [1.85, ROWER_LEGS_EXTENDED],
    ],
  },
];
