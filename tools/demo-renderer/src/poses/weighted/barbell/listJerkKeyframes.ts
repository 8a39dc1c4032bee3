import type { Keyframe } from '../../../demo.ts';
import type { Pose } from '../../../pose.ts';
import { PARTIAL_SQUAT, TRIPLE_EXTENSION } from '../motions/liftingPoses.ts';
import {
  BAR_OVERHEAD,
  CLEAN_GRIP_Z_CM,
  FRONT_RACK,
  PRESS_LOCKOUT,
  PRESS_MIDDLE,
  RACK_DIP,
  RACK_STAND,
} from './barbellPoses.ts';

/** Returns a push jerk that catches at `startSec` + 0.95 s and lowers until `startSec` + 2.2 s. */
export function listJerkKeyframes(startSec: number): Keyframe[] {
  const catchPose: Pose = {
    ...PARTIAL_SQUAT,
    pelvisPosition: [-9, 78],
    pelvisPitchDeg: 12,
    neckFlexionDeg: -4,
    hands: { ...BAR_OVERHEAD, chestOffset: [-8, 63.85, CLEAN_GRIP_Z_CM] },
  };
  const keyframes: Keyframe[] = [
    [0, RACK_STAND],
    [0.4, RACK_DIP],
    [0.6, { ...TRIPLE_EXTENSION, neckFlexionDeg: -10, hands: FRONT_RACK }],
    [0.76, { ...PRESS_MIDDLE, pelvisPosition: [-1, 89] }],
    [0.95, catchPose],
    [1.1, catchPose],
    [1.55, PRESS_LOCKOUT],
    [1.85, PRESS_LOCKOUT],
    [2.2, PRESS_MIDDLE],
  ];
  return keyframes.map(([timeSec, pose]) => [startSec + timeSec, pose]);
}
