import type { HandPose, Pose } from '../../../pose.ts';
import { mirrorPose } from '../../common/mirror.ts';
import { type Motion, createEvenRepetition } from '../../common/motions.ts';

const TABLETOP_LEGS: Pose = {
  pelvisPosition: [0, 12],
  pelvisPitchDeg: -91,
  feet: { hipAngles: [45, 0, 90], pitchDeg: 10 },
};
const RECLINED_SEAT: Pose = {
  pelvisPosition: [0, 11],
  pelvisPitchDeg: -36,
  neckFlexionDeg: 18,
  feet: { worldPosition: [68, 0, 9], pitchDeg: -28 },
};

/** Extends the right leg once, with the load in `hands` above the chest. */
export function createDeadBugMotion(hands: HandPose): Motion {
  const start: Pose = { ...TABLETOP_LEGS, hands };
  return createEvenRepetition([start, { ...start, rightFoot: { hipAngles: [4, 0, 3] } }], 2.6);
}

/** Rotates the chest to the right with the hands of `upperBody`, then mirrors that pose. */
export function createRussianTwistMotion(upperBody: Pose): Motion {
  const rightTurn: Pose = {
    ...RECLINED_SEAT,
    pelvisTwistDeg: -6,
    spineRotationDeg: -48,
    ...upperBody,
  };
  return {
    durationSec: 2.4,
    posterTimeSec: 0,
    keyframes: [
      [0, rightTurn],
      [1.2, mirrorPose(rightTurn)],
    ],
  };
}
