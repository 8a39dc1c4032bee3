import type { Pose } from '../../pose.ts';

/** Head toward -x, knees bent and palms on the floor. */
export const SUPINE: Pose = {
  shoulderPosition: [-50, 10.5],
  pelvisPitchDeg: -92,
  neckFlexionDeg: 2,
  feet: { worldPosition: [46, 0, 12] },
  hands: { worldPosition: [4.6, 3, 27], palmContact: 1, elbowSwivelDeg: 60 },
};
export const BRIDGE: Pose = { ...SUPINE, pelvisPitchDeg: -116, neckFlexionDeg: 32 };

/** Head toward +x and arms overhead. */
export const PRONE: Pose = {
  pelvisPosition: [0, 10.3],
  pelvisPitchDeg: 85.5,
  neckFlexionDeg: 4,
  feet: { hipAngles: [-4.5, 3, 4], pitchDeg: 55 },
  hands: { shoulderAngles: [161, 38, 5], fingerExtension: 1 },
};
