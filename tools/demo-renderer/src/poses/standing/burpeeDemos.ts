import type { Demo, Keyframe } from '../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../pose.ts';
import { createRepetition } from '../common/motions.ts';
import { PLANK_FEET } from '../common/plank.ts';
import { HIP_STANCE, STANDING } from '../common/standing.ts';
import { createStraightArm } from './arms.ts';

const FLOOR_HANDS: HandPose = { worldPosition: [30, 3, 25], palmContact: 1, elbowSwivelDeg: 15 };
const STEPPING_FOOT: FootPose = { worldPosition: [-66, 10, 10], pitchDeg: 75 };
const DESCENT: Pose = {
  pelvisPosition: [-18, 68],
  pelvisPitchDeg: 48,
  feet: HIP_STANCE,
  hands: { shoulderAngles: [60, 8, 14], fingerExtension: 1 },
};
const CROUCH: Pose = {
  shoulderPosition: [33, 58],
  pelvisPitchDeg: 56,
  spineFlexionDeg: 31,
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
const PLANK: Pose = {
  shoulderPosition: [33.1, 57.4],
  pelvisPitchDeg: 72.5,
  feet: PLANK_FEET,
  hands: FLOOR_HANDS,
};
const LOW_LUNGE: Pose = {
  ...CROUCH,
  shoulderPosition: [30.8, 58],
  pelvisPitchDeg: 54,
  spineFlexionDeg: 33,
  rightFoot: PLANK_FEET,
};
const JUMP_TO_PLANK: Keyframe[] = [
  [0, STANDING],
  [0.35, DESCENT],
  [0.7, CROUCH],
  [0.95, KICK_BACK],
  [1.2, PLANK],
];

export const BURPEE_DEMOS: Demo[] = [
  {
    slug: 'burpee',
    durationSec: 4.4,
    cameraYawDeg: 22,
    posterTimeSec: 3.38,
    keyframes: [
      ...JUMP_TO_PLANK,
      [1.65, { legPitchDeg: 90, neckFlexionDeg: -18, feet: PLANK_FEET, hands: FLOOR_HANDS }],
      [2.1, PLANK],
      [2.35, KICK_BACK],
      [2.6, CROUCH],
      [2.95, { ...DESCENT, pelvisPitchDeg: 36, hands: createStraightArm(85) }],
      [
        3.17,
        {
          pelvisPosition: [2, 95],
          pelvisPitchDeg: 6,
          feet: { ...HIP_STANCE, pitchDeg: 35 },
          hands: createStraightArm(140),
        },
      ],
      [
        3.38,
        {
          pelvisPosition: [4, 117],
          feet: { worldPosition: [0, 18, 11], yawDeg: 6, pitchDeg: 42 },
          hands: createStraightArm(170),
        },
      ],
      [
        3.6,
        {
          pelvisPosition: [2, 95],
          pelvisPitchDeg: 4,
          feet: { ...HIP_STANCE, pitchDeg: 30 },
          hands: createStraightArm(115),
        },
      ],
      [
        3.82,
        {
          pelvisPosition: [-10, 78],
          pelvisPitchDeg: 22,
          feet: HIP_STANCE,
          hands: createStraightArm(45),
        },
      ],
    ],
  },
  {
    slug: 'squat-thrust',
    cameraYawDeg: 22,
    ...createRepetition(JUMP_TO_PLANK, 0.3),
    posterTimeSec: 1.07,
  },
  {
    slug: 'step-back-burpee',
    cameraYawDeg: 22,
    ...createRepetition(
      [
        [0, STANDING],
        [0.5, DESCENT],
        [1, CROUCH],
        [1.3, { ...LOW_LUNGE, pelvisPitchDeg: 66, spineFlexionDeg: 32, rightFoot: STEPPING_FOOT }],
        [1.6, LOW_LUNGE],
        [
          1.95,
          {
            ...PLANK,
            shoulderPosition: [28, 58],
            pelvisPitchDeg: 78,
            spineFlexionDeg: 14,
            leftFoot: STEPPING_FOOT,
          },
        ],
        [2.25, PLANK],
      ],
      0.35,
    ),
    posterTimeSec: 1.6,
  },
];
