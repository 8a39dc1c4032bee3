import type { FootPose, HandPose, Pose } from '../../pose.ts';

export const HIP_STANCE: FootPose = { worldPosition: [0, 0, 11], yawDeg: 6 };
export const SQUAT_STANCE: FootPose = { worldPosition: [0, 0, 19], yawDeg: 20 };
export const ARMS_DOWN: HandPose = {
  shoulderAngles: [9, 60, 14],
  fingerExtension: 0.5,
  elbowSwivelDeg: 10,
  wristRotationDeg: 70,
};
export const STANDING: Pose = { pelvisPosition: [1, 92.8], feet: HIP_STANCE, hands: ARMS_DOWN };

// The poses below need `hands`.
export const SQUAT_TOP: Pose = { pelvisPosition: [0, 92.2], feet: SQUAT_STANCE };
export const SQUAT_MIDDLE: Pose = {
  pelvisPosition: [-16, 69],
  pelvisPitchDeg: 21,
  neckFlexionDeg: -10,
  feet: SQUAT_STANCE,
};
export const SQUAT_BOTTOM: Pose = {
  pelvisPosition: [-19, 40],
  pelvisPitchDeg: 30,
  spineFlexionDeg: -8,
  neckFlexionDeg: -15,
  feet: SQUAT_STANCE,
};
export const HIP_HINGE: Pose = {
  pelvisPosition: [-27, 82],
  pelvisPitchDeg: 53,
  neckFlexionDeg: -12,
  feet: HIP_STANCE,
};
export const DEADLIFT_BOTTOM: Pose = {
  pelvisPosition: [-32, 60.2],
  pelvisPitchDeg: 60,
  neckFlexionDeg: -15,
  feet: HIP_STANCE,
};
