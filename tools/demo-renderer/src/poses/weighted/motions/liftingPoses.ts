import type { FootPose, HandPose, Pose } from '../../../pose.ts';
import { HIP_STANCE } from '../../common/standing.ts';

export const SWING_STANCE: FootPose = { worldPosition: [0, 0, 25], yawDeg: 15, kneeSwivelDeg: 26 };
export const SUMO_STANCE: FootPose = { worldPosition: [0, 0, 32], yawDeg: 30, kneeSwivelDeg: 36 };
export const WIDE_PLANK_FEET: FootPose = { worldPosition: [-110, 0, 22], pitchDeg: 75 };
/** The unloaded arm in a one-arm lift. */
export const BALANCE_ARM: HandPose = {
  shoulderAngles: [32, 80, 12],
  fingerExtension: 0.7,
  wristRotationDeg: 60,
};

// The poses below need `hands`.
export const SUMO_TOP: Pose = { pelvisPosition: [0, 89.5], feet: SUMO_STANCE };
export const BENT_OVER: Pose = {
  pelvisPosition: [-25, 83],
  pelvisPitchDeg: 65,
  neckFlexionDeg: -8,
  feet: HIP_STANCE,
};
/** Straight arms end just above the knees. */
export const HANG_POSITION: Pose = {
  pelvisPosition: [-21, 85],
  pelvisPitchDeg: 41,
  neckFlexionDeg: -14,
  feet: HIP_STANCE,
};
export const ROMANIAN_TOP: Pose = { pelvisPosition: [0, 92.2], feet: HIP_STANCE };
export const ROMANIAN_MIDDLE: Pose = {
  pelvisPosition: [-17, 89],
  pelvisPitchDeg: 38,
  neckFlexionDeg: -5,
  feet: HIP_STANCE,
};
export const ROMANIAN_BOTTOM: Pose = {
  pelvisPosition: [-26, 86],
  pelvisPitchDeg: 72,
  neckFlexionDeg: -8,
  feet: HIP_STANCE,
};
export const DIP: Pose = { pelvisPosition: [-2, 81], feet: { ...HIP_STANCE, kneeSwivelDeg: 14 } };
/** Hips, knees and ankles extended. */
export const TRIPLE_EXTENSION: Pose = {
  pelvisPosition: [2, 96.8],
  pelvisPitchDeg: -5,
  feet: { ...HIP_STANCE, pitchDeg: 24 },
};
export const PARTIAL_SQUAT: Pose = {
  pelvisPosition: [-14, 75],
  pelvisPitchDeg: 14,
  neckFlexionDeg: -10,
  feet: { ...HIP_STANCE, kneeSwivelDeg: 14 },
};
export const SWING_HIKE: Pose = {
  pelvisPosition: [-26, 79],
  pelvisPitchDeg: 68,
  neckFlexionDeg: -20,
  feet: SWING_STANCE,
};
export const SWING_DRIVE: Pose = {
  pelvisPosition: [-13, 86],
  pelvisPitchDeg: 36,
  neckFlexionDeg: -15,
  feet: SWING_STANCE,
};
export const SWING_TOP: Pose = { pelvisPosition: [1, 91.2], feet: SWING_STANCE };

/** The left hand rests on the front thigh. Needs `rightHand`. */
export const STAGGERED_ROW: Pose = {
  pelvisPosition: [-14, 78],
  pelvisPitchDeg: 55,
  neckFlexionDeg: -6,
  leftFoot: { worldPosition: [22, 0, 12] },
  rightFoot: { worldPosition: [-61, 0, 15], yawDeg: 20 },
  leftHand: { worldPosition: [11, 69, 12], palmContact: 1, palmPitchDeg: -40, elbowSwivelDeg: 35 },
};
