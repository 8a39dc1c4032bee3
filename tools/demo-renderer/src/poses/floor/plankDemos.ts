import type { Demo } from '../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../pose.ts';
import { alternateSides } from '../common/mirror.ts';
import {
  createTwoBreathHold,
  createTwoPoseRepetition,
  createContinuousRepetition,
} from '../common/motions.ts';
import { FOREARM_PLANK, PLANK_FEET } from '../common/plank.ts';

const PALM_UNDER_SHOULDER: HandPose = { worldPosition: [32, 3, 20], palmContact: 1 };
const LIFTED_PALM: HandPose = { worldPosition: [48, 10, 20], palmContact: 0.9 };
const STACKED_PLANK: Pose = { legPitchDeg: 71.9, feet: PLANK_FEET, hands: PALM_UNDER_SHOULDER };

const WIDE_FEET: FootPose = { worldPosition: [-110, 0, 17], pitchDeg: 75 };
const WIDE_PLANK: Pose = { ...STACKED_PLANK, feet: WIDE_FEET };
const WIDE_FOREARM_PLANK: Pose = { ...FOREARM_PLANK, feet: WIDE_FEET };

// `elbowPosition` fixes the height of the chest, so a scapular push-up plants the wrist instead.
const FLAT_FOREARM: HandPose = { worldPosition: [64, 3, 17], palmContact: 1 };

const CLIMBER_TRUNK: Pose = {
  shoulderPosition: [32, 58.8],
  pelvisPitchDeg: 84,
  hands: PALM_UNDER_SHOULDER,
};
const JACK_TRUNK: Pose = { ...CLIMBER_TRUNK, pelvisPitchDeg: 74 };

const SIDE_PLANK_SUPPORT: Pose = {
  rightFoot: { worldPosition: [0, 0, 0], rollDeg: 73 },
  leftFoot: { worldPosition: [0, 9.5, 3], rollDeg: -73 },
  rightHand: { elbowPosition: [0, 140] },
};
const SIDE_PLANK_START: Pose = {
  ...SIDE_PLANK_SUPPORT,
  pelvisPosition: [0, 17, 87.5],
  pelvisRollDeg: 66,
  spineLateralFlexionDeg: -23,
  leftHand: { shoulderAngles: [24, 90, 8], fingerExtension: 1 },
};
const SIDE_PLANK: Pose = {
  ...SIDE_PLANK_SUPPORT,
  legPitchDeg: 0,
  pelvisRollDeg: 73,
  leftHand: { shoulderAngles: [104, 90, 4], fingerExtension: 1 },
};

function createPikePose(trunkAngles: Pose, footPitchDeg: number): Pose {
  return { ...STACKED_PLANK, ...trunkAngles, feet: { ...PLANK_FEET, pitchDeg: footPitchDeg } };
}

