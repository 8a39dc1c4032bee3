import type { Demo, Keyframe } from '../../demo.ts';
import type { HandPose, Pose } from '../../pose.ts';

export type Motion = Pick<Demo, 'durationSec' | 'posterTimeSec' | 'keyframes'>;

type Pauses = { startPauseSec: number; endPauseSec: number };

const EVEN_PAUSE_SEC = 0.25;
const BREATH_DURATION_SEC = 2.4;
const INHALE_EXTENSION_DEG = 3;

/** Plays `keyframes` forward and then backward. The poster shows the last of them. */
function createReversingMotion(
  keyframes: Keyframe[],
  { startPauseSec, endPauseSec }: Pauses,
): Motion {
  const arrivalTimeSec = Math.max(...keyframes.map(([timeSec]) => timeSec));
  const returnTimeSec = 2 * arrivalTimeSec + endPauseSec;
  // Without a pause, the start of the next loop is the final keyframe.
  const reversedKeyframes = keyframes
    .slice(startPauseSec === 0 ? 1 : 0)
    .map(([timeSec, pose]): Keyframe => [returnTimeSec - timeSec, pose])
    .reverse();
  return {
    durationSec: returnTimeSec + startPauseSec,
    posterTimeSec: arrivalTimeSec,
    keyframes: [...keyframes, ...reversedKeyframes],
  };
}

/** Plays `keyframes`, pauses for `endPauseSec`, returns, and pauses briefly on the first pose. */
export function createRepetition(keyframes: Keyframe[], endPauseSec = 0.15): Motion {
  return createReversingMotion(keyframes, { startPauseSec: 0.2, endPauseSec });
}

/** Like `createRepetition`, without the pause on the first pose. */
export function createContinuousRepetition(keyframes: Keyframe[], endPauseSec = 0.4): Motion {
  return createReversingMotion(keyframes, { startPauseSec: 0, endPauseSec });
}

/** Moves from `start` to `end` in `travelSec`, pauses briefly and returns. */
export function createTwoPoseRepetition(start: Pose, end: Pose, travelSec = 1.1): Motion {
  return createContinuousRepetition([
    [0, start],
    [travelSec, end],
  ]);
}

/** Moves through `poses` at even intervals and returns, with an equal pause at each end. */
export function createEvenRepetition(poses: Pose[], durationSec = 3): Motion {
  const intervalSec = (durationSec / 2 - EVEN_PAUSE_SEC) / (poses.length - 1);
  return createReversingMotion(
    poses.map((pose, index) => [index * intervalSec, pose]),
    { startPauseSec: EVEN_PAUSE_SEC, endPauseSec: EVEN_PAUSE_SEC },
  );
}

/** Returns a repetition in which `body` is still and both hands move through `handPoses`. */
export function createArmRepetition(body: Pose, handPoses: HandPose[]): Motion {
  return createEvenRepetition(handPoses.map((hands) => ({ ...body, hands })));
}

/** Enters the last pose of `entryKeyframes`, holds it for one breath, then exits the same way. */
export function createHold(entryKeyframes: Keyframe[]): Motion {
  const holdKeyframe = entryKeyframes.at(-1);
  if (!holdKeyframe) {
    throw new Error('entryKeyframes must not be empty');
  }
  const [holdTimeSec, holdPose] = holdKeyframe;
  const inhaleKeyframe: Keyframe = [
    holdTimeSec + BREATH_DURATION_SEC / 2,
    { ...holdPose, spineFlexionDeg: (holdPose.spineFlexionDeg ?? 0) - INHALE_EXTENSION_DEG },
  ];
  const motion = createRepetition(entryKeyframes, BREATH_DURATION_SEC);
  return {
    ...motion,
    keyframes: motion.keyframes.toSpliced(entryKeyframes.length, 0, inhaleKeyframe),
  };
}

/** Enters `hold` from `start`, and applies `breathOverrides` twice while holding. */
export function createTwoBreathHold(start: Pose, hold: Pose, breathOverrides: Pose): Motion {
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
