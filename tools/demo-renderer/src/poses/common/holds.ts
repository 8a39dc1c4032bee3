import type { Equipment } from '../../equipment.ts';
import type { HandPose } from '../../pose.ts';

export const TWO_DUMBBELLS: Equipment[] = [
  { type: 'dumbbell', hold: 'left' },
  { type: 'dumbbell', hold: 'right' },
];

export const GOBLET_HOLD: HandPose = {
  chestOffset: [22, -2, 6.5],
  elbowSwivelDeg: 8,
  fingerExtension: 0.3,
};
export const BACK_RACK: HandPose = { chestOffset: [-9.5, 4, 41], elbowSwivelDeg: 25 };
export const DUMBBELL_RACK: HandPose = {
  chestOffset: [6, 13, 22],
  elbowSwivelDeg: 5,
  wristExtensionDeg: 25,
  wristRotationDeg: 90,
  gravityAlignment: 0.7,
};
export const KETTLEBELL_RACK: HandPose = {
  chestOffset: [19, 1, 12],
  elbowSwivelDeg: 10,
  wristRotationDeg: 65,
  loadTiltDeg: 140,
};
export const KETTLEBELL_OVERHEAD: HandPose = {
  chestOffset: [0, 62.8, 21],
  elbowSwivelDeg: 30,
  wristRotationDeg: 30,
  loadTiltDeg: 140,
};
