import type { HandPose, Pose } from '../../pose.ts';

export const HANDS_CLASPED: HandPose = {
  chestOffset: [26, -8, 3],
  elbowSwivelDeg: 20,
  wristRotationDeg: 90,
};
export const HANDS_ON_HIPS: HandPose = { chestOffset: [3, -40, 19], elbowSwivelDeg: 70 };
export const ARMS_CROSSED: Pose = {
  leftHand: { chestOffset: [14, -2, -10], elbowSwivelDeg: 40, wristRotationDeg: 120 },
  rightHand: { chestOffset: [19, -3, -10], elbowSwivelDeg: 45, wristRotationDeg: 120 },
};

/** Returns a straight arm in the sagittal plane, with an open hand. */
export function createStraightArm(elevationDeg: number): HandPose {
  return { shoulderAngles: [elevationDeg, 0, 8], fingerExtension: 1 };
}

/** Returns bent arms in opposition. A positive `swingDeg` moves the right arm forward. */
export function createArmSwing(swingDeg: number): Pose {
  const createArm = (upperArmDeg: number): HandPose => ({
    shoulderAngles: [upperArmDeg + 40, 0, 90],
    elbowSwivelDeg: 10,
    wristRotationDeg: 80,
  });
  return { leftHand: createArm(-swingDeg), rightHand: createArm(swingDeg) };
}