export const PLANK_DEMOS: Demo[] = [
  {
    slug: 'plank',
    cameraYawDeg: 16,
    ...createTwoBreathHold(
      {
        pelvisPosition: [-15.3, 22],
        pelvisPitchDeg: 76,
        feet: PLANK_FEET,
        hands: FOREARM_PLANK.hands,
      },
      FOREARM_PLANK,
      { pelvisPitchDeg: 82.5, spineFlexionDeg: 3, neckFlexionDeg: -8 },
    ),
  },
  {
    slug: 'side-plank',
    cameraYawDeg: 72,
    ...createTwoBreathHold(SIDE_PLANK_START, SIDE_PLANK, {
      leftHand: { shoulderAngles: [107, 90, 4], fingerExtension: 1 },
    }),
  },
  alternateSides({
    slug: 'plank-shoulder-tap',
    cameraYawDeg: 52,
    ...createTwoPoseRepetition(
      WIDE_PLANK,
      {
        ...WIDE_PLANK,
        leftHand: { chestOffset: [10, -2, -13], elbowSwivelDeg: 35, fingerExtension: 1 },
      },
      0.55,
    ),
  }),
  alternateSides({
    slug: 'plank-up-down',
    durationSec: 3.4,
    cameraYawDeg: 40,
    posterTimeSec: 0.8,
    keyframes: [
      [0, WIDE_FOREARM_PLANK],
      [0.2, WIDE_FOREARM_PLANK],
      [0.5, { ...WIDE_FOREARM_PLANK, rightHand: LIFTED_PALM }],
      [0.8, { ...WIDE_FOREARM_PLANK, rightHand: PALM_UNDER_SHOULDER }],
      [1.25, { ...WIDE_PLANK, legPitchDeg: 74, leftHand: LIFTED_PALM }],
      [1.6, WIDE_PLANK],
      [1.9, WIDE_PLANK],
      [2.25, { ...WIDE_PLANK, legPitchDeg: 74, rightHand: LIFTED_PALM }],
      [2.75, { ...WIDE_FOREARM_PLANK, leftHand: PALM_UNDER_SHOULDER }],
      [3.05, { ...WIDE_FOREARM_PLANK, leftHand: LIFTED_PALM }],
    ],
  }),
  {
    slug: 'forearm-scapular-push-up',
    cameraYawDeg: 28,
    ...createTwoPoseRepetition(
      {
        legPitchDeg: 84.7,
        neckFlexionDeg: -4,
        feet: PLANK_FEET,
        hands: { ...FLAT_FOREARM, shoulderProtractionCm: -5 },
      },
      {
        legPitchDeg: 80.6,
        pelvisPitchDeg: 75,
        spineFlexionDeg: 9,
        neckFlexionDeg: -4,
        feet: PLANK_FEET,
        hands: { ...FLAT_FOREARM, shoulderProtractionCm: 5 },
      },
      0.9,
    ),
  },
  {
    slug: 'plank-to-down-dog',
    cameraYawDeg: 18,
    ...createContinuousRepetition(
      [
        [0, STACKED_PLANK],
        [0.4, createPikePose({ legPitchDeg: 62.6, pelvisPitchDeg: 87 }, 62)],
        [0.62, createPikePose({ legPitchDeg: 53.4, pelvisPitchDeg: 102 }, 50)],
        [0.84, createPikePose({ legPitchDeg: 46.9, pelvisPitchDeg: 117 }, 37)],
        [1.25, createPikePose({ legPitchDeg: 44.6, pelvisPitchDeg: 131.5 }, 25)],
      ],
      0.6,
    ),
  },
  alternateSides({
    slug: 'mountain-climber',
    durationSec: 0.5,
    cameraYawDeg: 18,
    posterTimeSec: 0,
    keyframes: [
      [
        0,
        {
          ...CLIMBER_TRUNK,
          leftFoot: { worldPosition: [-108.5, 0, 9], pitchDeg: 75 },
          rightFoot: { worldPosition: [-48, 5, 8], pitchDeg: 105 },
        },
      ],
      [
        0.25,
        {
          ...CLIMBER_TRUNK,
          pelvisPitchDeg: 87,
          feet: { worldPosition: [-82, 11, 9], pitchDeg: 92 },
        },
      ],
    ],
  }),
  {
    slug: 'plank-jack',
    durationSec: 1,
    cameraYawDeg: -40,
    cameraPitchDeg: 24,
    posterTimeSec: 0.5,
    keyframes: [
      [0, { ...JACK_TRUNK, feet: PLANK_FEET }],
      [
        0.25,
        { ...JACK_TRUNK, pelvisPitchDeg: 77, feet: { worldPosition: [-110, 7, 22], pitchDeg: 75 } },
      ],
      [0.5, { ...JACK_TRUNK, feet: { worldPosition: [-105, 0, 37], pitchDeg: 75 } }],
      [
        0.75,
        { ...JACK_TRUNK, pelvisPitchDeg: 77, feet: { worldPosition: [-110, 7, 22], pitchDeg: 75 } },
      ],
    ],
  },
];
