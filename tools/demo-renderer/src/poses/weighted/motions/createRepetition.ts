import type { Demo, Keyframe } from '../../../demo.ts';
import type { HandPose, Pose } from '../../../pose.ts';

const PAUSE_SEC = 0.25;

export type Motion = Pick<Demo, 'durationSec' | 'posterTimeSec' | 'keyframes'>;

/**
 * Moves through `poses` at even intervals and returns in reverse, with a pause at each end. The
 * poster shows the last pose.
 */
export function createRepetition(poses: Pose[], durationSec = 3): Motion {
  const halfDurationSec = durationSec / 2;
  const intervalSec = (halfDurationSec - PAUSE_SEC) / (poses.length - 1);
  const listKeyframes = (sequence: Pose[], startSec: number): Keyframe[] =>
    sequence.map((pose, index) => [startSec + index * intervalSec, pose]);
  return {
    durationSec,
    posterTimeSec: (poses.length - 1) * intervalSec,
    keyframes: [...listKeyframes(poses, 0), ...listKeyframes(poses.toReversed(), halfDurationSec)],
  };
}

/** Returns a repetition in which `body` is still and both hands move through `handPoses`. */
export function createArmRepetition(body: Pose, handPoses: HandPose[]): Motion {
  return createRepetition(handPoses.map((hands) => ({ ...body, hands })));
}
