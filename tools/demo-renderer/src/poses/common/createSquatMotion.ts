import type { Demo } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { SQUAT_BOTTOM, SQUAT_MIDDLE, SQUAT_TOP } from './standing.ts';

/** Returns one upright squat, lowest at 1.55 s, with the hands of `upperBody`. */
export function createSquatMotion(upperBody: Pose): Pick<Demo, 'durationSec' | 'keyframes'> {
  return {
    durationSec: 3,
    keyframes: [
      [0, { ...SQUAT_TOP, ...upperBody }],
      [0.2, { ...SQUAT_TOP, ...upperBody }],
      [0.85, { ...SQUAT_MIDDLE, ...upperBody }],
      [1.55, { ...SQUAT_BOTTOM, ...upperBody }],
      [2.3, { ...SQUAT_MIDDLE, ...upperBody }],
    ],
  };
}
