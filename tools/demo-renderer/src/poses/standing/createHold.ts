import type { Demo, Keyframe } from '../../demo.ts';
import { createRepetition } from './createRepetition.ts';

const BREATH_DURATION_SEC = 2.4;
const INHALE_EXTENSION_DEG = 3;

/** Enters the last pose of `entryKeyframes`, holds it for one breath, then exits the same way. */
export function createHold(
  entryKeyframes: Keyframe[],
): Pick<Demo, 'durationSec' | 'keyframes' | 'posterTimeSec'> {
  const holdKeyframe = entryKeyframes.at(-1);
  if (!holdKeyframe) {
    throw new Error('entryKeyframes must not be empty');
  }
  const [holdTimeSec, holdPose] = holdKeyframe;
  const inhaleKeyframe: Keyframe = [
    holdTimeSec + BREATH_DURATION_SEC / 2,
    { ...holdPose, spineFlexionDeg: (holdPose.spineFlexionDeg ?? 0) - INHALE_EXTENSION_DEG },
  ];
  const { durationSec, keyframes } = createRepetition(entryKeyframes, BREATH_DURATION_SEC);
  return {
    durationSec,
    posterTimeSec: holdTimeSec,
    keyframes: keyframes.toSpliced(entryKeyframes.length, 0, inhaleKeyframe),
  };
}
