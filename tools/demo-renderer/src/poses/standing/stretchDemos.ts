import type { Demo } from '../../demo.ts';
import { createHold } from '../common/motions.ts';
import { HIP_HINGE, STANDING } from '../common/standing.ts';
import { createStraightArm } from './arms.ts';
import { LEFT_LEG_STANCE, NARROW_STANDING } from './singleLegStance.ts';

export const STRETCH_DEMOS: Demo[] = [
  {
    slug: 'standing-quad-stretch',
    cameraYawDeg: 8,
    ...createHold([
      [0, NARROW_STANDING],
      [0.35, { ...LEFT_LEG_STANCE, rightFoot: { worldPosition: [-14, 10, 5], pitchDeg: 40 } }],
      [
        0.7,
        {
          ...LEFT_LEG_STANCE,
          rightFoot: { hipAngles: [-45, 0, 125], pitchDeg: 30 },
          rightHand: { shoulderAngles: [22, 150, 20] },
        },
      ],
      [
        1.3,
        {
          ...LEFT_LEG_STANCE,
          pelvisPosition: [4, 92.4, -6],
          rightFoot: { hipAngles: [-77, 0, 150], pitchDeg: 50 },
          leftHand: createStraightArm(80),
          rightHand: { worldPosition: [-24, 94, 6], wristRotationDeg: 90 },
        },
      ],
    ]),
  },
  {
    slug: 'standing-forward-fold',
    cameraYawDeg: 14,
    ...createHold([
      [0, STANDING],
      [
        0.8,
        {
          ...HIP_HINGE,
          pelvisPosition: [-14, 89],
          pelvisPitchDeg: 60,
          hands: createStraightArm(60),
        },
      ],
      [
        1.6,
        {
          ...HIP_HINGE,
          pelvisPosition: [-14, 89.5],
          pelvisPitchDeg: 104,
          spineFlexionDeg: 26,
          neckFlexionDeg: 28,
          hands: { shoulderAngles: [130, 0, 50], elbowSwivelDeg: 50, fingerExtension: 0.4 },
        },
      ],
    ]),
  },
  {
    slug: 'cross-body-shoulder-stretch',
    cameraYawDeg: 85,
    ...createHold([
      [0, STANDING],
      [
        0.6,
        {
          ...STANDING,
          leftHand: { chestOffset: [28, -26, 12] },
          rightHand: { shoulderAngles: [80, -20, 6], fingerExtension: 1, wristRotationDeg: 60 },
        },
      ],
      [
        1.2,
        {
          ...STANDING,
          leftHand: {
            chestOffset: [23, 1, 3],
            elbowSwivelDeg: 10,
            wristRotationDeg: 150,
            fingerExtension: 0.5,
          },
          rightHand: {
            shoulderAngles: [85, -66, 4],
            shoulderProtractionCm: 6,
            shoulderElevationCm: -1,
            fingerExtension: 1,
            wristRotationDeg: 60,
          },
        },
      ],
    ]),
  },
  {
    slug: 'standing-chest-stretch',
    cameraYawDeg: -22,
    ...createHold([
      [0, STANDING],
      [
        0.4,
        {
          ...STANDING,
          hands: { chestOffset: [-16, -53, 20], elbowSwivelDeg: 25, wristRotationDeg: 90 },
        },
      ],
      [
        0.8,
        {
          ...STANDING,
          hands: { chestOffset: [-20, -49, 2.5], elbowSwivelDeg: 45, wristRotationDeg: 90 },
        },
      ],
      [
        1.5,
        {
          ...STANDING,
          spineFlexionDeg: -7,
          neckFlexionDeg: -3,
          hands: {
            chestOffset: [-42, -46.5, 2.5],
            elbowSwivelDeg: 30,
            wristRotationDeg: 90,
            shoulderProtractionCm: -3,
          },
        },
      ],
    ]),
  },
];
