import type { Demo } from '../../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../../pose.ts';
import { UP, convertToLocal } from '../../../rig/transforms.ts';
import { calculateTrunkRotations, createTrunkChannels } from '../../../rig/trunk.ts';
import { createEvenRepetition } from '../../common/motions.ts';
import { calculateStraightArmAngles } from '../motions/calculateStraightArmAngles.ts';
import { BALANCE_ARM } from '../motions/liftingPoses.ts';
import { RIGHT_KETTLEBELL } from './kettlebellPoses.ts';

const PLANTED_FOOT: FootPose = { worldPosition: [42, 0, 15], yawDeg: 10 };
const EXTENDED_FOOT: FootPose = { worldPosition: [85, 0, 35], pitchDeg: -55 };
const KNEELING_FOOT: FootPose = { kneePosition: [0, 12] };
const SUPPORT_PALM: HandPose = { worldPosition: [-11, 3, 56], palmContact: 1, palmYawDeg: 50 };

const ON_BACK: Pose = {
  pelvisPosition: [0, 12, 0],
  pelvisPitchDeg: -90,
  leftFoot: EXTENDED_FOOT,
  rightFoot: { ...PLANTED_FOOT, kneeSwivelDeg: -2 },
  leftHand: { ...SUPPORT_PALM, elbowSwivelDeg: 199 },
};
const ON_ELBOW: Pose = {
  pelvisPosition: [0, 13, 0],
  pelvisYawDeg: -9,
  pelvisRollDeg: -4,
  pelvisPitchDeg: -60,
  pelvisTwistDeg: 11,
  spineFlexionDeg: 16,
  spineLateralFlexionDeg: -8,
  spineRotationDeg: 28,
  neckRotationDeg: -35,
  leftFoot: EXTENDED_FOOT,
  rightFoot: { ...PLANTED_FOOT, kneeSwivelDeg: 17 },
  leftHand: { ...SUPPORT_PALM, elbowSwivelDeg: 49 },
};
const ON_HAND: Pose = {
  pelvisPosition: [0, 13, 0],
  pelvisYawDeg: 2,
  pelvisRollDeg: -9,
  pelvisPitchDeg: -27,
  pelvisTwistDeg: 5,
  spineFlexionDeg: 3,
  spineLateralFlexionDeg: -11,
  spineRotationDeg: 20,
  neckFlexionDeg: -20,
  neckRotationDeg: -35,
  leftFoot: EXTENDED_FOOT,
  rightFoot: { ...PLANTED_FOOT, kneeSwivelDeg: 13 },
  leftHand: { ...SUPPORT_PALM, elbowSwivelDeg: -34 },
};
const HIPS_RAISED: Pose = {
  pelvisPosition: [1, 37, -6],
  pelvisYawDeg: -25,
  pelvisRollDeg: -11,
  pelvisPitchDeg: -55,
  pelvisTwistDeg: 33,
  spineFlexionDeg: 2,
  spineLateralFlexionDeg: -6,
  spineRotationDeg: 27,
  neckRotationDeg: -45,
  leftFoot: EXTENDED_FOOT,
  rightFoot: { ...PLANTED_FOOT, kneeSwivelDeg: 48 },
  leftHand: { ...SUPPORT_PALM, elbowSwivelDeg: 30 },
};
const LEG_SWEEP: Pose = {
  pelvisPosition: [6, 49, -13],
  pelvisYawDeg: -7,
  pelvisRollDeg: -40,
  pelvisPitchDeg: -23,
  pelvisTwistDeg: 2,
  spineLateralFlexionDeg: -26,
  spineRotationDeg: -4,
  neckRotationDeg: -50,
  leftFoot: { worldPosition: [6, 7, 14], pitchDeg: 52, kneeSwivelDeg: -21 },
  rightFoot: { ...PLANTED_FOOT, kneeSwivelDeg: 57 },
  leftHand: { ...SUPPORT_PALM, elbowSwivelDeg: 31 },
};
const ON_HAND_AND_KNEE: Pose = {
  pelvisPosition: [-3, 48, -7],
  pelvisYawDeg: 10,
  pelvisRollDeg: -48,
  pelvisPitchDeg: -1,
  pelvisTwistDeg: 2,
  spineFlexionDeg: 2,
  spineLateralFlexionDeg: -26,
  spineRotationDeg: 3,
  neckRotationDeg: -55,
  leftFoot: KNEELING_FOOT,
  rightFoot: { ...PLANTED_FOOT, kneeSwivelDeg: 71 },
  leftHand: { ...SUPPORT_PALM, elbowSwivelDeg: 30 },
};
const UPRIGHT: Pose = { rightFoot: PLANTED_FOOT, leftHand: BALANCE_ARM };
const STEPS: Pose[] = [
  ON_BACK,
  ON_ELBOW,
  ON_HAND,
  HIPS_RAISED,
  LEG_SWEEP,
  ON_HAND_AND_KNEE,
  {
    ...UPRIGHT,
    pelvisPosition: [2, 48],
    leftFoot: KNEELING_FOOT,
    leftHand: { ...BALANCE_ARM, shoulderAngles: [32, 80, 68] },
  },
  {
    ...UPRIGHT,
    pelvisPosition: [12, 75, 2],
    pelvisPitchDeg: 12,
    leftFoot: { worldPosition: [-56.1, 0, 12], pitchDeg: 65 },
  },
  {
    ...UPRIGHT,
    pelvisPosition: [33, 88, 7],
    pelvisPitchDeg: 6,
    leftFoot: { worldPosition: [-4, 8, 9], pitchDeg: 35 },
  },
  { ...UPRIGHT, pelvisPosition: [43, 92.7, 4], leftFoot: { worldPosition: [42, 0, 7] } },
];

/** Returns `pose` with a straight right arm that is vertical in the world frame. */
function addVerticalArm(pose: Pose): Pose {
  const { chestRotation } = calculateTrunkRotations(createTrunkChannels(pose));
  const direction = convertToLocal(UP, chestRotation);
  return {
    ...pose,
    rightHand: {
      shoulderAngles: calculateStraightArmAngles(direction),
      wristRotationDeg: 30,
      loadTiltDeg: 140,
    },
  };
}

export const TURKISH_GET_UP_DEMO: Demo = {
  slug: 'turkish-get-up',
  cameraYawDeg: 128,
  equipment: RIGHT_KETTLEBELL,
  ...createEvenRepetition(STEPS.map(addVerticalArm), 11.3),
  posterTimeSec: 1.8,
};
