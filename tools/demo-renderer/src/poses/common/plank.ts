import type { FootPose, HandPose, Pose } from '../../pose.ts';

export const PLANK_FEET: FootPose = { worldPosition: [-110, 0, 9], pitchDeg: 75 };
const PUSH_UP_HANDS: HandPose = { worldPosition: [24, 3, 27], palmContact: 1, elbowSwivelDeg: 25 };
export const HIGH_PLANK: Pose = { legPitchDeg: 72.5, feet: PLANK_FEET, hands: PUSH_UP_HANDS };
export const PUSH_UP_BOTTOM: Pose = { ...HIGH_PLANK, legPitchDeg: 88.5, neckFlexionDeg: -10 };
export const FOREARM_PLANK: Pose = {
  legPitchDeg: 83,
  neckFlexionDeg: -6,
  feet: PLANK_FEET,
  hands: { elbowPosition: [38, 17] },
};
