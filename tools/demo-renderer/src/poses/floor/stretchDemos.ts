import type { Demo } from '../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../pose.ts';
import { SUPINE } from '../common/lying.ts';
import { createTwoBreathHold, createContinuousRepetition } from '../common/motions.ts';
import { QUADRUPED } from '../common/quadruped.ts';

const CHILDS_POSE_START: Pose = {
  pelvisPosition: [0, 48],
  pelvisPitchDeg: 80,
  feet: { kneePosition: [-2, 14], pitchDeg: 157 },
  hands: { worldPosition: [63, 3, 19], palmContact: 1, elbowSwivelDeg: 30 },
};

const DOG_HANDS: HandPose = { worldPosition: [62, 3, 19], palmContact: 1 };
const DOG_FEET: FootPose = { worldPosition: [-58.06, 0, 9] };
const DOWNWARD_DOG: Pose = {
  shoulderPosition: [24.3, 44.3],
  pelvisPitchDeg: 137.4,
  feet: { ...DOG_FEET, pitchDeg: 12 },
  hands: DOG_HANDS,
};

const SPHINX_HANDS: HandPose = { worldPosition: [68.5, 3, 17], palmContact: 1 };
const SPHINX: Pose = {
  pelvisPosition: [0, 10.3],
  pelvisPitchDeg: 74,
  spineFlexionDeg: -24,
  neckFlexionDeg: -14,
  feet: { hipAngles: [-14, 3, 4], pitchDeg: 55 },
  hands: { ...SPHINX_HANDS, elbowSwivelDeg: 13 },
};
const SPHINX_MIDDLE: Pose = {
  ...SPHINX,
  pelvisPitchDeg: 78,
  spineFlexionDeg: -14,
  neckFlexionDeg: -2,
  feet: { hipAngles: [-10, 3, 4], pitchDeg: 55 },
  hands: { ...SPHINX_HANDS, elbowSwivelDeg: 67 },
};
const SPHINX_START: Pose = {
  ...SPHINX,
  pelvisPitchDeg: 84,
  spineFlexionDeg: -2,
  neckFlexionDeg: 2,
  feet: { hipAngles: [-4, 3, 4], pitchDeg: 55 },
  hands: { ...SPHINX_HANDS, elbowSwivelDeg: 95 },
};

const HALF_KNEELING: Pose = {
  pelvisPosition: [-1, 48],
  pelvisPitchDeg: 3,
  spineFlexionDeg: -3,
  leftFoot: { worldPosition: [52, 0, 11] },
  rightFoot: { kneePosition: [-2, 9], pitchDeg: 155 },
  hands: { chestOffset: [2, -41, 19], elbowSwivelDeg: 55, fingerExtension: 0.7 },
};
const TUCKED_HALF_KNEELING: Pose = { ...HALF_KNEELING, pelvisPitchDeg: -7, spineFlexionDeg: 9 };

const LOW_LUNGE: Pose = {
  pelvisPosition: [0, 53.5],
  pelvisPitchDeg: 65,
  spineFlexionDeg: 25,
  neckFlexionDeg: -10,
  leftFoot: { worldPosition: [-88, 0, 9], pitchDeg: 65 },
  rightFoot: { worldPosition: [36, 0, 31], yawDeg: 12, kneeSwivelDeg: 24 },
  leftHand: { worldPosition: [49, 3, 13], palmContact: 1, shoulderProtractionCm: 4 },
  rightHand: { worldPosition: [49, 3, 14], palmContact: 1, shoulderProtractionCm: 4 },
};

const FIGURE_FOUR_START: Pose = {
  ...SUPINE,
  rightFoot: { hipAngles: [66, -29, 119], kneeSwivelDeg: 70 },
  leftHand: { worldPosition: [5, 20, 22], fingerExtension: 0.8, elbowSwivelDeg: 60 },
  rightHand: { worldPosition: [-10, 30, 0], fingerExtension: 0.8, elbowSwivelDeg: 70 },
};
const FIGURE_FOUR: Pose = {
  ...SUPINE,
  leftFoot: { hipAngles: [64, 0, 95], pitchDeg: 15 },
  rightFoot: { hipAngles: [125, -28, 118], kneeSwivelDeg: 80 },
  leftHand: {
    worldPosition: [0, 37, 14],
    fingerExtension: 0.6,
    elbowSwivelDeg: 50,
    wristRotationDeg: 90,
  },
  rightHand: {
    worldPosition: [0, 37, -3],
    fingerExtension: 0.6,
    elbowSwivelDeg: 30,
    wristRotationDeg: 90,
  },
};

