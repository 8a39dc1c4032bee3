import type { Demo } from '../../demo.ts';
import type { HandPose, Pose } from '../../pose.ts';
import { PRONE } from '../common/lying.ts';
import {
  createTwoBreathHold,
  createTwoPoseRepetition,
  createContinuousRepetition,
} from '../common/motions.ts';

/** Shows the shape of the arms, which a side view foreshortens. */
const ELEVATED_CAMERA = { cameraYawDeg: -62, cameraPitchDeg: 34 };

const RESTING: Pose = { ...PRONE, feet: { hipAngles: [-2.5, 3, 4], pitchDeg: 55 } };
const CHEST_HOVER: Pose = { ...RESTING, spineFlexionDeg: -9, neckFlexionDeg: 8 };

/** A `planeDeg` above 90 lifts the hand behind the chest. */
function createStraightArm(
  elevationDeg: number,
  planeDeg: number,
  wristRotationDeg: number,
): HandPose {
  return { shoulderAngles: [elevationDeg, planeDeg, 4], wristRotationDeg, fingerExtension: 1 };
}

export const PRONE_DEMOS: Demo[] = [
  {
    slug: 'superman',
    cameraYawDeg: 20,
    ...createTwoPoseRepetition(RESTING, {
      pelvisPosition: [0, 10],
      pelvisPitchDeg: 84,
      spineFlexionDeg: -16,
      neckFlexionDeg: 10,
      feet: { hipAngles: [-19, 3, 4], pitchDeg: 55 },
      hands: createStraightArm(168, 60, 0),
    }),
  },
  {
    slug: 'prone-y-raise',
    ...ELEVATED_CAMERA,
    ...createTwoPoseRepetition(
      { ...RESTING, hands: createStraightArm(143, 70, 120) },
      { ...CHEST_HOVER, hands: createStraightArm(143, 101, 120) },
    ),
  },
  {
    slug: 'prone-t-raise',
    ...ELEVATED_CAMERA,
    ...createTwoPoseRepetition(
      { ...RESTING, hands: createStraightArm(90, 81, 90) },
      { ...CHEST_HOVER, hands: { ...createStraightArm(90, 108, 90), shoulderProtractionCm: -2 } },
    ),
  },
  {
    slug: 'prone-pulldown',
    ...ELEVATED_CAMERA,
    cameraPitchDeg: 46,
    ...createTwoPoseRepetition(
      { ...CHEST_HOVER, hands: { ...createStraightArm(168, 75, 0), elbowSwivelDeg: 78 } },
      {
        ...CHEST_HOVER,
        hands: {
          shoulderAngles: [88, 88, 128],
          fingerExtension: 1,
          wristRotationDeg: 20,
          shoulderProtractionCm: -2,
        },
      },
    ),
  },
  {
    slug: 'reverse-snow-angel',
    ...ELEVATED_CAMERA,
    cameraPitchDeg: 46,
    ...createContinuousRepetition(
      [
        [0, { ...CHEST_HOVER, hands: createStraightArm(18, 135, 165) }],
        [0.85, { ...CHEST_HOVER, hands: createStraightArm(90, 93, 90) }],
        [1.7, { ...CHEST_HOVER, hands: createStraightArm(168, 70, 10) }],
      ],
      0.2,
    ),
    posterTimeSec: 0.55,
  },
  {
    slug: 'prone-cobra-hold',
    cameraYawDeg: 22,
    ...createTwoBreathHold(
      { ...RESTING, hands: createStraightArm(14, 70, 165) },
      {
        ...RESTING,
        spineFlexionDeg: -22,
        neckFlexionDeg: 10,
        hands: { ...createStraightArm(25, 140, 165), shoulderProtractionCm: -2 },
      },
      { spineFlexionDeg: -25 },
    ),
  },
];
