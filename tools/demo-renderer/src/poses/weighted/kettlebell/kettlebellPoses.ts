import type { Equipment } from '../../../equipment.ts';
import type { HandPose } from '../../../pose.ts';
import { KETTLEBELL_OVERHEAD } from '../../common/holds.ts';

export const RIGHT_KETTLEBELL: Equipment[] = [{ type: 'kettlebell', hold: 'right' }];
export const TWO_HAND_KETTLEBELL: Equipment[] = [{ type: 'kettlebell', hold: 'both' }];
export const GOBLET_KETTLEBELL: Equipment[] = [{ type: 'kettlebell', hold: 'goblet' }];

export const HORNS_AT_CHEST: HandPose = {
  chestOffset: [22, -3, 9],
  elbowSwivelDeg: 8,
  wristRotationDeg: 90,
};
export const HORNS_AT_FOREHEAD: HandPose = {
  chestOffset: [25, 32, 9],
  elbowSwivelDeg: 12,
  wristRotationDeg: 90,
  loadTiltDeg: 25,
};
export const HORNS_OVERHEAD: HandPose = {
  chestOffset: [3, 64.1, 9],
  elbowSwivelDeg: 25,
  wristRotationDeg: 90,
  loadTiltDeg: 70,
  shoulderElevationCm: 2,
};
export const KETTLEBELL_PRESS_MIDDLE: HandPose = {
  ...KETTLEBELL_OVERHEAD,
  chestOffset: [17, 32, 28],
  wristRotationDeg: 50,
};
