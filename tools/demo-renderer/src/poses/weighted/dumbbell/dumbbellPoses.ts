import type { Equipment } from '../../../equipment.ts';
import type { HandPose } from '../../../pose.ts';

export const RIGHT_DUMBBELL: Equipment[] = [{ type: 'dumbbell', hold: 'right' }];
export const CROSSWISE_DUMBBELL: Equipment[] = [{ type: 'dumbbell', hold: 'both' }];
export const CUPPED_DUMBBELL: Equipment[] = [{ type: 'dumbbell', hold: 'cupped' }];
export const GOBLET_DUMBBELL: Equipment[] = [{ type: 'dumbbell', hold: 'goblet' }];

export const DUMBBELL_AT_SIDE: HandPose = { floorPosition: [2, 28], wristRotationDeg: 90 };
export const DUMBBELL_BESIDE_SHIN: HandPose = { floorPosition: [8, 28], wristRotationDeg: 90 };
export const DUMBBELL_PRESS_MIDDLE: HandPose = {
  chestOffset: [10, 34, 26],
  elbowSwivelDeg: 20,
  wristRotationDeg: 90,
  gravityAlignment: 1,
};
export const DUMBBELL_PRESS_START: HandPose = {
  ...DUMBBELL_PRESS_MIDDLE,
  chestOffset: [13, 9, 28],
  elbowSwivelDeg: 5,
};
export const DUMBBELL_OVERHEAD: HandPose = {
  chestOffset: [0, 62.9, 21],
  elbowSwivelDeg: 40,
  wristRotationDeg: 90,
};
