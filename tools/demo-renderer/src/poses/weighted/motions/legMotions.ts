import type { FootPose, Pose } from '../../../pose.ts';
import { appendMirroredKeyframes } from '../../common/mirror.ts';
import { type Motion, createEvenRepetition } from '../../common/motions.ts';
import { HIP_STANCE } from '../../common/standing.ts';

const LUNGE_FOOT: FootPose = { worldPosition: [-88, 0, 11], pitchDeg: 55 };
const UPRIGHT: Pose = { pelvisPosition: [1, 92.8] };

/** Returns one repetition of `legPoses` on each side. `upperBody` is not mirrored. */
function alternateLegs(legPoses: Pose[], upperBody: Pose, repetitionSec: number): Motion {
  const { keyframes, posterTimeSec } = createEvenRepetition(legPoses, repetitionSec);
  return {
    durationSec: repetitionSec * 2,
    posterTimeSec,
    keyframes: appendMirroredKeyframes(keyframes, repetitionSec).map(([timeSec, pose]) => [
      timeSec,
      { feet: HIP_STANCE, ...pose, ...upperBody },
    ]),
  };
}

export function createReverseLungeMotion(upperBody: Pose): Motion {
  const legPoses: Pose[] = [
    UPRIGHT,
    {
      pelvisPosition: [-9, 88],
      pelvisPitchDeg: 8,
      rightFoot: { worldPosition: [-42, 7, 11], pitchDeg: 35 },
    },
    { pelvisPosition: [-28, 77], pelvisPitchDeg: 8, rightFoot: LUNGE_FOOT },
    { pelvisPosition: [-36, 51], pelvisPitchDeg: 8, rightFoot: { ...LUNGE_FOOT, pitchDeg: 72 } },
  ];
  return alternateLegs(legPoses, upperBody, 3);
}

export function createMarchMotion(upperBody: Pose): Motion {
  const legPoses: Pose[] = [
    UPRIGHT,
    { pelvisPosition: [1, 92.8, -4], rightFoot: { worldPosition: [10, 17, 10], pitchDeg: 20 } },
    { pelvisPosition: [1, 92.8, -6], rightFoot: { worldPosition: [40, 43, 6] } },
  ];
  return alternateLegs(legPoses, upperBody, 1.7);
}
