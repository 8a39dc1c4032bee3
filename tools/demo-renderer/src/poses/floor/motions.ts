import type { Demo, Keyframe } from '../../demo.ts';
import type { Pose } from '../../pose.ts';

type Motion = Pick<Demo, 'durationSec' | 'posterTimeSec' | 'keyframes'>;

/** Plays `keyframes`, stays at the last pose for `pauseSec`, then plays them in reverse. */
export function createReversingMotion(keyframes: Keyframe[], pauseSec = 0.4): Motion {
  const arrivalTimeSec = Math.max(...keyframes.map(([timeSec]) => timeSec));
  const durationSec = 2 * arrivalTimeSec + pauseSec;
  const reversedKeyframes = keyframes
    .slice(1)
    .map(([timeSec, pose]): Keyframe => [durationSec - timeSec, pose])
    .toReversed();
  return {
    durationSec,
    posterTimeSec: arrivalTimeSec,
    keyframes: [...keyframes, ...reversedKeyframes],
  };
}

/** Moves from `start` to `end` in `travelSec`, pauses briefly and returns. */
export function createRepetitionMotion(start: Pose, end: Pose, travelSec = 1.1): Motion {
  return createReversingMotion([
    [0, start],
    [travelSec, end],
  ]);
}

/** Enters `hold` from `start`, and applies `breathOverrides` twice while holding. */
export function createHoldMotion(start: Pose, hold: Pose, breathOverrides: Pose): Motion {
  const breath = { ...hold, ...breathOverrides };
  return {
    durationSec: 6,
    posterTimeSec: 3.2,
    keyframes: [
      [0, start],
      [1.2, hold],
      [2.2, breath],
      [3.2, hold],
      [4.1, breath],
      [4.9, hold],
    ],
  };
}
