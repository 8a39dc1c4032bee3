import { MathUtils } from 'three';
import type { Demo } from '../../demo.ts';
import type { FloorPoint, FootPose, HandPose, Pose } from '../../pose.ts';
import { alternateSides } from '../common/mirror.ts';
import { createRepetition } from '../common/motions.ts';
import { LEFT_LEG_STANCE, NARROW_STANDING } from './singleLegStance.ts';

const ANKLE_TO_BALL_CM = 13;

/** Returns a foot whose ball is on the given point at any `yawDeg`. */
function createPivotFoot([x, z]: FloorPoint, yawDeg: number, pitchDeg: number): FootPose {
  const yaw = MathUtils.degToRad(yawDeg);
  return {
    worldPosition: [x - ANKLE_TO_BALL_CM * Math.cos(yaw), 0, z - ANKLE_TO_BALL_CM * Math.sin(yaw)],
    yawDeg,
    pitchDeg,
    kneeSwivelDeg: 12,
  };
}

const HANDS_BY_EARS: HandPose = {
  chestOffset: [3, 17, 17],
  elbowSwivelDeg: 75,
  fingerExtension: 0.6,
  wristRotationDeg: 90,
};
const BOXING_GUARD: Pose = {
  pelvisPosition: [0, 86],
  pelvisYawDeg: -30,
  pelvisPitchDeg: 6,
  neckFlexionDeg: 4,
  neckRotationDeg: 28,
  leftFoot: { worldPosition: [20, 0, 12], yawDeg: -12, kneeSwivelDeg: 18 },
  rightFoot: createPivotFoot([-16, 22], 42, 14),
  hands: { chestOffset: [20, 8, 10], elbowSwivelDeg: 8, wristRotationDeg: 100 },
};
const JAB: Pose = {
  ...BOXING_GUARD,
  pelvisPosition: [3, 86],
  pelvisYawDeg: -38,
  spineRotationDeg: -14,
  neckRotationDeg: 50,
  leftHand: { shoulderAngles: [100, 42, 20], elbowSwivelDeg: 30, shoulderProtractionCm: 3 },
};
const CROSS: Pose = {
  ...BOXING_GUARD,
  pelvisPosition: [6, 86],
  pelvisYawDeg: 8,
  spineRotationDeg: 26,
  neckRotationDeg: -32,
  leftFoot: { worldPosition: [20, 0, 12], yawDeg: -12, kneeSwivelDeg: -10 },
  rightFoot: createPivotFoot([-16, 22], 2, 40),
  rightHand: { shoulderAngles: [102, 22, 20], elbowSwivelDeg: 30, shoulderProtractionCm: 3 },
};
const TWIST_FOOT = createPivotFoot([13, 22], 10, 0);

export const ROTATION_DEMOS: Demo[] = [
  {
    slug: 'shadow-boxing',
    durationSec: 2,
    cameraYawDeg: 25,
    posterTimeSec: 1.15,
    hasSlidingContact: true,
    keyframes: [
      [0, BOXING_GUARD],
      [0.28, JAB],
      [0.58, BOXING_GUARD],
      [0.85, BOXING_GUARD],
      [1.15, CROSS],
      [1.5, BOXING_GUARD],
      [1.75, { ...BOXING_GUARD, pelvisPosition: [-1, 84] }],
    ],
  },
  alternateSides({
    slug: 'standing-knee-to-elbow',
    cameraYawDeg: 62,
    ...createRepetition(
      [
        [0, { ...NARROW_STANDING, hands: HANDS_BY_EARS }],
        [
          0.65,
          {
            ...LEFT_LEG_STANCE,
            pelvisPosition: [-5, 91, -5],
            pelvisPitchDeg: 6,
            spineFlexionDeg: 26,
            spineRotationDeg: -48,
            rightFoot: { worldPosition: [28, 54, 2], pitchDeg: 25, kneeSwivelDeg: -6 },
            leftHand: { ...HANDS_BY_EARS, elbowSwivelDeg: 18 },
            rightHand: HANDS_BY_EARS,
          },
        ],
      ],
      0.05,
    ),
  }),
  alternateSides({
    slug: 'torso-twist',
    durationSec: 1.4,
    cameraYawDeg: 80,
    posterTimeSec: 0.7,
    hasSlidingContact: true,
    keyframes: [
      [
        0,
        {
          pelvisPosition: [1, 90],
          feet: TWIST_FOOT,
          hands: { shoulderAngles: [32, 75, 20], elbowSwivelDeg: 20, fingerExtension: 0.6 },
        },
      ],
      [
        0.7,
        {
          pelvisPosition: [1, 90, -4],
          pelvisYawDeg: 30,
          spineRotationDeg: 34,
          neckRotationDeg: 10,
          leftFoot: { ...TWIST_FOOT, kneeSwivelDeg: -12 },
          rightFoot: createPivotFoot([13, 22], -25, 30),
          leftHand: { shoulderAngles: [32, 150, 40], elbowSwivelDeg: 40, fingerExtension: 0.6 },
          rightHand: { shoulderAngles: [52, -25, 65], elbowSwivelDeg: 55, fingerExtension: 0.6 },
        },
      ],
    ],
  }),
];
