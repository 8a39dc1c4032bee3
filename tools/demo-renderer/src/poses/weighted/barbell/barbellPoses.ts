import { MathUtils, Vector3 } from 'three';
import type { Equipment } from '../../../equipment.ts';
import type { HandPose, Pose } from '../../../pose.ts';
import { RIGHT } from '../../../rig/transforms.ts';
import { STANDING } from '../../common/standing.ts';
import { calculateStraightArmAngles } from '../motions/calculateStraightArmAngles.ts';
import { DIP } from '../motions/liftingPoses.ts';

export const BARBELL: Equipment[] = [{ type: 'barbell' }];
export const CLEAN_GRIP_Z_CM = 27;

export const FRONT_RACK: HandPose = {
  chestOffset: [10, 4.5, CLEAN_GRIP_Z_CM],
  elbowSwivelDeg: -52,
  wristExtensionDeg: 90,
  shoulderProtractionCm: 4,
};
/** Keeps the upper arms level when the chest leans forward. */
export const HIGH_FRONT_RACK: HandPose = {
  ...FRONT_RACK,
  chestOffset: [8.8, 6.5, CLEAN_GRIP_Z_CM],
  elbowSwivelDeg: -58,
};
const BAR_AT_FOREHEAD: HandPose = {
  chestOffset: [13, 27, CLEAN_GRIP_Z_CM],
  elbowSwivelDeg: 5,
  wristExtensionDeg: 25,
};
export const BAR_OVERHEAD: HandPose = {
  chestOffset: [1, 64.3, CLEAN_GRIP_Z_CM],
  elbowSwivelDeg: 50,
  shoulderElevationCm: 2,
};

export const RACK_STAND: Pose = { ...STANDING, pelvisPitchDeg: -3, hands: FRONT_RACK };
export const RACK_DIP: Pose = { ...DIP, hands: FRONT_RACK };
/** The head is behind the bar path. */
export const PRESS_MIDDLE: Pose = {
  ...STANDING,
  pelvisPitchDeg: -5,
  neckFlexionDeg: -12,
  hands: BAR_AT_FOREHEAD,
};
export const PRESS_LOCKOUT: Pose = { ...STANDING, pelvisPitchDeg: 2, hands: BAR_OVERHEAD };

/** Returns a wide overhead grip that is vertical when the chest leans by `chestPitchDeg`. */
export function createSnatchLockout(chestPitchDeg: number): HandPose {
  const direction = new Vector3(0, 58.4, 23.5).applyAxisAngle(
    RIGHT,
    MathUtils.degToRad(chestPitchDeg),
  );
  return {
    shoulderAngles: calculateStraightArmAngles(direction),
    elbowSwivelDeg: 50,
    shoulderElevationCm: 2,
  };
}
