import type { Demo } from '../src/demo.ts';
import type { Pose } from '../src/pose.ts';

/** Returns a 2 s demo that shows `startPose` at 0 s, and `startPose` with `changes` at 1 s. */
export function createDemo(startPose: Pose, changes: Pose = {}): Demo {
  return {
    slug: 'example',
    durationSec: 2,
    cameraYawDeg: 0,
    posterTimeSec: 0,
    keyframes: [
      [0, startPose],
      [1, { ...startPose, ...changes }],
    ],
  };
}
