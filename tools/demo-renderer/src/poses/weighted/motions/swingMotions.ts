import type { Pose } from '../../../pose.ts';
import type { Motion } from '../../common/motions.ts';
import { SWING_DRIVE, SWING_HIKE, SWING_TOP } from './liftingPoses.ts';

const HIKE: Pose = { ...SWING_HIKE, hands: { shoulderAngles: [36, -23, 3], loadTiltDeg: -22 } };
const DRIVE: Pose = { ...SWING_DRIVE, hands: { shoulderAngles: [32, -26, 3], loadTiltDeg: -6 } };
const HIPS_EXTENDED: Pose = { ...SWING_TOP, hands: { shoulderAngles: [48, -18, 3] } };
const CHEST_HEIGHT: Pose = { ...SWING_TOP, hands: { shoulderAngles: [84, -13.4, 8] } };
const HEAD_HEIGHT: Pose = { ...SWING_TOP, hands: { shoulderAngles: [130, -17.5, 8] } };
const OVERHEAD: Pose = {
  ...SWING_TOP,
  hands: { shoulderAngles: [165, -58, 3], shoulderElevationCm: 2 },
};

export const CHEST_HEIGHT_SWING: Motion = {
  durationSec: 1.8,
  posterTimeSec: 0.9,
  keyframes: [
    [0, HIKE],
    [0.28, DRIVE],
    [0.5, HIPS_EXTENDED],
    [0.9, CHEST_HEIGHT],
    [1.3, HIPS_EXTENDED],
    [1.52, DRIVE],
  ],
};

export const OVERHEAD_SWING: Motion = {
  durationSec: 2.4,
  posterTimeSec: 1.2,
  keyframes: [
    [0, HIKE],
    [0.28, DRIVE],
    [0.48, HIPS_EXTENDED],
    [0.82, HEAD_HEIGHT],
    [1.2, OVERHEAD],
    [1.58, HEAD_HEIGHT],
    [1.92, HIPS_EXTENDED],
    [2.12, DRIVE],
  ],
};
