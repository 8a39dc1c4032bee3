import type { Demo, Keyframe } from '../../demo.ts';

const START_PAUSE_SEC = 0.2;

/** Plays `keyframes` forward, pauses on the last pose for `pauseSec`, then plays them backward. */
export function createRepetition(
  keyframes: Keyframe[],
  pauseSec = 0.15,
): Pick<Demo, 'durationSec' | 'keyframes'> {
  const endTimeSec = 2 * Math.max(...keyframes.map(([timeSec]) => timeSec)) + pauseSec;
  const reversedKeyframes = keyframes
    .map(([timeSec, pose]): Keyframe => [endTimeSec - timeSec, pose])
    .reverse();
  return {
    durationSec: endTimeSec + START_PAUSE_SEC,
    keyframes: [...keyframes, ...reversedKeyframes],
  };
}
