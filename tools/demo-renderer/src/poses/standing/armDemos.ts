import type { Demo } from '../../demo.ts';
import type { HandPose, Pose } from '../../pose.ts';
import { alternateSides } from '../common/mirror.ts';
import { createHold } from '../common/motions.ts';
import { ARMS_DOWN, STANDING } from '../common/standing.ts';
import { HANDS_CLASPED } from './arms.ts';
import { createCircles } from './createCircles.ts';

function createSwingingArm(
  elevationDeg: number,
  planeDeg: number,
  elbowFlexionDeg: number,
): HandPose {
  return {
    shoulderAngles: [elevationDeg, planeDeg, elbowFlexionDeg],
    elbowSwivelDeg: 85,
    fingerExtension: 1,
    wristRotationDeg: 45,
  };
}

function createShoulderPose(shoulderProtractionCm: number, shoulderElevationCm: number): Pose {
  return {
    ...STANDING,
    spineFlexionDeg: shoulderProtractionCm / 2,
    hands: { ...ARMS_DOWN, shoulderProtractionCm, shoulderElevationCm },
  };
}

export const ARM_DEMOS: Demo[] = [
  {
    slug: 'arm-circle',
    cameraYawDeg: 58,
    ...createCircles({ circleCount: 2, circleDurationSec: 1 }, (cosine, sine) => ({
      ...STANDING,
      hands: { shoulderAngles: [90 + 17 * sine, 84 - 17 * cosine, 4], fingerExtension: 1 },
    })),
    posterTimeSec: 0.375,
  },
  alternateSides({
    slug: 'arm-swing',
    durationSec: 1.5,
    cameraYawDeg: 72,
    cameraPitchDeg: 16,
    posterTimeSec: 0.75,
    keyframes: [
      [0, { ...STANDING, hands: { ...createSwingingArm(84, 104, 8), shoulderProtractionCm: -2 } }],
      [
        0.75,
        {
          ...STANDING,
          leftHand: { ...createSwingingArm(68, -50, 45), shoulderProtractionCm: 4 },
          rightHand: { ...createSwingingArm(92, -50, 45), shoulderProtractionCm: 4 },
        },
      ],
    ],
  }),
  {
    slug: 'shoulder-roll',
    durationSec: 2.6,
    cameraYawDeg: 52,
    posterTimeSec: 1.3,
    keyframes: [
      [0, createShoulderPose(0, -2)],
      [0.65, createShoulderPose(5, 2.5)],
      [1.3, createShoulderPose(0, 7)],
      [1.95, createShoulderPose(-5, 2.5)],
    ],
  },
  {
    slug: 'palm-press',
    cameraYawDeg: 72,
    ...createHold([
      [0, STANDING],
      [0.6, { ...STANDING, hands: { ...HANDS_CLASPED, chestOffset: [30, -14, 8] } }],
      [
        1.1,
        {
          ...STANDING,
          hands: {
            ...HANDS_CLASPED,
            chestOffset: [24, -9, 2.5],
            elbowSwivelDeg: 70,
            shoulderElevationCm: -1,
          },
        },
      ],
    ]),
  },
];
