import type { Pose } from '../../pose.ts';

export const QUADRUPED: Pose = {
  pelvisPosition: [0, 48],
  pelvisPitchDeg: 78,
  neckFlexionDeg: 4,
  feet: { kneePosition: [-2, 9] },
  hands: { worldPosition: [50, 3, 19], palmContact: 1 },
};
