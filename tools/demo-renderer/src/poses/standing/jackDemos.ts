import type { Demo } from '../../demo.ts';
import type { HandPose, Pose } from '../../pose.ts';
import { alternateSides } from '../common/mirror.ts';

const ARMS_LEVEL: HandPose = {
  shoulderAngles: [95, 86, 12],
  fingerExtension: 1,
  elbowSwivelDeg: 20,
};
const ARMS_RAISED: HandPose = {
  shoulderAngles: [160, 86, 25],
  fingerExtension: 1,
  elbowSwivelDeg: 60,
};
const FEET_TOGETHER: Pose = {
  pelvisPosition: [0, 89],
  pelvisPitchDeg: 4,
  feet: { worldPosition: [0, 0, 9], pitchDeg: 4, yawDeg: 10 },
  hands: { shoulderAngles: [8, 90, 8], fingerExtension: 1 },
};
const NARROW_TAKEOFF: Pose = {
  pelvisPosition: [3, 97],
  feet: { worldPosition: [0, 0, 9], pitchDeg: 28, yawDeg: 10 },
  hands: { shoulderAngles: [32, 88, 10], fingerExtension: 1 },
};
const FLIGHT: Pose = {
  pelvisPosition: [3, 103],
  feet: { worldPosition: [0, 7, 24], pitchDeg: 32, yawDeg: 14 },
  hands: ARMS_LEVEL,
};
const WIDE_TAKEOFF: Pose = {
  pelvisPosition: [3, 92],
  feet: { worldPosition: [0, 0, 36], pitchDeg: 26, yawDeg: 18, kneeSwivelDeg: 30 },
  hands: ARMS_RAISED,
};
const SIDE_STEP: Pose = {
  ...FEET_TOGETHER,
  pelvisPosition: [0, 90.5, -3],
  rightFoot: { worldPosition: [0, 5, 27], pitchDeg: 18, yawDeg: 12 },
  hands: ARMS_LEVEL,
};

export const JACK_DEMOS: Demo[] = [
  {
    slug: 'jumping-jack',
    durationSec: 1.2,
    cameraYawDeg: 78,
    posterTimeSec: 0.6,
    keyframes: [
      [0, FEET_TOGETHER],
      [0.14, NARROW_TAKEOFF],
      [0.3, FLIGHT],
      [0.46, WIDE_TAKEOFF],
      [
        0.6,
        {
          pelvisPosition: [0, 86.5],
          pelvisPitchDeg: 4,
          feet: { worldPosition: [0, 0, 36], pitchDeg: 6, yawDeg: 18, kneeSwivelDeg: 38 },
          hands: { shoulderAngles: [188, 88, 45], fingerExtension: 1, elbowSwivelDeg: 85 },
        },
      ],
      [0.74, WIDE_TAKEOFF],
      [0.9, FLIGHT],
      [1.06, NARROW_TAKEOFF],
    ],
  },
  alternateSides({
    slug: 'step-jack',
    durationSec: 1.4,
    cameraYawDeg: 78,
    posterTimeSec: 0.7,
    keyframes: [
      [0, FEET_TOGETHER],
      [0.35, SIDE_STEP],
      [
        0.7,
        {
          ...FEET_TOGETHER,
          pelvisPosition: [0, 88, -3],
          rightFoot: { worldPosition: [0, 0, 44], pitchDeg: 30, yawDeg: 14, kneeSwivelDeg: 30 },
          hands: ARMS_RAISED,
        },
      ],
      [1.05, SIDE_STEP],
    ],
  }),
];
