import type { Demo } from '../../demo.ts';
import type { FootPose, Pose } from '../../pose.ts';
import { alternateSides, mirrorPose } from '../common/mirror.ts';
import { createArmSwing } from './arms.ts';
import { NARROW_STANDING } from './singleLegStance.ts';

/** Targets for the free foot at its highest, at the other foot's takeoff, and with both airborne. */
type JogFeet = { peak: FootPose; takeoff: FootPose; flight: FootPose };

/** Returns one step on the spot, which starts with the right foot at `peak`. */
function createJogStep({
  peak,
  takeoff,
  flight,
}: JogFeet): Pick<Demo, 'durationSec' | 'keyframes'> {
  const takeoffPose: Pose = {
    ...createArmSwing(-26),
    pelvisPosition: [5, 97],
    pelvisPitchDeg: 3,
    leftFoot: { worldPosition: [0, 0, 9], pitchDeg: 30 },
    rightFoot: takeoff,
  };
  return {
    durationSec: 0.4,
    keyframes: [
      [
        0,
        {
          ...createArmSwing(-38),
          pelvisPosition: [5, 93],
          pelvisPitchDeg: 3,
          leftFoot: { worldPosition: [0, 0, 9], pitchDeg: 14 },
          rightFoot: peak,
        },
      ],
      [0.1, takeoffPose],
      [0.2, { ...createArmSwing(0), pelvisPosition: [5, 101], pelvisPitchDeg: 3, feet: flight }],
      [0.3, mirrorPose(takeoffPose)],
    ],
  };
}

function createRunPose(pelvisHeightCm: number, armSwingDeg: number): Pose {
  return {
    ...createArmSwing(armSwingDeg),
    pelvisPosition: [0, pelvisHeightCm],
    pelvisPitchDeg: 7,
    spineRotationDeg: armSwingDeg / 5,
    neckFlexionDeg: -5,
    neckRotationDeg: -armSwingDeg / 5,
  };
}

export const GAIT_DEMOS: Demo[] = [
  alternateSides({
    slug: 'run',
    durationSec: 0.4,
    cameraYawDeg: 18,
    posterTimeSec: 0.16,
    hasSlidingContact: true,
    keyframes: [
      [
        0,
        {
          ...createRunPose(88.5, 5),
          leftFoot: { worldPosition: [-22, 28, 8], pitchDeg: 65 },
          rightFoot: { worldPosition: [-8, 0, 8], pitchDeg: 2 },
        },
      ],
      [
        0.13,
        {
          ...createRunPose(92, 34),
          leftFoot: { worldPosition: [12, 24, 8], pitchDeg: 25 },
          rightFoot: { worldPosition: [-42, 0, 8], pitchDeg: 48 },
        },
      ],
      [
        0.23,
        {
          ...createRunPose(95, 36),
          leftFoot: { worldPosition: [22, 11, 8], pitchDeg: 4 },
          rightFoot: { worldPosition: [-56, 17, 8], pitchDeg: 78 },
        },
      ],
      [
        0.33,
        {
          ...createRunPose(91, 14),
          leftFoot: { worldPosition: [9, 0, 8], pitchDeg: 3 },
          rightFoot: { worldPosition: [-43, 28, 8], pitchDeg: 84 },
        },
      ],
    ],
  }),
  alternateSides({
    slug: 'high-knees',
    cameraYawDeg: 28,
    posterTimeSec: 0,
    ...createJogStep({
      peak: { worldPosition: [33, 42, 9], pitchDeg: 24 },
      takeoff: { worldPosition: [26, 33, 9], pitchDeg: 26 },
      flight: { worldPosition: [7, 13, 9], pitchDeg: 32 },
    }),
  }),
  alternateSides({
    slug: 'butt-kick',
    cameraYawDeg: 12,
    posterTimeSec: 0,
    ...createJogStep({
      peak: { hipAngles: [-66, 0, 152], pitchDeg: 25 },
      takeoff: { hipAngles: [-46, 0, 116], pitchDeg: 20 },
      flight: { hipAngles: [-15, 0, 54], pitchDeg: 10 },
    }),
  }),
  alternateSides({
    slug: 'march-in-place',
    durationSec: 0.8,
    cameraYawDeg: 30,
    posterTimeSec: 0.4,
    keyframes: [
      [0, { ...NARROW_STANDING, ...createArmSwing(0), pelvisPosition: [1, 92.2] }],
      [
        0.4,
        {
          ...NARROW_STANDING,
          ...createArmSwing(-35),
          pelvisPosition: [1, 92.6, -3],
          rightFoot: { worldPosition: [35, 39, 7], pitchDeg: 10 },
        },
      ],
    ],
  }),
];
