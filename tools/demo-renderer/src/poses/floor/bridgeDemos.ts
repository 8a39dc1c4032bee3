import type { Demo } from '../../demo.ts';
import type { FootPose, HandPose, Pose } from '../../pose.ts';
import { BRIDGE, SUPINE } from '../common/lying.ts';
import { createTwoPoseRepetition } from '../common/motions.ts';

const HEELS_NEAR_HIPS: FootPose = { worldPosition: [39, 0, 11] };
const BRIDGE_BOTTOM: Pose = { ...SUPINE, feet: HEELS_NEAR_HIPS };
const BRIDGE_TOP: Pose = { ...BRIDGE, feet: HEELS_NEAR_HIPS };
const TABLETOP_SUPPORT: Pose = {
  feet: { worldPosition: [42, 0, 11] },
  hands: { worldPosition: [-51, 3, 18.5], palmContact: 1, palmYawDeg: 25 },
};
const VERTICAL_FOREARM: HandPose = {
  worldPosition: [-26, 37.4, 35.4],
  elbowSwivelDeg: 35,
  wristRotationDeg: 90,
};
const ELBOW_ROW_START: Pose = {
  pelvisPosition: [0, 12.2],
  pelvisPitchDeg: -92,
  neckFlexionDeg: 2,
  feet: SUPINE.feet,
  hands: VERTICAL_FOREARM,
};

export const BRIDGE_DEMOS: Demo[] = [
  { slug: 'glute-bridge', cameraYawDeg: 16, ...createTwoPoseRepetition(BRIDGE_BOTTOM, BRIDGE_TOP) },
  {
    slug: 'single-leg-glute-bridge',
    cameraYawDeg: 16,
    ...createTwoPoseRepetition(
      { ...BRIDGE_BOTTOM, leftFoot: { hipAngles: [50, 0, 4], pitchDeg: 10 } },
      { ...BRIDGE_TOP, leftFoot: { hipAngles: [0, 0, 4], pitchDeg: 10 } },
    ),
  },
  {
    slug: 'tabletop-lift',
    cameraYawDeg: 18,
    ...createTwoPoseRepetition(
      {
        ...TABLETOP_SUPPORT,
        shoulderPosition: [-37, 56.6],
        pelvisPitchDeg: -24,
        neckFlexionDeg: 14,
      },
      {
        ...TABLETOP_SUPPORT,
        shoulderPosition: [-50, 58.9],
        pelvisPitchDeg: -83,
        neckFlexionDeg: 12,
      },
    ),
  },
  {
    slug: 'floor-elbow-row',
    cameraYawDeg: 10,
    ...createTwoPoseRepetition(ELBOW_ROW_START, {
      ...ELBOW_ROW_START,
      pelvisPitchDeg: -72,
      spineFlexionDeg: -7,
      hands: { ...VERTICAL_FOREARM, shoulderProtractionCm: -4, shoulderElevationCm: -3 },
    }),
  },
];