const SPINAL_TWIST_START: Pose = {
  ...SUPINE,
  feet: { hipAngles: [36, -1, 105], pitchDeg: 20 },
  hands: { shoulderAngles: [90, 96, 4], fingerExtension: 1, wristRotationDeg: 90 },
};

export const STRETCH_DEMOS: Demo[] = [
  {
    slug: 'childs-pose',
    cameraYawDeg: 14,
    ...createTwoBreathHold(
      CHILDS_POSE_START,
      {
        ...CHILDS_POSE_START,
        pelvisPosition: [-36.5, 29],
        pelvisPitchDeg: 86,
        spineFlexionDeg: 25,
        neckFlexionDeg: -8,
      },
      { pelvisPitchDeg: 82, spineFlexionDeg: 31 },
    ),
  },
  {
    slug: 'downward-dog',
    cameraYawDeg: 12,
    ...createContinuousRepetition(
      [
        [0, { ...QUADRUPED, pelvisPitchDeg: 80, hands: DOG_HANDS }],
        [
          0.7,
          {
            ...DOWNWARD_DOG,
            shoulderPosition: [37, 53],
            pelvisPitchDeg: 110,
            feet: { ...DOG_FEET, pitchDeg: 58 },
          },
        ],
        [1.4, { ...DOWNWARD_DOG, feet: { ...DOG_FEET, pitchDeg: 34 } }],
        [2.5, DOWNWARD_DOG],
      ],
      1,
    ),
  },
  {
    slug: 'sphinx-stretch',
    // The elbows slide in under the shoulders as the chest rises.
    hasSlidingContact: true,
    cameraYawDeg: 20,
    ...createContinuousRepetition(
      [
        [0, SPHINX_START],
        [0.7, SPHINX_MIDDLE],
        [1.4, SPHINX],
        [2.6, { ...SPHINX, spineFlexionDeg: -25, neckFlexionDeg: -24 }],
      ],
      0.8,
    ),
  },
  {
    slug: 'kneeling-hip-flexor-stretch',
    cameraYawDeg: 16,
    ...createContinuousRepetition(
      [
        [0, HALF_KNEELING],
        [0.6, TUCKED_HALF_KNEELING],
        [1.6, { ...TUCKED_HALF_KNEELING, pelvisPosition: [11, 46] }],
        [2.6, { ...TUCKED_HALF_KNEELING, pelvisPosition: [14, 45] }],
      ],
      0.8,
    ),
  },
  {
    slug: 'worlds-greatest-stretch',
    cameraYawDeg: 30,
    ...createContinuousRepetition(
      [
        [0, LOW_LUNGE],
        [0.2, LOW_LUNGE],
        [
          1,
          {
            ...LOW_LUNGE,
            spineFlexionDeg: 11,
            spineRotationDeg: -30,
            leftHand: { worldPosition: [49, 3, 13], palmContact: 1, shoulderProtractionCm: 2 },
            rightHand: {
              chestOffset: [26, 14, 24],
              elbowSwivelDeg: 50,
              fingerExtension: 1,
              wristRotationDeg: 45,
            },
          },
        ],
        [
          1.9,
          {
            ...LOW_LUNGE,
            spineFlexionDeg: 0,
            spineRotationDeg: -70,
            neckFlexionDeg: 0,
            neckRotationDeg: -35,
            leftHand: { worldPosition: [49, 3, 13], palmContact: 1 },
            rightHand: { shoulderAngles: [113, 106, 4], fingerExtension: 1, wristRotationDeg: 90 },
          },
        ],
      ],
      1.2,
    ),
  },
  {
    slug: 'figure-four-stretch',
    cameraYawDeg: 32,
    cameraPitchDeg: 28,
    ...createTwoBreathHold(FIGURE_FOUR_START, FIGURE_FOUR, {
      pelvisPitchDeg: -96,
      spineFlexionDeg: 4,
    }),
  },
  {
    slug: 'supine-spinal-twist',
    cameraYawDeg: 50,
    cameraPitchDeg: 36,
    ...createTwoBreathHold(
      SPINAL_TWIST_START,
      {
        ...SPINAL_TWIST_START,
        pelvisPitchDeg: -97,
        pelvisTwistDeg: -72,
        spineRotationDeg: 72,
        neckFlexionDeg: 8,
        neckRotationDeg: 35,
        leftFoot: { hipAngles: [36, -14, 105], pitchDeg: 20, kneeSwivelDeg: -14 },
        rightFoot: { hipAngles: [36, 8, 105], pitchDeg: 20, kneeSwivelDeg: 12 },
      },
      { pelvisTwistDeg: -75, spineRotationDeg: 75 },
    ),
  },
];
