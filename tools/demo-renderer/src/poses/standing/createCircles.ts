import type { Keyframe } from '../../demo.ts';
import type { Pose } from '../../pose.ts';
import { type Motion, createRepetition } from '../common/motions.ts';

type CircleTiming = { circleCount: number; circleDurationSec: number };

const KEYFRAMES_PER_CIRCLE = 8;

/** Returns `circleCount` circles in each direction. `createPose` receives a unit circle point. */
export function createCircles(
  { circleCount, circleDurationSec }: CircleTiming,
  createPose: (cosine: number, sine: number) => Pose,
): Motion {
  const keyframeCount = circleCount * KEYFRAMES_PER_CIRCLE + 1;
  const keyframes = Array.from({ length: keyframeCount }, (_, index): Keyframe => {
    const turnCount = index / KEYFRAMES_PER_CIRCLE;
    const angle = 2 * Math.PI * turnCount;
    return [turnCount * circleDurationSec, createPose(Math.cos(angle), Math.sin(angle))];
  });
  return createRepetition(keyframes);
}
