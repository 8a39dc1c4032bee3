import type { Demo } from '../../demo.ts';
import type { Equipment } from '../../equipment.ts';
import type { FootPose, HandPose, Pose } from '../../pose.ts';
import { createEvenRepetition } from '../common/motions.ts';

const BAR_HEIGHT_CM = 228;
const PULL_UP_BAR: Equipment[] = [{ type: 'pullUpBar', heightCm: BAR_HEIGHT_CM }];
const OVERHAND_GRIP: HandPose = { worldPosition: [0, BAR_HEIGHT_CM, 28], elbowSwivelDeg: 25 };
const UNDERHAND_GRIP: HandPose = {
  worldPosition: [0, BAR_HEIGHT_CM, 20],
  elbowSwivelDeg: 5,
  wristRotationDeg: 180,
};
const WIDE_GRIP: HandPose = { worldPosition: [0, BAR_HEIGHT_CM, 34], elbowSwivelDeg: 32 };
const HANGING_LEGS: FootPose = { hipAngles: [4, -1.5, 4], pitchDeg: 35 };
const DEAD_HANG: Pose = { shoulderPosition: [0, 165.8], feet: HANGING_LEGS, hands: OVERHAND_GRIP };
const ACTIVE_HANG: Pose = {
  ...DEAD_HANG,
  shoulderPosition: [-2, 168.8],
  hands: { ...OVERHAND_GRIP, shoulderElevationCm: -3 },
};
const PULL_MIDDLE: Pose = { shoulderPosition: [-17, 196], pelvisPitchDeg: -12, feet: HANGING_LEGS };
const CHIN_OVER_BAR: Pose = {
  shoulderPosition: [-16, 223],
  pelvisPitchDeg: -11,
  neckFlexionDeg: 6,
  feet: HANGING_LEGS,
};

export const PULL_UP_BAR_DEMOS: Demo[] = [
  {
    slug: 'pull-up',
    cameraYawDeg: 55,
    cameraPitchDeg: 8,
    equipment: PULL_UP_BAR,
    ...createEvenRepetition([
      DEAD_HANG,
      { ...PULL_MIDDLE, hands: OVERHAND_GRIP },
      { ...CHIN_OVER_BAR, hands: OVERHAND_GRIP },
    ]),
  },
  {
    slug: 'chin-up',
    cameraYawDeg: 50,
    cameraPitchDeg: 8,
    equipment: PULL_UP_BAR,
    ...createEvenRepetition([
      { ...DEAD_HANG, shoulderPosition: [0, 165.1], hands: UNDERHAND_GRIP },
      { ...PULL_MIDDLE, hands: UNDERHAND_GRIP },
      { ...CHIN_OVER_BAR, hands: UNDERHAND_GRIP },
    ]),
  },
  {
    slug: 'chest-to-bar-pull-up',
    cameraYawDeg: 50,
    cameraPitchDeg: 8,
    equipment: PULL_UP_BAR,
    ...createEvenRepetition([
      { ...DEAD_HANG, shoulderPosition: [0, 167], hands: WIDE_GRIP },
      { ...PULL_MIDDLE, shoulderPosition: [-20, 201], hands: WIDE_GRIP },
      {
        shoulderPosition: [-14.5, 230],
        pelvisPitchDeg: -14,
        spineFlexionDeg: -10,
        neckFlexionDeg: 8,
        feet: HANGING_LEGS,
        hands: WIDE_GRIP,
      },
    ]),
  },
  {
    slug: 'scapular-pull-up',
    cameraYawDeg: -62,
    equipment: PULL_UP_BAR,
    ...createEvenRepetition(
      [
        {
          ...DEAD_HANG,
          shoulderPosition: [0, 159.8],
          hands: { ...OVERHAND_GRIP, shoulderElevationCm: 6 },
        },
        { ...ACTIVE_HANG, spineFlexionDeg: -6 },
      ],
      2.4,
    ),
  },
  {
    slug: 'hanging-knee-raise',
    cameraYawDeg: 50,
    equipment: PULL_UP_BAR,
    ...createEvenRepetition([
      ACTIVE_HANG,
      {
        ...ACTIVE_HANG,
        pelvisPitchDeg: -16,
        spineFlexionDeg: 14,
        feet: { hipAngles: [58, -1.5, 112], pitchDeg: 25 },
      },
    ]),
  },
  {
    slug: 'toes-to-bar',
    cameraYawDeg: 50,
    equipment: PULL_UP_BAR,
    ...createEvenRepetition(
      [
        DEAD_HANG,
        {
          ...DEAD_HANG,
          shoulderPosition: [-15, 167.6],
          pelvisPitchDeg: -22,
          spineFlexionDeg: 14,
          feet: { hipAngles: [66, -1.5, 8], pitchDeg: 25 },
        },
        {
          ...DEAD_HANG,
          shoulderPosition: [-28, 172.4],
          pelvisPitchDeg: -62,
          spineFlexionDeg: 30,
          feet: { hipAngles: [111, -1.5, 24], pitchDeg: 12 },
        },
      ],
      2.8,
    ),
  },
];
