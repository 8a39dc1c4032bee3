import type { Equipment } from './equipment.ts';
import type { Pose } from './pose.ts';

export const FRAMES_PER_SECOND = 30;

export type Keyframe = [timeSec: number, pose: Pose];

export type Demo = {
  /** The `demoSlug` of a catalog movement. */
  slug: string;
  durationSec: number;
  /** 0 is the view from the athlete's right, 90 from the front and -90 from behind. */
  cameraYawDeg: number;
  /** Elevation of the camera above the horizontal. */
  cameraPitchDeg?: number;
  posterTimeSec: number;
  equipment?: Equipment[];
  /** Turns off the slide checks, for a gait shown in place or a limb that slides by design. */
  hasSlidingContact?: boolean;
  /** Ascending from time 0. The last keyframe interpolates back to the first. */
  keyframes: Keyframe[];
};

/** Returns evenly spaced times in seconds, so that the loop closes for any `durationSec`. */
export function listFrameTimes(
  { durationSec }: Demo,
  frameCount = Math.round(durationSec * FRAMES_PER_SECOND),
): number[] {
  return Array.from({ length: frameCount }, (_, index) => (index * durationSec) / frameCount);
}
