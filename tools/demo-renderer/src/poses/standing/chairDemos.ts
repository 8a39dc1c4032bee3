import type { Demo } from '../../demo.ts';
import type { Pose } from '../../pose.ts';

const DIP_TOP: Pose = {
  pelvisPosition: [15, 52],
  pelvisPitchDeg: -15,
  neckFlexionDeg: 10,
  feet: { worldPosition: [82, 0, 11], pitchDeg: -25 },
  hands: { worldPosition: [-13, 47, 20], palmContact: 1 },
};

export const CHAIR_DEMOS: Demo[] = [
  {
    slug: 'chair-dip',
    durationSec: 2.4,
    cameraYawDeg: 25,
    posterTimeSec: 1.2,
    equipment: [{ type: 'chair', floorPosition: [-20, 0] }],
    keyframes: [
      [0, DIP_TOP],
      [1.2, { ...DIP_TOP, pelvisPosition: [15, 30], pelvisPitchDeg: -3, neckFlexionDeg: 0 }],
    ],
  },
];
