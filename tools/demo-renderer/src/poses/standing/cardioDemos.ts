import type { Demo } from '../../demo.ts';
import type { HandPose, Pose } from '../../pose.ts';
import { alternateSides } from '../shared/mirror.ts';
import { PLANK_FEET } from '../shared/plank.ts';
import { HIP_STANCE, STANDING } from '../shared/standing.ts';

const FLOOR_HANDS: HandPose = { worldPosition: [30, 3, 25], palmContact: 1, elbowSwivelDeg: 15 };
const CROUCH: Pose = {
  shoulderPosition: [33, 58],
  pelvisPitchDeg: 56,
  spineFlexionDeg: 32,
  neckFlexionDeg: -25,
  feet: { ...HIP_STANCE, pitchDeg: 22 },
  hands: FLOOR_HANDS,
};
const KICK_BACK: Pose = {
  shoulderPosition: [32, 58],
  pelvisPitchDeg: 100,
  spineFlexionDeg: 6,
  neckFlexionDeg: -25,
  feet: { worldPosition: [-70, 16, 10], pitchDeg: 70 },
  hands: FLOOR_HANDS,
};

export const CARDIO_DEMOS: Demo[] = [
  {
    slug: 'burpee',
    durationSec: 4.4,
    cameraYawDeg: 22,
    posterTimeSec: 0.95,
    keyframes: [
      [0, STANDING],
      [
        0.35,
        {
          pelvisPosition: [-18, 68],
          pelvisPitchDeg: 48,
          feet: HIP_STANCE,
          hands: { shoulderAngles: [60, 8, 14], fingerExtension: 1 },
        },
      ],
      [0.7, CROUCH],
      [0.95, KICK_BACK],
      [
        1.2,
        {
          shoulderPosition: [33.1, 57.4],
          pelvisPitchDeg: 72.5,
          feet: PLANK_FEET,
          hands: FLOOR_HANDS,
        },
      ],
      [1.65, { legPitchDeg: 90, neckFlexionDeg: -18, feet: PLANK_FEET, hands: FLOOR_HANDS }],
      [
        2.1,
        {
          shoulderPosition: [33.1, 57.4],
          pelvisPitchDeg: 72.5,
          feet: PLANK_FEET,
          hands: FLOOR_HANDS,
        },
      ],
      [2.35, KICK_BACK],
      [2.6, CROUCH],
      [
        2.95,
        {
          pelvisPosition: [-14, 68],
          pelvisPitchDeg: 36,
          feet: HIP_STANCE,
          hands: { shoulderAngles: [85, 10, 25], fingerExtension: 1 },
        },
      ],
      [
        3.17,
        {
          pelvisPosition: [2, 95],
          pelvisPitchDeg: 6,
          feet: { ...HIP_STANCE, pitchDeg: 35 },
          hands: { shoulderAngles: [140, 15, 15], fingerExtension: 1 },
        },
      ],
      [
        3.38,
        {
          pelvisPosition: [4, 113],
          feet: { worldPosition: [0, 14, 11], yawDeg: 6, pitchDeg: 42 },
          hands: { shoulderAngles: [170, 25, 8], fingerExtension: 1 },
        },
      ],
      [
        3.6,
        {
          pelvisPosition: [2, 95],
          pelvisPitchDeg: 4,
          feet: { ...HIP_STANCE, pitchDeg: 28 },
          hands: { shoulderAngles: [115, 20, 25], fingerExtension: 1 },
        },
      ],
      [
        3.82,
        {
          pelvisPosition: [-10, 78],
          pelvisPitchDeg: 22,
          feet: HIP_STANCE,
          hands: { shoulderAngles: [45, 20, 30], fingerExtension: 1 },
        },
      ],
    ],
  },
  alternateSides({
    slug: 'high-knees',
    durationSec: 0.4,
    cameraYawDeg: 28,
    posterTimeSec: 0.4,
    keyframes: [
      [
        0,
        {
          pelvisPosition: [5, 93],
          pelvisPitchDeg: 2,
          leftFoot: { worldPosition: [0, 0, 9], pitchDeg: 14 },
          rightFoot: { worldPosition: [32, 44, 9], pitchDeg: 28 },
          leftHand: { shoulderAngles: [82, -8, 95] },
          rightHand: { shoulderAngles: [2, 8, 88], elbowSwivelDeg: 12 },
        },
      ],
      [
        0.1,
        {
          pelvisPosition: [5, 97],
          pelvisPitchDeg: 2,
          leftFoot: { worldPosition: [0, 0, 9], pitchDeg: 30 },
          rightFoot: { worldPosition: [26, 34, 9], pitchDeg: 28 },
          leftHand: { shoulderAngles: [70, -6, 95] },
          rightHand: { shoulderAngles: [14, 8, 88], elbowSwivelDeg: 12 },
        },
      ],
      [
        0.2,
        {
          pelvisPosition: [5, 101],
          pelvisPitchDeg: 2,
          leftFoot: { worldPosition: [-2, 19, 9], pitchDeg: 42 },
          rightFoot: { worldPosition: [13, 9, 9], pitchDeg: 26 },
          hands: { shoulderAngles: [42, 0, 90], elbowSwivelDeg: 8 },
        },
      ],
      [
        0.3,
        {
          pelvisPosition: [5, 97],
          pelvisPitchDeg: 2,
          rightFoot: { worldPosition: [0, 0, 9], pitchDeg: 30 },
          leftFoot: { worldPosition: [26, 34, 9], pitchDeg: 28 },
          rightHand: { shoulderAngles: [70, -6, 95] },
          leftHand: { shoulderAngles: [14, 8, 88], elbowSwivelDeg: 12 },
        },
      ],
    ],
  }),
];
