import type { Demo } from '../../demo.ts';
import type { FootPose, Pose } from '../../pose.ts';
import { alternateSides, mirrorPose } from '../common/mirror.ts';
import { createRepetition } from '../common/motions.ts';
import { HIP_STANCE, STANDING } from '../common/standing.ts';
import { HANDS_CLASPED, HANDS_ON_HIPS, createArmSwing } from './arms.ts';

const LUNGE_START: Pose = { ...STANDING, hands: HANDS_ON_HIPS };
const REAR_FOOT: FootPose = { worldPosition: [-88, 0, 11], pitchDeg: 55 };
const FRONT_FOOT: FootPose = { worldPosition: [88, 0, 11], kneeSwivelDeg: 4 };
const PIVOT_FOOT: FootPose = { worldPosition: [0, 0, 11] };
const WIDE_STANDING: Pose = {
  feet: { worldPosition: [0, 0, 48], yawDeg: 10, kneeSwivelDeg: 22 },
  hands: HANDS_CLASPED,
};
const LUNGE_BOTTOM: Pose = {
  pelvisPosition: [-35, 53],
  pelvisPitchDeg: 8,
  leftFoot: HIP_STANCE,
  rightFoot: { ...REAR_FOOT, pitchDeg: 72 },
  hands: HANDS_ON_HIPS,
};
const SPLIT_TAKEOFF: Pose = {
  ...createArmSwing(20),
  pelvisPosition: [0, 84],
  pelvisPitchDeg: 6,
  leftFoot: { worldPosition: [35, 0, 11], pitchDeg: 18 },
  rightFoot: { worldPosition: [-52, 0, 11], pitchDeg: 55 },
};

export const LUNGE_DEMOS: Demo[] = [
  alternateSides({
    slug: 'lunge',
    cameraYawDeg: 20,
    ...createRepetition([
      [0, { ...LUNGE_START, feet: PIVOT_FOOT }],
      [
        0.4,
        {
          ...LUNGE_START,
          pelvisPosition: [17, 89.5],
          leftFoot: PIVOT_FOOT,
          rightFoot: { worldPosition: [42, 14, 11] },
        },
      ],
      [
        0.75,
        {
          ...LUNGE_START,
          pelvisPosition: [45, 79],
          pelvisPitchDeg: 3,
          leftFoot: { ...PIVOT_FOOT, pitchDeg: 36 },
          rightFoot: { ...FRONT_FOOT, pitchDeg: -6 },
        },
      ],
      [
        1.35,
        {
          ...LUNGE_START,
          pelvisPosition: [52, 53],
          pelvisPitchDeg: 4,
          leftFoot: { ...PIVOT_FOOT, pitchDeg: 72 },
          rightFoot: FRONT_FOOT,
        },
      ],
    ]),
  }),
  alternateSides({
    slug: 'reverse-lunge',
    cameraYawDeg: 20,
    ...createRepetition([
      [0, STANDING],
      [
        0.4,
        {
          ...STANDING,
          pelvisPosition: [-7, 88],
          pelvisPitchDeg: 12,
          rightFoot: { worldPosition: [-42, 7, 11], pitchDeg: 35 },
        },
      ],
      [
        0.75,
        {
          ...STANDING,
          ...createArmSwing(10),
          pelvisPosition: [-27, 77],
          pelvisPitchDeg: 13,
          rightFoot: REAR_FOOT,
        },
      ],
      [1.35, { ...LUNGE_BOTTOM, ...createArmSwing(35), pelvisPitchDeg: 13 }],
    ]),
  }),
  {
    slug: 'split-squat',
    cameraYawDeg: 15,
    ...createRepetition([
      [0, { ...LUNGE_BOTTOM, pelvisPosition: [-34, 84.5], rightFoot: REAR_FOOT }],
      [1.2, LUNGE_BOTTOM],
    ]),
  },
  alternateSides({
    slug: 'lateral-lunge',
    cameraYawDeg: 72,
    ...createRepetition([
      [0, { ...WIDE_STANDING, pelvisPosition: [0, 83] }],
      [
        0.55,
        {
          ...WIDE_STANDING,
          pelvisPosition: [-12, 71.5, 15],
          pelvisPitchDeg: 21,
          neckFlexionDeg: -10,
        },
      ],
      [
        1.1,
        {
          ...WIDE_STANDING,
          pelvisPosition: [-22, 56, 27],
          pelvisPitchDeg: 38,
          neckFlexionDeg: -20,
        },
      ],
    ]),
  }),
  alternateSides({
    slug: 'jumping-lunge',
    durationSec: 1.2,
    cameraYawDeg: 20,
    posterTimeSec: 0.46,
    keyframes: [
      [
        0,
        {
          ...createArmSwing(40),
          pelvisPosition: [0, 55],
          pelvisPitchDeg: 10,
          leftFoot: { worldPosition: [35, 0, 11] },
          rightFoot: { worldPosition: [-52, 0, 11], pitchDeg: 72 },
        },
      ],
      [0.35, SPLIT_TAKEOFF],
      [
        0.58,
        {
          ...createArmSwing(0),
          pelvisPosition: [0, 108],
          pelvisPitchDeg: 4,
          feet: { worldPosition: [-8, 22, 11], pitchDeg: 38 },
        },
      ],
      [0.81, mirrorPose(SPLIT_TAKEOFF)],
    ],
  }),
];
